import { randomBytes, randomUUID } from 'node:crypto';
import type { Settings } from '@faith-journal/domain/users/user';
import { runOnce } from 'graphile-worker';
import { afterAll, beforeEach, vi } from 'vitest';
import { generateSigningKeys, startMockAppleServer } from '../../dev/mock-apple-server';
import { createAppleIdentityProvider } from '../../src/adapters/apple-identity-provider';
import { createLogger } from '../../src/create-logger';
import { createServer, type ServerOptions } from '../../src/create-server';
import { createDatabase } from '../../src/database/database';
import { JOB_SCHEMAS } from '../../src/database/job-schemas';
import { createRunnerOptions } from '../../src/jobs/runner-options';
import { TASKS } from '../../src/jobs/tasks';
import { createFakeTextModel } from '../fake-text-model';
import { createFakeVerseSource } from '../fake-verse-source';
import { createApiClient } from './api-client';
import { createTestClock } from './test-clock';
import { ensureTestDatabase } from './test-database';

// Every test user signs in from the same address.
const DEFAULT_OPTIONS = { rateLimits: { signInsPerMinute: 10_000 } };
// Generating an RSA key is slow, so the files of one worker share it.
const APPLE_SIGNING_KEYS = generateSigningKeys();

export type TestServer = Awaited<ReturnType<typeof setUpTestServer>>;

/**
 * Starts the real server on this worker's database. Await it once, at the top of a test file. Each test
 * starts with no users, jobs or logs, and with the clock and the fakes reset. Jobs run only in
 * runJobs.
 */
export async function setUpTestServer(options: ServerOptions = DEFAULT_OPTIONS) {
  const clock = createTestClock();
  const logs: Record<string, unknown>[] = [];
  const logger = createLogger({ write: (line) => logs.push(JSON.parse(line)) });
  const apple = await startMockAppleServer(clock, APPLE_SIGNING_KEYS);
  const databaseUrl = await ensureTestDatabase();
  const encryptionKey = randomBytes(32);
  const database = createDatabase({ url: databaseUrl, poolSize: 5, encryptionKey, logger });
  const dependencies = {
    database,
    clock,
    logger,
    identityProvider: createAppleIdentityProvider(apple.adapterOptions),
    textModel: createFakeTextModel(),
    verseSources: { ESV: createFakeVerseSource(), NIV: createFakeVerseSource() },
  };
  const server = await createServer(dependencies, options);
  const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  const anonymousApi = createApiClient(serverUrl);

  async function clearDatabase() {
    await database.pool.query(`
      delete from users; delete from sessions; delete from sign_in_tokens; delete from verse_texts;
      delete from pending_revocations; delete from runner_heartbeats;
      delete from graphile_worker._private_jobs; delete from graphile_worker_batch._private_jobs`);
  }

  await clearDatabase();
  beforeEach(() => {
    vi.resetAllMocks();
    clock.setTime();
    logs.length = 0;
    return clearDatabase();
  });

  afterAll(async () => {
    await Promise.all([server.close(), apple.close()]);
    await database.pool.end();
  });

  /** Returns a valid input for auth.signInWithApple. claims override the identity token's. */
  async function buildSignInRequest(claims = {}) {
    const { nonce } = await anonymousApi.auth.createNonce.mutate();
    const tokenClaims = { sub: randomUUID(), nonce, ...claims };
    return {
      identityToken: await apple.signToken(tokenClaims),
      authorizationCode: apple.createAuthorizationCode(tokenClaims),
      nonce,
      timezone: 'America/Chicago',
    };
  }

  /** Signs in over HTTP. Pass the id of an existing user to get a second device of theirs. */
  async function createTestUser({
    id = randomUUID(),
    ...settings
  }: Partial<Settings> & { id?: string } = {}) {
    const request = await buildSignInRequest({ sub: id });
    const { token } = await anonymousApi.auth.signInWithApple.mutate(request);
    const api = createApiClient(serverUrl, token);
    await api.users.updateSettings.mutate(settings);
    const { syncEpoch } = await api.sync.getEpoch.query();
    const pullChanges = (cursor = 0, limit?: number) =>
      api.sync.pullChanges.query({ syncEpoch, cursor, limit });
    return { id, token, api, syncEpoch, pullChanges };
  }

  /** Runs every job that is due, including those that the jobs enqueue. */
  function runJobs() {
    return runOnce(createRunnerOptions(dependencies, TASKS));
  }

  function runBatchJobs() {
    return runOnce({ ...createRunnerOptions(dependencies, TASKS), schema: JOB_SCHEMAS.batch });
  }

  async function listJobs(schema = JOB_SCHEMAS.interactive) {
    const { rows } = await database.pool.query(`select * from ${schema}.jobs order by id`);
    return rows;
  }

  return {
    ...dependencies,
    dependencies,
    logs,
    apple,
    httpServer: server,
    serverUrl,
    databaseUrl,
    encryptionKey,
    anonymousApi,
    buildSignInRequest,
    clearDatabase,
    createTestUser,
    runJobs,
    runBatchJobs,
    listJobs,
    listBatchJobs: () => listJobs(JOB_SCHEMAS.batch),
  };
}
