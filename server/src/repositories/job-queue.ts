import { sql } from 'drizzle-orm';
import type { Connection } from '../database/database';

/** Identifies the record that a job works on. It never holds journal text. */
type JobPayload = { userId: string } & Record<string, string>;

/** Every job key starts with the user's ID, which is how account deletion finds the user's jobs. */
function formatJobKeyPrefix(userId: string): string {
  return `${userId}/`;
}

/**
 * Enqueues one job for each payload in one statement. On a transaction's connection the jobs commit
 * with it. A job replaces a waiting job that has the same taskName and payload.
 */
export async function enqueueJobs(
  connection: Connection,
  taskName: string,
  payloads: readonly JobPayload[],
): Promise<void> {
  if (payloads.length === 0) return;
  const jobs = payloads.map((payload) => {
    const { userId, ...fields } = payload;
    const keyParts = [taskName, ...Object.values(fields).sort()];
    return { key: formatJobKeyPrefix(userId) + keyParts.join('/'), payload };
  });
  await connection.execute(sql`select enqueue_jobs(${taskName}, ${JSON.stringify(jobs)})`);
}

/** A running job is not deleted here. It finds no user, and completes. */
export async function deleteUserJobs(connection: Connection, userId: string): Promise<void> {
  await connection.execute(sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where starts_with(key, ${formatJobKeyPrefix(userId)})
    ))`);
}

export async function deleteExhaustedJobs(connection: Connection): Promise<void> {
  await connection.execute(sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null
    ))`);
}
