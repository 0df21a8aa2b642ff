import { lt, sql } from 'drizzle-orm';
import type { Connection } from '../database/database';
import { JOB_SCHEMAS } from '../database/job-schemas';
import { runnerHeartbeats } from '../database/schema';

// The database's clock is the only one that all instances share.
const staleBefore = sql`now() - interval '15 seconds'`;

export async function recordHeartbeat(connection: Connection, runnerId: string): Promise<void> {
  const recordedAt = sql`now()`;
  await connection
    .insert(runnerHeartbeats)
    .values({ runnerId, recordedAt })
    .onConflictDoUpdate({ target: runnerHeartbeats.runnerId, set: { recordedAt } });
}

/** Unlocks the jobs of runners without a recent heartbeat. graphile-worker would wait 4 hours. */
export async function requeueStaleJobs(connection: Connection): Promise<void> {
  await connection.delete(runnerHeartbeats).where(lt(runnerHeartbeats.recordedAt, staleBefore));
  for (const schemaName of Object.values(JOB_SCHEMAS)) {
    const schema = sql.identifier(schemaName);
    await connection.execute(sql`
      select ${schema}.force_unlock_workers(array_agg(distinct locked_by))
      from ${schema}.jobs
      where locked_at < ${staleBefore}
        and locked_by not in (select ${runnerHeartbeats.runnerId} from ${runnerHeartbeats})
      having count(*) > 0`);
  }
}
