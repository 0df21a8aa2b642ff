import { randomUUID } from 'node:crypto';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Connection } from '../database/database';
import { memoize } from '../database/memoize';
import { dailyVerses, entries, generatedTexts, savedVerses, syncState } from '../database/schema';
import type { UserTransaction } from '../database/user-transaction';

const SYNCED_TABLES = { entries, savedVerses, dailyVerses, generatedTexts };

/** Both bounds are inclusive. */
export interface VersionRange {
  firstVersion: number;
  lastVersion: number;
}

interface ChangePage extends VersionRange {
  /** The tables that have a row in this page. */
  tableNames: (keyof typeof SYNCED_TABLES)[];
  remainingCount: number;
}

const getChangePageStatement = memoize((connection: Connection) => {
  const changeQueries = Object.entries(SYNCED_TABLES).map(([tableName, table]) => {
    const filter = and(
      eq(table.userId, sql.placeholder('userId')),
      gt(table.syncVersion, sql.placeholder('cursor')),
    );
    return sql`select ${tableName}::text as table_name, sync_version from ${table} where ${filter}`;
  });
  const page = sql`(
    select *, count(*) over () as change_count
    from (${sql.join(changeQueries, sql` union all `)}) as changes
    order by sync_version limit ${sql.placeholder('limit')}
  ) as page`;
  return connection
    .select({
      lastVersion: sql`max(sync_version)`.mapWith(Number),
      tableNames: sql<ChangePage['tableNames']>`array_agg(distinct table_name)`,
      remainingCount: sql`max(change_count) - count(*)`.mapWith(Number),
    })
    .from(page)
    .having(sql`count(*) > 0`)
    .prepare('select_change_page');
});

/** Describes the first `limit` rows above cursor, over all synced tables. */
export async function getChangePage(
  { connection, user, initialSyncVersion }: UserTransaction,
  cursor: number,
  limit: number,
): Promise<ChangePage> {
  const emptyPage = {
    firstVersion: cursor + 1,
    lastVersion: cursor,
    tableNames: [],
    remainingCount: 0,
  };
  if (cursor >= initialSyncVersion) return emptyPage;
  const [page] = await getChangePageStatement(connection).execute({
    userId: user.id,
    cursor,
    limit,
  });
  return { ...emptyPage, ...page };
}

export async function getSyncEpoch(connection: Connection): Promise<string> {
  const [row] = await connection.select().from(syncState);
  if (!row) throw new Error('sync_state must have one row');
  return row.epoch;
}

export async function resetSyncEpoch(connection: Connection): Promise<string> {
  const epoch = randomUUID();
  await connection.update(syncState).set({ epoch });
  return epoch;
}
