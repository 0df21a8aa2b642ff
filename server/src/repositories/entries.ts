import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import { EntrySchema, type Entry, type EntryRecord } from '@faith-journal/domain/entries/entry';
import { isTombstone } from '@faith-journal/domain/sync/tombstone';
import { and, between, desc, eq, gte, isNotNull, sql, type SQL } from 'drizzle-orm';
import * as v from 'valibot';
import type { Connection } from '../database/database';
import { decryptJson } from '../database/encryption';
import { memoize } from '../database/memoize';
import { entries, recommendations } from '../database/schema';
import type { UserTransaction } from '../database/user-transaction';
import type { VersionRange } from './sync-state';

type EntryQuery = (
  transaction: UserTransaction,
  parameters: Record<string, unknown>,
) => Promise<EntryRecord[]>;

const ContentSchema = v.omit(EntrySchema, ['id', 'writeIds', 'recommendations']);
const NEWEST_FIRST = [desc(entries.localDate), desc(entries.createdAt), desc(entries.id)];

// A subquery forces one key lookup for each entry. A join scans all of the user's recommendations.
const ENCRYPTED_ITEMS = sql<Buffer | null>`(
  select ${recommendations.encryptedItems} from ${recommendations}
  where ${eq(recommendations.userId, entries.userId)} and ${eq(recommendations.entryId, entries.id)}
)`;

/** Returns a prepared query for the user's records that match filter. `limit` is optional. */
function createEntryQuery(statementName: string, filter: SQL, order: SQL[] = []): EntryQuery {
  const getStatement = memoize((connection: Connection) =>
    connection
      .select({
        id: entries.id,
        writeIds: entries.writeIds,
        encryptedContent: entries.encryptedContent,
        encryptedItems: ENCRYPTED_ITEMS,
      })
      .from(entries)
      .where(and(eq(entries.userId, sql.placeholder('userId')), filter))
      .orderBy(...order)
      .limit(sql.placeholder('limit'))
      .prepare(statementName),
  );

  return async ({ connection, user, dataKey }, parameters) => {
    const rows = await getStatement(connection).execute({
      limit: null,
      ...parameters,
      userId: user.id,
    });
    return rows.map(({ id, writeIds, encryptedContent, encryptedItems }) => {
      if (!encryptedContent) return { id, writeIds, isDeleted: true };
      return {
        id,
        writeIds,
        ...decryptJson(dataKey, encryptedContent, ContentSchema),
        recommendations: encryptedItems
          ? decryptJson(dataKey, encryptedItems, EntrySchema.entries.recommendations)
          : [],
      };
    });
  };
}

const selectById = createEntryQuery('select_entry', eq(entries.id, sql.placeholder('id')));
const selectByFirstWriteIds = createEntryQuery(
  'select_entries_by_first_write_ids',
  sql`${entries.firstWriteId} = any(${sql.placeholder('firstWriteIds')})`,
);
const selectByVersions = createEntryQuery(
  'select_entries_by_versions',
  between(entries.syncVersion, sql.placeholder('firstVersion'), sql.placeholder('lastVersion')),
);
const selectByDates = createEntryQuery(
  'select_entries_by_dates',
  between(entries.localDate, sql.placeholder('startDate'), sql.placeholder('endDate')),
  NEWEST_FIRST,
);
const selectByCreationTime = createEntryQuery(
  'select_entries_by_creation_time',
  gte(entries.createdAt, sql.placeholder('minCreatedAt')),
  [desc(entries.createdAt)],
);
const selectRecent = createEntryQuery(
  'select_recent_entries',
  isNotNull(entries.localDate),
  NEWEST_FIRST,
);

function excludeTombstones(records: EntryRecord[]): Entry[] {
  return records.filter((record): record is Entry => !isTombstone(record));
}

/** Returns undefined for a missing or deleted entry. */
export async function findEntry(
  transaction: UserTransaction,
  id: string,
): Promise<Entry | undefined> {
  return excludeTombstones(await selectById(transaction, { id }))[0];
}

export async function listRecentEntries(
  transaction: UserTransaction,
  limit: number,
): Promise<Entry[]> {
  return excludeTombstones(await selectRecent(transaction, { limit }));
}

/** Returns the entries from startDate through endDate, newest first. */
export async function listEntriesBetween(
  transaction: UserTransaction,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<Entry[]> {
  return excludeTombstones(await selectByDates(transaction, { startDate, endDate }));
}

/** Returns the most recently created first. */
export async function listEntriesCreatedSince(
  transaction: UserTransaction,
  minCreatedAt: string,
  limit: number,
): Promise<Entry[]> {
  return excludeTombstones(await selectByCreationTime(transaction, { minCreatedAt, limit }));
}

export function listEntryRecords(
  transaction: UserTransaction,
  firstWriteIds: readonly string[],
): Promise<EntryRecord[]> {
  return selectByFirstWriteIds(transaction, { firstWriteIds });
}

export function listChangedEntries(
  transaction: UserTransaction,
  range: VersionRange,
): Promise<EntryRecord[]> {
  return selectByVersions(transaction, { ...range });
}

export async function listEntryDates({ connection, user }: UserTransaction): Promise<LocalDate[]> {
  const rows = await connection
    .selectDistinct({ localDate: entries.localDate })
    .from(entries)
    .where(eq(entries.userId, user.id));
  return rows.flatMap((row) => row.localDate ?? []);
}
