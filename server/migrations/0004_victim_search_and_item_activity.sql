ALTER TABLE "activity" ADD COLUMN "item_id" uuid;--> statement-breakpoint
CREATE INDEX "activity_by_item" ON "activity" USING btree ("item_id","id") WHERE "activity"."item_id" is not null;--> statement-breakpoint
CREATE INDEX "victims_search" ON "victims" USING gin (("tag" || ' ' || "location_text") gin_trgm_ops) WITH (gin_pending_list_limit=256);