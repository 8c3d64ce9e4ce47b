CREATE TABLE "activity" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "activity_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"topic" text NOT NULL,
	"actor_id" uuid,
	"did" text NOT NULL,
	"staff_id" uuid,
	"detail" text
);
--> statement-breakpoint
CREATE TABLE "credentials" (
	"staff_id" uuid PRIMARY KEY NOT NULL,
	"password_hash" text NOT NULL,
	"must_change_password" boolean NOT NULL,
	"password_expires" timestamp (3) with time zone,
	"enrol_token" text,
	"enrol_token_expires" timestamp (3) with time zone,
	CONSTRAINT "credentials_enrol_token" UNIQUE("enrol_token")
);
--> statement-breakpoint
CREATE TABLE "password_guesses" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"staff_id" uuid NOT NULL,
	"must_change_password" boolean NOT NULL,
	"rotation" integer DEFAULT 0 NOT NULL,
	"spent_rotation" integer,
	"rotated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"license_no" text NOT NULL,
	"time_zone" text NOT NULL,
	"report_time" text NOT NULL,
	"address" text,
	"dea_number" text,
	"setup" text NOT NULL,
	"policy" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "actions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"sent_by" uuid NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"content_hash" text NOT NULL,
	"answer" json NOT NULL,
	"held" jsonb
);
--> statement-breakpoint
CREATE TABLE "events" (
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "events_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"action_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"effective_at" timestamp (3) with time zone NOT NULL,
	"seq" integer NOT NULL,
	"qty" integer NOT NULL,
	"delta" integer NOT NULL,
	"balance" integer NOT NULL,
	"drug_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"custodian_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"recorded_by" uuid NOT NULL,
	"type" text NOT NULL,
	"witness_id" uuid,
	"kit_id" uuid,
	"from_unit_id" uuid,
	"from_staff_id" uuid,
	"to_unit_id" uuid,
	"to_staff_id" uuid,
	"dose_id" uuid,
	"victim_id" uuid,
	"counted_qty" integer,
	"expected_qty" integer,
	"amount" numeric,
	"amount_unit" text,
	"drug_name" text NOT NULL,
	"concentration" text NOT NULL,
	"schedule" text NOT NULL,
	"form" text NOT NULL,
	"flags" text[] NOT NULL,
	"details" jsonb NOT NULL,
	"note" text,
	"device_id" text NOT NULL,
	"photo_url" text,
	"signature_url" text NOT NULL,
	"actor_photo_url" text,
	"actor_statement" text,
	"witness_signature_url" text,
	"witness_photo_url" text,
	"witness_statement" text,
	"pictures_hash" text NOT NULL,
	"hash_version" integer NOT NULL,
	"hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "drug_barcodes" (
	"company_id" uuid NOT NULL,
	"key" text NOT NULL,
	"drug_id" uuid NOT NULL,
	CONSTRAINT "drug_barcodes_key" PRIMARY KEY("company_id","key")
);
--> statement-breakpoint
CREATE TABLE "drugs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"changed" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"concentration" text NOT NULL,
	"schedule" text NOT NULL,
	"package_barcode" text DEFAULT '' NOT NULL,
	"barcodes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"form" text DEFAULT 'unit' NOT NULL,
	"amount_per_unit" numeric(12, 3),
	"amount_unit" text,
	"volume_ml" numeric(12, 3)
);
--> statement-breakpoint
CREATE TABLE "units" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"changed" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"type" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"dea_number" text,
	"address" text,
	"count_every_hours" integer,
	"par" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vendors" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"changed" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"registration_no" text NOT NULL,
	"contact_role" text NOT NULL,
	"address" text
);
--> statement-breakpoint
CREATE TABLE "discrepancies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"item_id" uuid NOT NULL,
	"event_id" uuid,
	"held_action_id" uuid,
	"reason" text,
	"expected" integer NOT NULL,
	"counted" integer NOT NULL,
	"status" text NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"last_good_count_at" timestamp (3) with time zone NOT NULL,
	"involved_ids" uuid[] NOT NULL,
	"resolution_note" text,
	"resolved_by" uuid,
	"resolved_at" timestamp (3) with time zone,
	"cause" text,
	"adjustment" integer,
	"held_outcome" text,
	"self_resolved" boolean NOT NULL,
	"changed" "xid8" DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_runs" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"ran_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "loss_cases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"status" text NOT NULL,
	"unit_id" uuid NOT NULL,
	"event_ids" uuid[] NOT NULL,
	"item_ids" uuid[] NOT NULL,
	"stock" text NOT NULL,
	"units" integer NOT NULL,
	"in_transit" boolean NOT NULL,
	"last_counted_at" timestamp (3) with time zone NOT NULL,
	"discovered_at" timestamp (3) with time zone NOT NULL,
	"deadlines" jsonb NOT NULL,
	"due_on" date NOT NULL,
	"marks" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"sha256" text NOT NULL,
	"ink_span" integer NOT NULL,
	"action_id" uuid
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"media_id" uuid PRIMARY KEY NOT NULL,
	"content_type" text NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"dedupe_key" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"subject" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inventories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"location" text NOT NULL,
	"kind" text NOT NULL,
	"moment" text NOT NULL,
	"date" date NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"taken_by" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inventory_lines" (
	"inventory_id" uuid NOT NULL,
	"line" integer NOT NULL,
	"event_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"bag_seal" text NOT NULL,
	"lot_no" text NOT NULL,
	"expiry" date NOT NULL,
	"counted" integer NOT NULL,
	"on_hand" integer NOT NULL,
	"awaiting_disposal" boolean NOT NULL,
	CONSTRAINT "inventory_lines_key" PRIMARY KEY("inventory_id","line")
);
--> statement-breakpoint
CREATE TABLE "daily_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"date" date NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"after_position" bigint NOT NULL,
	"through_position" bigint NOT NULL,
	"lines" jsonb NOT NULL,
	"late_entries" integer NOT NULL,
	"self_resolved" integer NOT NULL,
	"checkpoint" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "drug_totals" (
	"company_id" uuid NOT NULL,
	"date" date NOT NULL,
	"drug_id" uuid NOT NULL,
	"location" text NOT NULL,
	"drug_name" text NOT NULL,
	"concentration" text NOT NULL,
	"schedule" text NOT NULL,
	"usage" bigint NOT NULL,
	"waste" bigint NOT NULL,
	"breakage" bigint NOT NULL,
	"expired" bigint NOT NULL,
	"lost" bigint NOT NULL,
	"amount_wasted" numeric NOT NULL,
	"amount_lost" numeric NOT NULL,
	"units_in" bigint NOT NULL,
	"units_out" bigint NOT NULL,
	"entries" bigint NOT NULL,
	CONSTRAINT "drug_totals_key" PRIMARY KEY("company_id","date","drug_id","location","drug_name","concentration","schedule")
);
--> statement-breakpoint
CREATE TABLE "staff_totals" (
	"company_id" uuid NOT NULL,
	"date" date NOT NULL,
	"staff_id" uuid NOT NULL,
	"signed" bigint NOT NULL,
	"witnessed" bigint NOT NULL,
	"usage" bigint NOT NULL,
	"waste" bigint NOT NULL,
	"breakage" bigint NOT NULL,
	"lost" bigint NOT NULL,
	CONSTRAINT "staff_totals_key" PRIMARY KEY("company_id","staff_id","date")
);
--> statement-breakpoint
CREATE TABLE "totals_progress" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"basis" text NOT NULL,
	"position" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "review_hits" (
	"company_id" uuid NOT NULL,
	"month" date NOT NULL,
	"staff_id" uuid NOT NULL,
	"measure" text NOT NULL,
	"event_id" uuid NOT NULL,
	CONSTRAINT "review_hits_key" PRIMARY KEY("company_id","staff_id","measure","month","event_id")
);
--> statement-breakpoint
CREATE TABLE "review_pairings" (
	"company_id" uuid NOT NULL,
	"month" date NOT NULL,
	"staff_id" uuid NOT NULL,
	"other_id" uuid NOT NULL,
	"witnessed" integer NOT NULL,
	"routine" integer NOT NULL,
	CONSTRAINT "review_pairings_key" PRIMARY KEY("company_id","month","staff_id","other_id")
);
--> statement-breakpoint
CREATE TABLE "review_progress" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"basis" text NOT NULL,
	"position" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "review_tallies" (
	"company_id" uuid NOT NULL,
	"month" date NOT NULL,
	"staff_id" uuid NOT NULL,
	"measure" text NOT NULL,
	"hits" integer NOT NULL,
	"occasions" integer NOT NULL,
	CONSTRAINT "review_tallies_key" PRIMARY KEY("company_id","month","staff_id","measure")
);
--> statement-breakpoint
CREATE TABLE "staff" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid,
	"user_id" text NOT NULL,
	"name" text NOT NULL,
	"retained_name" text,
	"role" text NOT NULL,
	"unit_id" uuid,
	"photo_url" text,
	"badge" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"muted_notifications" text[] DEFAULT '{}' NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"changed" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	CONSTRAINT "staff_badge" UNIQUE("badge")
);
--> statement-breakpoint
CREATE TABLE "doses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"type" text NOT NULL,
	"action_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"drug_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"victim_id" uuid,
	"from_dose_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	"qty" integer NOT NULL,
	"drawn" numeric,
	"given" numeric,
	"redosed" numeric NOT NULL,
	"wasted" numeric NOT NULL,
	"lost" numeric NOT NULL,
	"owed" numeric NOT NULL,
	"paperwork" jsonb NOT NULL,
	"fill_key" text,
	"missing" text[] NOT NULL,
	"changed" "xid8" DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"drug_id" uuid NOT NULL,
	"vendor_id" uuid,
	"gtin" text,
	"lot_no" text NOT NULL,
	"expiry" date NOT NULL,
	"bag_seal" text NOT NULL,
	"unsealed" boolean NOT NULL,
	"qty_units" integer NOT NULL,
	"state" text NOT NULL,
	"unit_id" uuid NOT NULL,
	"custodian_id" uuid NOT NULL,
	"kit_id" uuid,
	"released_at" timestamp (3) with time zone,
	"to_unit_id" uuid,
	"to_staff_id" uuid,
	"confirmed_expired" boolean NOT NULL,
	"ended_as" text,
	"open_discrepancies" integer NOT NULL,
	"last_counted_qty" integer NOT NULL,
	"last_counted_at" timestamp (3) with time zone NOT NULL,
	"last_good_count_at" timestamp (3) with time zone NOT NULL,
	"corrected_at" timestamp (3) with time zone,
	"written_off" integer DEFAULT 0 NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"event_count" integer NOT NULL,
	"last_hash" text NOT NULL,
	"changed" "xid8" DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "kits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"home_unit_id" uuid NOT NULL,
	"par" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"unit_id" uuid NOT NULL,
	"custodian_id" uuid,
	"seal" text,
	"opened" boolean DEFAULT false NOT NULL,
	"item_ids" uuid[] DEFAULT '{}' NOT NULL,
	"in_transit" boolean DEFAULT false NOT NULL,
	"handed_over_at" timestamp (3) with time zone,
	"changed" "xid8" DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "used_seals" (
	"company_id" uuid NOT NULL,
	"key" text NOT NULL,
	"item_id" uuid,
	CONSTRAINT "used_seals_key" PRIMARY KEY("company_id","key")
);
--> statement-breakpoint
CREATE TABLE "checkpoint_heads" (
	"company_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"item_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"hash" text NOT NULL,
	CONSTRAINT "checkpoint_heads_item" PRIMARY KEY("company_id","number","item_id")
);
--> statement-breakpoint
CREATE TABLE "checkpoints" (
	"company_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"position" bigint NOT NULL,
	"mac" text NOT NULL,
	CONSTRAINT "checkpoints_number" PRIMARY KEY("company_id","number")
);
--> statement-breakpoint
CREATE TABLE "verifications" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"lease_ends" timestamp (3) with time zone,
	"last" jsonb
);
--> statement-breakpoint
CREATE TABLE "victims" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"tag" text NOT NULL,
	"triage" text NOT NULL,
	"location_text" text NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"reported_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"changed" "xid8" DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_actor_id_staff_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drug_barcodes" ADD CONSTRAINT "drug_barcodes_drug_id_drugs_id_fk" FOREIGN KEY ("drug_id") REFERENCES "public"."drugs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drugs" ADD CONSTRAINT "drugs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "units" ADD CONSTRAINT "units_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vendors" ADD CONSTRAINT "vendors_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discrepancies" ADD CONSTRAINT "discrepancies_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discrepancies" ADD CONSTRAINT "discrepancies_held_action_id_actions_id_fk" FOREIGN KEY ("held_action_id") REFERENCES "public"."actions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_runs" ADD CONSTRAINT "job_runs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_uploaded_by_staff_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventories" ADD CONSTRAINT "inventories_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventories" ADD CONSTRAINT "inventories_taken_by_staff_id_fk" FOREIGN KEY ("taken_by") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_lines" ADD CONSTRAINT "inventory_lines_inventory_id_inventories_id_fk" FOREIGN KEY ("inventory_id") REFERENCES "public"."inventories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_reports" ADD CONSTRAINT "daily_reports_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "totals_progress" ADD CONSTRAINT "totals_progress_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_progress" ADD CONSTRAINT "review_progress_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff" ADD CONSTRAINT "staff_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff" ADD CONSTRAINT "staff_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doses" ADD CONSTRAINT "doses_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_drug_id_drugs_id_fk" FOREIGN KEY ("drug_id") REFERENCES "public"."drugs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_vendor_id_vendors_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."vendors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_kit_id_kits_id_fk" FOREIGN KEY ("kit_id") REFERENCES "public"."kits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kits" ADD CONSTRAINT "kits_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kits" ADD CONSTRAINT "kits_home_unit_id_units_id_fk" FOREIGN KEY ("home_unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kits" ADD CONSTRAINT "kits_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kits" ADD CONSTRAINT "kits_custodian_id_staff_id_fk" FOREIGN KEY ("custodian_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkpoints" ADD CONSTRAINT "checkpoints_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verifications" ADD CONSTRAINT "verifications_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "victims" ADD CONSTRAINT "victims_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "victims" ADD CONSTRAINT "victims_reported_by_staff_id_fk" FOREIGN KEY ("reported_by") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activity_by_company" ON "activity" USING btree ("company_id","id");--> statement-breakpoint
CREATE INDEX "password_guesses_expiry" ON "password_guesses" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_ins_staff" ON "sign_ins" USING btree ("staff_id");--> statement-breakpoint
CREATE UNIQUE INDEX "events_chain" ON "events" USING btree ("item_id","seq");--> statement-breakpoint
CREATE INDEX "events_by_position" ON "events" USING btree ("company_id","position");--> statement-breakpoint
CREATE INDEX "events_by_time" ON "events" USING btree ("company_id","effective_at","position");--> statement-breakpoint
CREATE INDEX "events_of_type" ON "events" USING btree ("company_id","type","effective_at","position");--> statement-breakpoint
CREATE INDEX "events_of_action" ON "events" USING btree ("action_id");--> statement-breakpoint
CREATE INDEX "events_of_actor" ON "events" USING btree ("actor_id","effective_at","position");--> statement-breakpoint
CREATE INDEX "events_of_witness" ON "events" USING btree ("witness_id","effective_at","position") WHERE "events"."witness_id" is not null;--> statement-breakpoint
CREATE INDEX "events_from_other" ON "events" USING btree ("from_staff_id","effective_at","position") WHERE "events"."from_staff_id" <> "events"."actor_id";--> statement-breakpoint
CREATE INDEX "events_to_other" ON "events" USING btree ("to_staff_id","effective_at","position") WHERE "events"."to_staff_id" <> "events"."actor_id";--> statement-breakpoint
CREATE INDEX "events_of_dose" ON "events" USING btree ("dose_id") WHERE "events"."dose_id" is not null;--> statement-breakpoint
CREATE INDEX "events_of_victim" ON "events" USING btree ("victim_id") WHERE "events"."victim_id" is not null;--> statement-breakpoint
CREATE INDEX "events_of_kit" ON "events" USING btree ("kit_id","effective_at","position") WHERE "events"."kit_id" is not null;--> statement-breakpoint
CREATE INDEX "events_of_flag" ON "events" USING gin ("flags") WHERE "events"."flags" <> '{}';--> statement-breakpoint
CREATE INDEX "events_flagged_by_time" ON "events" USING btree ("company_id","effective_at","position","flags","type") WHERE "events"."flags" <> '{}';--> statement-breakpoint
CREATE INDEX "events_zero_balance" ON "events" USING btree ("company_id","effective_at","item_id") WHERE "events"."balance" = 0;--> statement-breakpoint
CREATE INDEX "events_moving_drug" ON "events" USING btree ("drug_id","effective_at","position") WHERE "events"."delta" <> 0 or "events"."from_unit_id" <> "events"."unit_id";--> statement-breakpoint
CREATE INDEX "drug_barcodes_drug" ON "drug_barcodes" USING btree ("drug_id");--> statement-breakpoint
CREATE INDEX "drugs_by_name" ON "drugs" USING btree ("company_id","name","id");--> statement-breakpoint
CREATE INDEX "units_by_name" ON "units" USING btree ("company_id","name","id");--> statement-breakpoint
CREATE INDEX "vendors_by_name" ON "vendors" USING btree ("company_id","name","id");--> statement-breakpoint
CREATE INDEX "discrepancies_by_time" ON "discrepancies" USING btree ("company_id","opened_at","id");--> statement-breakpoint
CREATE INDEX "discrepancies_of_status" ON "discrepancies" USING btree ("company_id","status","opened_at","id");--> statement-breakpoint
CREATE INDEX "discrepancies_of_item" ON "discrepancies" USING btree ("item_id","status");--> statement-breakpoint
CREATE INDEX "discrepancies_of_held_action" ON "discrepancies" USING btree ("held_action_id") WHERE "discrepancies"."held_action_id" is not null;--> statement-breakpoint
CREATE INDEX "discrepancies_changed" ON "discrepancies" USING btree ("company_id","changed");--> statement-breakpoint
CREATE INDEX "loss_cases_by_deadline" ON "loss_cases" USING btree ("company_id","status","due_on","id");--> statement-breakpoint
CREATE INDEX "loss_cases_by_time" ON "loss_cases" USING btree ("company_id","discovered_at","id");--> statement-breakpoint
CREATE INDEX "media_of_action" ON "media" USING btree ("action_id") WHERE "media"."action_id" is not null;--> statement-breakpoint
CREATE INDEX "media_unclaimed" ON "media" USING btree ("company_id","uploaded_by","uploaded_at") WHERE "media"."action_id" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_once" ON "notifications" USING btree ("company_id","kind","dedupe_key");--> statement-breakpoint
CREATE INDEX "notifications_by_time" ON "notifications" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "inventories_by_time" ON "inventories" USING btree ("company_id","location","taken_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "daily_reports_once" ON "daily_reports" USING btree ("company_id","date");--> statement-breakpoint
CREATE INDEX "staff_totals_by_date" ON "staff_totals" USING btree ("company_id","date");--> statement-breakpoint
CREATE UNIQUE INDEX "staff_user_id" ON "staff" USING btree (lower("user_id"));--> statement-breakpoint
CREATE INDEX "staff_by_name" ON "staff" USING btree ("company_id","name","id");--> statement-breakpoint
CREATE INDEX "staff_changed" ON "staff" USING btree ("company_id","changed");--> statement-breakpoint
CREATE INDEX "doses_by_time" ON "doses" USING btree ("company_id","at","id");--> statement-breakpoint
CREATE INDEX "doses_of_item" ON "doses" USING btree ("item_id","at","id");--> statement-breakpoint
CREATE INDEX "doses_of_victim" ON "doses" USING btree ("victim_id") WHERE "doses"."victim_id" is not null;--> statement-breakpoint
CREATE INDEX "doses_of_fill" ON "doses" USING btree ("company_id","fill_key") WHERE "doses"."fill_key" is not null;--> statement-breakpoint
CREATE INDEX "doses_of_reference" ON "doses" USING btree ("company_id",ltrim(upper("paperwork" ->> 'reference'), '0'),"at","id");--> statement-breakpoint
CREATE INDEX "doses_owed" ON "doses" USING btree ("company_id","at","id") WHERE "doses"."owed" > 0;--> statement-breakpoint
CREATE INDEX "doses_incomplete" ON "doses" USING btree ("company_id","at","id") WHERE "doses"."missing" <> '{}';--> statement-breakpoint
CREATE INDEX "doses_changed" ON "doses" USING btree ("company_id","changed");--> statement-breakpoint
CREATE INDEX "items_by_receipt" ON "items" USING btree ("company_id","received_at","id");--> statement-breakpoint
CREATE INDEX "items_by_expiry" ON "items" USING btree ("company_id","expiry","id");--> statement-breakpoint
CREATE INDEX "items_of_state" ON "items" USING btree ("company_id","state","received_at","id");--> statement-breakpoint
CREATE INDEX "items_of_unit" ON "items" USING btree ("unit_id","received_at","id");--> statement-breakpoint
CREATE INDEX "items_of_drug" ON "items" USING btree ("drug_id","received_at","id");--> statement-breakpoint
CREATE INDEX "items_of_custodian" ON "items" USING btree ("custodian_id","received_at","id");--> statement-breakpoint
CREATE INDEX "items_of_lot" ON "items" USING btree ("company_id",upper("lot_no"));--> statement-breakpoint
CREATE INDEX "items_on_hand" ON "items" USING btree ("company_id","expiry","id") WHERE "items"."qty_units" > 0;--> statement-breakpoint
CREATE INDEX "items_on_hand_by_receipt" ON "items" USING btree ("company_id","received_at","id") WHERE "items"."qty_units" > 0;--> statement-breakpoint
CREATE INDEX "items_in_transit" ON "items" USING btree ("company_id","released_at") WHERE "items"."released_at" is not null;--> statement-breakpoint
CREATE INDEX "items_changed" ON "items" USING btree ("company_id","changed");--> statement-breakpoint
CREATE INDEX "items_search" ON "items" USING gin (("bag_seal" || ' ' || "lot_no") gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "kits_by_name" ON "kits" USING btree ("company_id","name","id");--> statement-breakpoint
CREATE INDEX "checkpoint_heads_of_item" ON "checkpoint_heads" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "victims_by_time" ON "victims" USING btree ("company_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "victims_by_status" ON "victims" USING btree ("company_id","status","updated_at","id");--> statement-breakpoint
CREATE INDEX "victims_by_reporter" ON "victims" USING btree ("reported_by","updated_at","id");--> statement-breakpoint
CREATE INDEX "victims_changed" ON "victims" USING btree ("company_id","changed");