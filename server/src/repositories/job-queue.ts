import { sql, type SQL } from 'drizzle-orm';
import type { Connection } from '../database/database';
import { JOB_SCHEMAS } from '../database/job-schemas';
import { memoize } from '../database/memoize';

/** Identifies the record that a job works on. It never holds journal text. */
type JobPayload = { userId: string } & Record<string, string>;

const getEnqueueStatement = memoize((connection: Connection) =>
  connection
    .select({})
    .from(sql`enqueue_jobs(${sql.placeholder('taskName')}, ${sql.placeholder('jobs')})`)
    .prepare('enqueue_jobs'),
);

/** Every job key starts with the user's ID, which is how account deletion finds the user's jobs. */
function formatJobKeyPrefix(userId: string): string {
  return `${userId}/`;
}

/** A job replaces a waiting job that has the same key, that is, the same taskName and payload. */
function serializeJobs(taskName: string, payloads: readonly JobPayload[]): string {
  const jobs = payloads.map((payload) => {
    const { userId, ...fields } = payload;
    const keyParts = [taskName, ...Object.values(fields).sort()];
    return { key: formatJobKeyPrefix(userId) + keyParts.join('/'), payload };
  });
  return JSON.stringify(jobs);
}

/** Enqueues jobs of an interactive task. On a transaction's connection they commit with it. */
export async function enqueueJobs(
  connection: Connection,
  taskName: string,
  payloads: readonly JobPayload[],
): Promise<void> {
  if (payloads.length === 0) return;
  await getEnqueueStatement(connection).execute({
    taskName,
    jobs: serializeJobs(taskName, payloads),
  });
}

/** Enqueues jobs of a batch task. A user transaction lacks the privilege. */
export async function enqueueBatchJobs(
  connection: Connection,
  taskName: string,
  payloads: readonly JobPayload[],
): Promise<void> {
  const schema = sql.identifier(JOB_SCHEMAS.batch);
  await connection.execute(sql`
    select count(*) from ${schema}.add_jobs(array(
      select row(${taskName}::text, payload, null, null, null, key, null, null)::${schema}.job_spec
      from json_to_recordset(${serializeJobs(taskName, payloads)}) as job(key text, payload json)
    ))`);
}

async function deleteJobs(connection: Connection, filter: SQL): Promise<void> {
  for (const schemaName of Object.values(JOB_SCHEMAS)) {
    const schema = sql.identifier(schemaName);
    await connection.execute(
      sql`select ${schema}.complete_jobs(array(select id from ${schema}.jobs where ${filter}))`,
    );
  }
}

/** A running job is not deleted here. It finds no user, and completes. */
export function deleteUserJobs(connection: Connection, userId: string): Promise<void> {
  return deleteJobs(connection, sql`starts_with(key, ${formatJobKeyPrefix(userId)})`);
}

export function deleteExhaustedJobs(connection: Connection): Promise<void> {
  return deleteJobs(connection, sql`attempts >= max_attempts and locked_at is null`);
}
