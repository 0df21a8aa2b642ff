import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { runOnce } from 'graphile-worker';
import { describe, expect, inject, it, onTestFinished } from 'vitest';
import {
  createDatabaseIfMissing,
  getDatabaseUrl,
  MIGRATIONS_DIRECTORY,
} from '../dev/database-server';
import { createLogger } from '../src/create-logger';
import { createDatabase } from '../src/database/database';
import { JOB_SCHEMAS } from '../src/database/job-schemas';
import { migrateDatabase, runWithClient } from '../src/database/migrate-database';
import { modelCallCounts, pushDevices } from '../src/database/schema';
import { runReadTransaction, UserNotFoundError } from '../src/database/user-transaction';
import { createRunnerOptions } from '../src/jobs/runner-options';
import { TASKS } from '../src/jobs/tasks';
import { listGeneratedTextReports } from '../src/repositories/generated-text-reports';
import { listPendingRevocations } from '../src/repositories/pending-revocations';
import { consumeSignInToken } from '../src/repositories/sign-in-tokens';
import { deleteUser } from '../src/repositories/users';
import { listVerseTexts } from '../src/repositories/verse-texts';
import { pullChanges } from '../src/services/pull-changes';
import { authenticateSession } from '../src/services/sessions';
import { createFakeTextModel } from './fake-text-model';
import fixture from './fixtures/database-v1.json';
import { createTestClock } from './support/test-clock';

const DUMP_FILE_NAMES = ['database-v1.sql', 'database-v1-batch-jobs.sql'];
const USER_ID = fixture.changes.user.id;
const ENCRYPTION_KEY = Buffer.alloc(32, 1);
const GRANT = { clientId: 'com.example.journal', refreshToken: expect.any(String) };
const EMPTY_DATABASE_SQL = `
  drop schema if exists public, drizzle, graphile_worker, graphile_worker_batch cascade;
  create schema public;
  grant usage on schema public to public;`;

/** Restores the dumps, then migrates the database as a starting server does. */
async function openFixture() {
  const databaseName = `${inject('templateDatabaseName')}_fixture`;
  const url = getDatabaseUrl(databaseName);
  const dumps = await Promise.all(
    DUMP_FILE_NAMES.map((fileName) => readFile(path.join(__dirname, 'fixtures', fileName), 'utf8')),
  );
  await createDatabaseIfMissing(databaseName);
  await runWithClient(url, (client) => client.query(EMPTY_DATABASE_SQL + dumps.join('')));
  await migrateDatabase(url, MIGRATIONS_DIRECTORY);

  const logger = createLogger(process.stderr);
  const database = createDatabase({ url, poolSize: 5, encryptionKey: ENCRYPTION_KEY, logger });
  onTestFinished(() => database.pool.end());
  return { database, logger, clock: createTestClock(), textModel: createFakeTextModel() };
}

function pullAllChanges({ database }) {
  return runReadTransaction(database, USER_ID, (transaction) => pullChanges(transaction, 0, 500));
}

describe('a database at format version 1', () => {
  it('returns every synced record', async () => {
    const { entries, savedVerses, dailyVerses, generatedTexts } = fixture.changes;

    expect(await pullAllChanges(await openFixture())).toEqual({
      ...fixture.changes,
      entries: expect.arrayContaining(entries),
      savedVerses: expect.arrayContaining(savedVerses),
      dailyVerses: expect.arrayContaining(dailyVerses),
      generatedTexts: expect.arrayContaining(generatedTexts),
    });
  });

  it.each([
    {
      name: 'reports',
      read: ({ database }) => listGeneratedTextReports(database),
      expected: [
        { ref: parseRefKey('PSA 23:1'), text: expect.stringContaining('Lord, I am here.') },
      ],
    },
    {
      name: 'model call counts',
      read: ({ database }) => database.connection.select().from(modelCallCounts),
      expected: [{ utcDate: '2027-01-09', callCount: 4 }],
    },
    {
      name: 'push devices',
      read: ({ database }) => database.connection.select().from(pushDevices),
      expected: [{ enabled: true }],
    },
    {
      name: 'licensed texts',
      read: ({ database }) => listVerseTexts(database.connection, 'ESV'),
      expected: [fixture.licensedText],
    },
    {
      name: 'sign-in token',
      read: ({ database, clock }) =>
        consumeSignInToken(database, fixture.nonce, clock.getCurrentTime()),
      expected: { type: 'nonce' },
    },
    {
      name: 'pending revocations',
      read: ({ database }) => listPendingRevocations(database),
      expected: [{ grant: GRANT }],
    },
    { name: 'Apple grant', read: ({ database }) => deleteUser(database, USER_ID), expected: GRANT },
  ])('returns its $name', async ({ read, expected }) => {
    expect(await read(await openFixture())).toMatchObject(expected);
  });

  it('accepts its session', async () => {
    expect(await authenticateSession(await openFixture(), fixture.sessionToken)).toBe(USER_ID);
  });

  it('recognizes the session of a deleted account', async () => {
    const result = authenticateSession(await openFixture(), fixture.deletedSessionToken);

    await expect(result).rejects.toThrow(UserNotFoundError);
  });

  it('finishes its waiting jobs', async () => {
    const dependencies = await openFixture();

    await runOnce(createRunnerOptions(dependencies, TASKS));

    const changes = await pullAllChanges(dependencies);
    expect(JSON.stringify(changes)).not.toContain('"pending"');
  });

  it('finishes its waiting scheduled daily verse', async () => {
    const dependencies = await openFixture();

    await runOnce({ ...createRunnerOptions(dependencies, TASKS), schema: JOB_SCHEMAS.batch });

    const { dailyVerses } = await pullAllChanges(dependencies);
    expect(dailyVerses).toContainEqual(
      expect.objectContaining({ localDate: '2027-01-10', state: 'ready' }),
    );
  });
});
