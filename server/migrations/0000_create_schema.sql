CREATE TABLE "daily_verses" (
	"user_id" text NOT NULL,
	"sync_version" bigint NOT NULL,
	"local_date" date NOT NULL,
	"state" text NOT NULL,
	"encrypted_content" "bytea" NOT NULL,
	"setting_index" smallint NOT NULL,
	CONSTRAINT "daily_verses_user_id_local_date_pk" PRIMARY KEY("user_id","local_date")
);
--> statement-breakpoint
ALTER TABLE "daily_verses" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "entries" (
	"user_id" text NOT NULL,
	"sync_version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"first_write_id" uuid NOT NULL,
	"write_ids" uuid[] NOT NULL,
	"local_date" date,
	"created_at" timestamp with time zone,
	"encrypted_content" "bytea",
	CONSTRAINT "entries_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "generated_text_reports" (
	"user_id" text NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"local_date" date NOT NULL,
	"kind" text NOT NULL,
	"encrypted_content" "bytea" NOT NULL,
	"reported_at" timestamp with time zone NOT NULL,
	CONSTRAINT "generated_text_reports_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "generated_text_reports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "generated_texts" (
	"user_id" text NOT NULL,
	"sync_version" bigint NOT NULL,
	"local_date" date NOT NULL,
	"kind" text NOT NULL,
	"encrypted_content" "bytea" NOT NULL,
	"ref_hash" "bytea" NOT NULL,
	"state" text NOT NULL,
	"setting_index" smallint NOT NULL,
	CONSTRAINT "generated_texts_user_id_local_date_ref_hash_kind_pk" PRIMARY KEY("user_id","local_date","ref_hash","kind")
);
--> statement-breakpoint
ALTER TABLE "generated_texts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "model_call_counts" (
	"user_id" text NOT NULL,
	"utc_date" date NOT NULL,
	"call_count" integer NOT NULL,
	CONSTRAINT "model_call_counts_user_id_utc_date_pk" PRIMARY KEY("user_id","utc_date")
);
--> statement-breakpoint
ALTER TABLE "model_call_counts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "pending_revocations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"encrypted_grant" "bytea" NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"user_id" text NOT NULL,
	"device_id" text NOT NULL,
	"enabled" boolean NOT NULL,
	CONSTRAINT "push_devices_user_id_device_id_pk" PRIMARY KEY("user_id","device_id")
);
--> statement-breakpoint
ALTER TABLE "push_devices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "recommendations" (
	"user_id" text NOT NULL,
	"entry_id" uuid NOT NULL,
	"encrypted_items" "bytea" NOT NULL,
	CONSTRAINT "recommendations_user_id_entry_id_pk" PRIMARY KEY("user_id","entry_id")
);
--> statement-breakpoint
ALTER TABLE "recommendations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "runner_heartbeats" (
	"runner_id" text PRIMARY KEY NOT NULL,
	"recorded_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_verses" (
	"user_id" text NOT NULL,
	"sync_version" bigint NOT NULL,
	"ref_key" text NOT NULL,
	"write_ids" uuid[] NOT NULL,
	"encrypted_content" "bytea",
	CONSTRAINT "saved_verses_user_id_ref_key_pk" PRIMARY KEY("user_id","ref_key")
);
--> statement-breakpoint
ALTER TABLE "saved_verses" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" "bytea" PRIMARY KEY NOT NULL,
	"user_id" text,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_tokens" (
	"token_hash" "bytea" PRIMARY KEY NOT NULL,
	"encrypted_payload" "bytea" NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_state" (
	"epoch" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_active_at" timestamp with time zone NOT NULL,
	"translation" text NOT NULL,
	"theme" text NOT NULL,
	"reminder_enabled" boolean NOT NULL,
	"reminder_time" text NOT NULL,
	"timezone" text NOT NULL,
	"onboarded" boolean NOT NULL,
	"ai_consent" text NOT NULL,
	"sync_version" bigint DEFAULT 0 NOT NULL,
	"encrypted_data_key" "bytea" NOT NULL,
	"encrypted_apple_grant" "bytea"
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "verse_texts" (
	"translation" text NOT NULL,
	"ref_key" text NOT NULL,
	"text" text NOT NULL,
	"copyright" text NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL,
	CONSTRAINT "verse_texts_translation_ref_key_pk" PRIMARY KEY("translation","ref_key")
);
--> statement-breakpoint
ALTER TABLE "daily_verses" ADD CONSTRAINT "daily_verses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "generated_text_reports" ADD CONSTRAINT "generated_text_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "generated_texts" ADD CONSTRAINT "generated_texts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "model_call_counts" ADD CONSTRAINT "model_call_counts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recommendations" ADD CONSTRAINT "recommendations_user_id_entry_id_entries_user_id_id_fk" FOREIGN KEY ("user_id","entry_id") REFERENCES "public"."entries"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_verses" ADD CONSTRAINT "saved_verses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "daily_verses_user_id_sync_version_index" ON "daily_verses" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "entries_user_id_sync_version_index" ON "entries" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "entries_user_id_first_write_id_index" ON "entries" USING btree ("user_id","first_write_id");--> statement-breakpoint
CREATE INDEX "entries_user_id_local_date_created_at_id_index" ON "entries" USING btree ("user_id","local_date","created_at","id");--> statement-breakpoint
CREATE INDEX "generated_texts_user_id_sync_version_index" ON "generated_texts" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "saved_verses_user_id_sync_version_index" ON "saved_verses" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_timezone_reminder_time_index" ON "users" USING btree ("timezone","reminder_time");--> statement-breakpoint
CREATE POLICY "owner_only" ON "daily_verses" AS PERMISSIVE FOR ALL TO public USING ("daily_verses"."user_id" = current_setting('app.user_id'));--> statement-breakpoint
CREATE POLICY "owner_only" ON "entries" AS PERMISSIVE FOR ALL TO public USING ("entries"."user_id" = current_setting('app.user_id'));--> statement-breakpoint
CREATE POLICY "owner_only" ON "generated_text_reports" AS PERMISSIVE FOR ALL TO public USING ("generated_text_reports"."user_id" = current_setting('app.user_id'));--> statement-breakpoint
CREATE POLICY "owner_only" ON "generated_texts" AS PERMISSIVE FOR ALL TO public USING ("generated_texts"."user_id" = current_setting('app.user_id'));--> statement-breakpoint
CREATE POLICY "owner_only" ON "model_call_counts" AS PERMISSIVE FOR ALL TO public USING ("model_call_counts"."user_id" = current_setting('app.user_id'));--> statement-breakpoint
CREATE POLICY "owner_only" ON "push_devices" AS PERMISSIVE FOR ALL TO public USING ("push_devices"."user_id" = current_setting('app.user_id'));--> statement-breakpoint
CREATE POLICY "owner_only" ON "recommendations" AS PERMISSIVE FOR ALL TO public USING ("recommendations"."user_id" = current_setting('app.user_id'));--> statement-breakpoint
CREATE POLICY "owner_only" ON "saved_verses" AS PERMISSIVE FOR ALL TO public USING ("saved_verses"."user_id" = current_setting('app.user_id'));--> statement-breakpoint
CREATE POLICY "owner_only" ON "users" AS PERMISSIVE FOR ALL TO public USING ("users"."id" = current_setting('app.user_id'));--> statement-breakpoint
-- Table owners bypass row-level security, so user transactions switch to this role.
-- Roles are cluster-wide: another database on the same server may have created it.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'journal_user') THEN
    CREATE ROLE journal_user NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
  RAISE NOTICE 'A concurrent migration created journal_user';
END $$;
--> statement-breakpoint
-- An account that an administrator has already made a member needs no privilege to grant roles.
DO $$
BEGIN
  SET LOCAL ROLE journal_user;
  RESET ROLE;
EXCEPTION WHEN insufficient_privilege THEN
  GRANT journal_user TO CURRENT_USER;
END $$;
--> statement-breakpoint
GRANT SELECT, INSERT, UPDATE, DELETE
  ON entries, recommendations, saved_verses, daily_verses, generated_texts,
    generated_text_reports, model_call_counts, push_devices
  TO journal_user;
--> statement-breakpoint
GRANT SELECT, UPDATE ON users TO journal_user;
--> statement-breakpoint
GRANT SELECT ON sync_state TO journal_user;
--> statement-breakpoint
-- Lets journal_user enqueue jobs without access to the queue's tables.
CREATE FUNCTION enqueue_jobs(task_name text, jobs json) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  PERFORM graphile_worker.add_jobs(ARRAY(
    SELECT ROW(task_name, job.payload, NULL, NULL, NULL, job.key, NULL, NULL)::graphile_worker.job_spec
    FROM json_to_recordset(jobs) AS job(key text, payload json)
  ));
END $$;
--> statement-breakpoint
REVOKE ALL ON FUNCTION enqueue_jobs FROM PUBLIC;
--> statement-breakpoint
GRANT EXECUTE ON FUNCTION enqueue_jobs TO journal_user;
--> statement-breakpoint
INSERT INTO sync_state DEFAULT VALUES;
