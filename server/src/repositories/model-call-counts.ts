import { lt, sql } from 'drizzle-orm';
import type { Connection } from '../database/database';
import { modelCallCounts } from '../database/schema';
import type { WriteTransaction } from '../database/user-transaction';

function getUtcDate(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

/** Returns false, and counts nothing, when the count of the UTC date is already maxCallCount. */
export async function incrementModelCallCount(
  { connection, user }: WriteTransaction,
  now: Date,
  maxCallCount: number,
): Promise<boolean> {
  const { rowCount } = await connection
    .insert(modelCallCounts)
    .values({ userId: user.id, utcDate: getUtcDate(now), callCount: 1 })
    .onConflictDoUpdate({
      target: [modelCallCounts.userId, modelCallCounts.utcDate],
      set: { callCount: sql`${modelCallCounts.callCount} + 1` },
      setWhere: lt(modelCallCounts.callCount, maxCallCount),
    });
  return rowCount === 1;
}

export async function deletePastModelCallCounts(connection: Connection, now: Date): Promise<void> {
  await connection.delete(modelCallCounts).where(lt(modelCallCounts.utcDate, getUtcDate(now)));
}
