CREATE TABLE "credentials" (
	"staff_id" uuid PRIMARY KEY NOT NULL,
	"password_hash" text NOT NULL,
	"must_change_password" boolean NOT NULL,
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
	"expires_at" timestamp (3) with time zone NOT NULL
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
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drug_barcodes" ADD CONSTRAINT "drug_barcodes_drug_id_drugs_id_fk" FOREIGN KEY ("drug_id") REFERENCES "public"."drugs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drugs" ADD CONSTRAINT "drugs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "units" ADD CONSTRAINT "units_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vendors" ADD CONSTRAINT "vendors_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_uploaded_by_staff_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff" ADD CONSTRAINT "staff_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff" ADD CONSTRAINT "staff_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "password_guesses_expiry" ON "password_guesses" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_ins_staff" ON "sign_ins" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "drug_barcodes_drug" ON "drug_barcodes" USING btree ("drug_id");--> statement-breakpoint
CREATE INDEX "drugs_by_name" ON "drugs" USING btree ("company_id","name","id");--> statement-breakpoint
CREATE INDEX "units_by_name" ON "units" USING btree ("company_id","name","id");--> statement-breakpoint
CREATE INDEX "vendors_by_name" ON "vendors" USING btree ("company_id","name","id");--> statement-breakpoint
CREATE UNIQUE INDEX "staff_user_id" ON "staff" USING btree (lower("user_id"));--> statement-breakpoint
CREATE INDEX "staff_by_name" ON "staff" USING btree ("company_id","name","id");--> statement-breakpoint
CREATE INDEX "staff_changed" ON "staff" USING btree ("company_id","changed");