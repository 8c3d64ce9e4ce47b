-- The least that the server needs. Run it as the database's owner after each `admin migrate`:
--   psql "$OWNER_URL" -v role=vialtrail_server -f server/least-rights.sql
BEGIN;

GRANT USAGE ON SCHEMA public, drizzle TO :"role";
GRANT SELECT ON ALL TABLES IN SCHEMA drizzle TO :"role";
GRANT USAGE ON ALL SEQUENCES IN SCHEMA public TO :"role";

GRANT SELECT, INSERT, UPDATE ON ALL TABLES IN SCHEMA public TO :"role";
REVOKE UPDATE ON events, actions, used_seals, checkpoints, checkpoint_heads, activity, media_files
  FROM :"role";
GRANT DELETE ON credentials, sign_ins, password_guesses, drug_barcodes, media, drug_totals,
  staff_totals, review_tallies, review_pairings, review_hits TO :"role";

COMMIT;
