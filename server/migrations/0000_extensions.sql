-- For searching within seals and lot numbers. It is a trusted extension: no superuser is needed.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
