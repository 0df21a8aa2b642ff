import type { Settings } from '@faith-journal/domain/users/user';
import type { GeneratedTextKind } from '@faith-journal/domain/verses/generated-text';
import type { JobState } from '@faith-journal/domain/verses/job-state';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  date,
  foreignKey,
  index,
  integer,
  pgPolicy,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uuid,
  type PgColumn,
  type PgPolicy,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Limits a user transaction to its user's rows. A new table also needs a GRANT. */
function createOwnerPolicy(userIdColumn: PgColumn): PgPolicy {
  return pgPolicy('owner_only', { using: sql`${userIdColumn} = current_setting('app.user_id')` });
}

export const users = pgTable(
  'users',
  {
    id: text().primaryKey(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    /** Updated at sign-in and at session renewal, so it lags by up to one day. */
    lastActiveAt: timestamp({ withTimezone: true }).notNull(),
    translation: text().$type<Settings['translation']>().notNull(),
    theme: text().$type<Settings['theme']>().notNull(),
    reminderEnabled: boolean().notNull(),
    reminderTime: text().notNull(),
    timezone: text().notNull(),
    onboarded: boolean().notNull(),
    aiConsent: text().$type<Settings['aiConsent']>().notNull(),
    /** The highest sync version of any row of this user. */
    syncVersion: bigint({ mode: 'number' }).notNull().default(0),
    encryptedDataKey: bytea().notNull(),
    encryptedAppleGrant: bytea(),
  },
  (table) => [index().on(table.timezone, table.reminderTime), createOwnerPolicy(table.id)],
);

const ownerColumns = {
  userId: text()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};
const syncedColumns = { ...ownerColumns, syncVersion: bigint({ mode: 'number' }).notNull() };

/** In a tombstone, every nullable column is null. */
export const entries = pgTable(
  'entries',
  {
    ...syncedColumns,
    id: uuid().notNull(),
    firstWriteId: uuid().notNull(),
    writeIds: uuid().array().notNull(),
    localDate: date(),
    createdAt: timestamp({ withTimezone: true, mode: 'string' }),
    encryptedContent: bytea(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.syncVersion),
    index().on(table.userId, table.firstWriteId),
    index().on(table.userId, table.localDate, table.createdAt, table.id),
    createOwnerPolicy(table.userId),
  ],
);

/** One row holds an entry's recommendations in rank order. References are encrypted too. */
export const recommendations = pgTable(
  'recommendations',
  { userId: text().notNull(), entryId: uuid().notNull(), encryptedItems: bytea().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.entryId] }),
    foreignKey({
      columns: [table.userId, table.entryId],
      foreignColumns: [entries.userId, entries.id],
    }).onDelete('cascade'),
    createOwnerPolicy(table.userId),
  ],
);

export const savedVerses = pgTable(
  'saved_verses',
  {
    ...syncedColumns,
    refKey: text().notNull(),
    writeIds: uuid().array().notNull(),
    /** Null in a tombstone. */
    encryptedContent: bytea(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.refKey] }),
    index().on(table.userId, table.syncVersion),
    createOwnerPolicy(table.userId),
  ],
);

export const dailyVerses = pgTable(
  'daily_verses',
  {
    ...syncedColumns,
    localDate: date().notNull(),
    state: text().$type<JobState>().notNull(),
    /** Holds ref and moodContext. A passage chosen for a crisis would reveal the crisis. */
    encryptedContent: bytea().notNull(),
    settingIndex: smallint().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.localDate] }),
    index().on(table.userId, table.syncVersion),
    createOwnerPolicy(table.userId),
  ],
);

const generatedTextColumns = {
  localDate: date().notNull(),
  kind: text().$type<GeneratedTextKind>().notNull(),
  /** Holds ref and text. ref is often the daily verse of localDate. */
  encryptedContent: bytea().notNull(),
};

export const generatedTexts = pgTable(
  'generated_texts',
  {
    ...syncedColumns,
    ...generatedTextColumns,
    refHash: bytea().notNull(),
    state: text().$type<JobState>().notNull(),
    settingIndex: smallint().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.localDate, table.refHash, table.kind] }),
    index().on(table.userId, table.syncVersion),
    createOwnerPolicy(table.userId),
  ],
);

export const generatedTextReports = pgTable(
  'generated_text_reports',
  {
    ...ownerColumns,
    id: uuid().notNull().defaultRandom(),
    ...generatedTextColumns,
    reportedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] }), createOwnerPolicy(table.userId)],
);

export const modelCallCounts = pgTable(
  'model_call_counts',
  { ...ownerColumns, utcDate: date().notNull(), callCount: integer().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.utcDate] }),
    createOwnerPolicy(table.userId),
  ],
);

export const pushDevices = pgTable(
  'push_devices',
  { ...ownerColumns, deviceId: text().notNull(), enabled: boolean().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.deviceId] }),
    createOwnerPolicy(table.userId),
  ],
);

// User transactions cannot write to the tables below, and can read only sync_state.

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: bytea().primaryKey(),
    /** Null after account deletion, so that the account's other devices learn of it. */
    userId: text().references(() => users.id, { onDelete: 'set null' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Single-use nonces, states and codes of sign-ins in progress. */
export const signInTokens = pgTable('sign_in_tokens', {
  tokenHash: bytea().primaryKey(),
  encryptedPayload: bytea().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** Grants of deleted accounts that Apple has not yet revoked. No column names the user. */
export const pendingRevocations = pgTable('pending_revocations', {
  id: uuid().primaryKey(),
  encryptedGrant: bytea().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** Cache of licensed Bible text, shared by all users. */
export const verseTexts = pgTable(
  'verse_texts',
  {
    translation: text().notNull(),
    refKey: text().notNull(),
    text: text().notNull(),
    copyright: text().notNull(),
    fetchedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.translation, table.refKey] })],
);

/** Has exactly one row. */
export const syncState = pgTable('sync_state', { epoch: uuid().primaryKey().defaultRandom() });

export const runnerHeartbeats = pgTable('runner_heartbeats', {
  runnerId: text().primaryKey(),
  recordedAt: timestamp({ withTimezone: true }).notNull(),
});
