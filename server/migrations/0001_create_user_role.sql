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
