import { createSecretKey, randomBytes, randomUUID } from 'node:crypto';
import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';
import * as v from 'valibot';
import { describe, expect, it, onTestFinished } from 'vitest';
import { decryptJson } from '../src/database/encryption';
import { generatedTextReports } from '../src/database/schema';
import { runReadTransaction } from '../src/database/user-transaction';
import { createRunnerOptions } from '../src/jobs/runner-options';
import { enqueueJobs } from '../src/repositories/job-queue';
import { verifyMasterKey } from '../src/repositories/users';
import { FIXED_TEXTS } from './fake-text-model';
import { buildPendingEntry, buildSavedVerse } from './support/build-records';
import { createPopulatedUser } from './support/populate-account';
import { listTablesContaining } from './support/test-database';
import { setUpTestServer } from './support/test-server';

const server = await setUpTestServer();
const { createTestUser, database, dependencies, logs, serverUrl } = server;

const SENTINEL = 'sentinel';

describe('the database', () => {
  it('holds no text, note or reason in plaintext', async () => {
    await createPopulatedUser(server, SENTINEL);

    expect(await listTablesContaining(database.pool, SENTINEL)).toEqual([]);
  });

  it.each(['PHP 4:6-7', 'Philippians'])('holds no "%s" of an opened daily verse', async (text) => {
    const { api, syncEpoch } = await createTestUser({ aiConsent: 'granted' });
    const entry = buildEntry({ isModelEligible: true });
    const textKey = { localDate: entry.localDate, ref: parseRefKey('PHP 4:6-7'), kind: 'story' };
    await api.entries.create.mutate({ syncEpoch, entry });
    await api.dailyVerses.ensure.mutate(textKey);
    await api.generatedTexts.ensure.mutate(textKey);
    await server.runJobs();

    // The report leaves a waiting job.
    await api.generatedTexts.report.mutate(textKey);

    expect(await api.dailyVerses.ensure.mutate(textKey)).toMatchObject({ ref: textKey.ref });
    expect(await listTablesContaining(database.pool, text)).toEqual([]);
  });

  it("holds a report's passage under the user's key", async () => {
    const { id, textKey } = await createPopulatedUser(server);

    const content = await runReadTransaction(database, id, async ({ connection, dataKey }) => {
      const [report] = await connection.select().from(generatedTextReports);
      return decryptJson(dataKey, report.encryptedContent, v.unknown());
    });

    expect(content).toEqual({ ref: textKey.ref, text: FIXED_TEXTS.prayer });
  });

  it('holds no session token', async () => {
    const { token } = await createTestUser();

    expect(await listTablesContaining(database.pool, token)).toEqual([]);
  });

  it("holds rows that another user's key cannot decrypt", async () => {
    await createPopulatedUser(server);
    const { id, api } = await createTestUser();
    await database.pool.query('delete from recommendations');
    await database.pool.query('update entries set user_id = $1', [id]);

    await expect(api.entries.recent.query({ limit: 1 })).rejects.toThrow('INTERNAL_SERVER_ERROR');
  });

  it('is refused under another master key', async () => {
    await createTestUser();

    const result = verifyMasterKey({ ...database, masterKey: createSecretKey(randomBytes(32)) });

    await expect(result).rejects.toThrow('DATA_ENCRYPTION_KEY');
  });
});

describe('the logs', () => {
  it('hold no text of successful requests or jobs', async () => {
    await createPopulatedUser(server, SENTINEL);

    expect(JSON.stringify(logs)).not.toContain(SENTINEL);
  });

  it('hold no text that a model error quotes', async () => {
    const { api, syncEpoch } = await createTestUser({ aiConsent: 'granted' });
    await api.entries.create.mutate({ syncEpoch, entry: buildPendingEntry({ text: SENTINEL }) });
    server.textModel.recommendVerses.mockRejectedValue(new Error(`Invalid prompt: ${SENTINEL}`));

    await server.runJobs();

    expect(logs).toMatchObject([{ msg: 'Model call failed' }]);
    expect(JSON.stringify(logs)).not.toContain(SENTINEL);
  });
});

describe('a failed statement in a procedure', () => {
  async function saveVerseWithFailure() {
    await database.pool.query('alter table saved_verses add constraint always_fails check (false)');
    onTestFinished(() =>
      database.pool.query('alter table saved_verses drop constraint always_fails'),
    );
    const { api, syncEpoch } = await createTestUser();
    const record = buildSavedVerse({ ref: parseRefKey('PSA 23:1'), note: SENTINEL });
    return api.saved.toggle.mutate({ syncEpoch, record }).catch((error) => error);
  }

  it('is answered without details', async () => {
    const error = await saveVerseWithFailure();

    expect(error.shape).toEqual({
      code: -32603,
      message: 'INTERNAL_SERVER_ERROR',
      data: { code: 'INTERNAL_SERVER_ERROR', httpStatus: 500 },
    });
  });

  it('is logged with its SQLSTATE', async () => {
    await saveVerseWithFailure();

    expect(logs).toMatchObject([{ path: 'saved.toggle', error: { cause: { code: '23514' } } }]);
  });

  it('is logged without its parameters', async () => {
    await saveVerseWithFailure();

    expect(JSON.stringify(logs)).not.toMatch(/PSA 23|sentinel/);
  });
});

describe('a failed statement in a job', () => {
  async function runFailingJob() {
    const parameter = `first line\n    at ${SENTINEL}`;
    const run = () => database.connection.execute(sql`select ${parameter}::integer`);
    await enqueueJobs(database.connection, 'failingTask', [{ userId: 'user' }]);
    await runOnce(
      createRunnerOptions(dependencies, [{ name: 'failingTask', runner: 'batch', run }]),
    );
  }

  it('is stored as a failure of its task', async () => {
    await runFailingJob();

    expect(await server.listJobs()).toMatchObject([{ last_error: 'Task failingTask failed' }]);
  });

  it('is logged without its parameters', async () => {
    await runFailingJob();

    expect(logs).toHaveLength(1);
    expect(JSON.stringify(logs)).not.toContain(SENTINEL);
  });

  it('is stored without its parameters', async () => {
    await runFailingJob();

    expect(await listTablesContaining(database.pool, SENTINEL)).toEqual([]);
  });
});

const formatWrite = (fields) => JSON.stringify({ syncEpoch: randomUUID(), ...fields });
const formatEntryWrite = (fields) => formatWrite({ entry: buildPendingEntry(fields) });
const formatNoteWrite = (note) => formatWrite({ record: buildSavedVerse({ note }) });

it.each([
  [
    'a text above the limit',
    '/trpc/entries.create',
    formatEntryWrite({ text: SENTINEL.repeat(1000) }),
  ],
  ['text in place of a mood', '/trpc/entries.create', formatEntryWrite({ mood: SENTINEL })],
  ['text in place of a tag', '/trpc/entries.create', formatEntryWrite({ tags: [SENTINEL] })],
  ['text in place of a date', '/trpc/entries.create', formatEntryWrite({ localDate: SENTINEL })],
  ['a note of the wrong type', '/trpc/saved.toggle', formatNoteWrite([SENTINEL])],
  ['malformed JSON', '/trpc/entries.create', SENTINEL],
  ['a string instead of an object', '/trpc/users.updateSettings', `"${SENTINEL}"`],
  ['an invalid field', '/trpc/users.updateSettings', `{"theme":"${SENTINEL}"}`],
  ['a malformed query string', `/trpc/verses.getText?input=${SENTINEL}`, undefined],
  ['an unknown route', `/unknown?input=${SENTINEL}`, undefined],
  ['a malformed notification', '/apple/notifications', SENTINEL],
])('echoes nothing of %s in the response or the logs', async (_description, path, body) => {
  const { token } = await createTestUser();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };

  const response = await fetch(serverUrl + path, { method: body ? 'POST' : 'GET', headers, body });

  expect(response.status).toBeOneOf([400, 404]);
  expect((await response.text()) + JSON.stringify(logs)).not.toContain(SENTINEL);
});

it('echoes nothing of a note above the limit in the response or the logs', async () => {
  const { api, syncEpoch } = await createTestUser();
  const record = buildSavedVerse({ note: SENTINEL.repeat(1000) });

  const error = await api.saved.toggle.mutate({ syncEpoch, record }).catch((error) => error);

  expect(error.data.code).toBe('BAD_REQUEST');
  expect(JSON.stringify([error.shape, logs])).not.toContain(SENTINEL);
});
