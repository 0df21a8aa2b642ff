import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { describe, expect, it, onTestFinished } from 'vitest';
import { runWriteTransaction } from '../src/database/user-transaction';
import { FIXED_REF_KEYS } from './fake-text-model';
import { startLocalHttpServer } from './local-http-server';
import { buildPassagesResponse } from './model-responses';
import { createApiClient } from './support/api-client';
import { buildEnvironment } from './support/build-environment';
import { buildPendingEntry } from './support/build-records';
import { setUpTestServer } from './support/test-server';

// Users sign in through the in-process server, so the production entry never contacts Apple.
const { clock, createTestUser, database, databaseUrl, encryptionKey } = await setUpTestServer();

const POLL_OPTIONS = { timeout: 60_000, interval: 200 };
const PROCESS_CONNECTIONS = `pg_stat_activity
  where datname = current_database() and application_name = 'server_process'`;

const buildNodeArguments = (fileName) => ['--import=tsx', path.join(__dirname, '../src', fileName)];
const startAnsweringModel = () => startLocalHttpServer([buildPassagesResponse(FIXED_REF_KEYS)]);

function createConsentingUser() {
  clock.setTime(new Date().toISOString());
  return createTestUser({ aiConsent: 'granted' });
}

async function startServerProcess(user, model) {
  const env = buildEnvironment({
    HOST: '127.0.0.1',
    PORT: '0',
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '5',
    DATA_ENCRYPTION_KEY: encryptionKey.toString('base64'),
    MODEL_BASE_URL: model.baseUrl,
    PGAPPNAME: 'server_process',
  });
  const child = spawn(process.execPath, buildNodeArguments('main.ts'), {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const stopProcess = (signal) => {
    child.kill(signal);
    return exitCode;
  };
  onTestFinished(() => stopProcess('SIGKILL'));

  const logLines = [];
  createInterface(child.stdout).on('line', (line) => logLines.push(line));
  const waitForLog = (text) => expect.poll(() => logLines.join(), POLL_OPTIONS).toContain(text);
  await waitForLog('Server listening');
  const [serverUrl] = logLines.join().match(/http:[\d/.:]+/);
  return { serverUrl, api: createApiClient(serverUrl, user.token), stopProcess, waitForLog };
}

function pollRecState({ api }, { id }) {
  return expect.poll(async () => (await api.entries.get.query({ id })).recState, POLL_OPTIONS);
}

describe('the production entry', { timeout: 120_000 }, () => {
  it('finishes a job after SIGKILL interrupted its model call', async () => {
    const user = await createConsentingUser();
    const entry = buildPendingEntry();
    const unresponsiveModel = await startLocalHttpServer([]);
    const { api, stopProcess } = await startServerProcess(user, unresponsiveModel);
    await Promise.all([
      unresponsiveModel.waitForRequest(),
      api.entries.create.mutate({ syncEpoch: user.syncEpoch, entry }),
    ]);
    await stopProcess('SIGKILL');

    await startServerProcess(user, await startAnsweringModel());

    await pollRecState(user, entry).toBe('ready');
  });

  it('runs jobs after losing its database connections', async () => {
    const user = await createConsentingUser();
    const { serverUrl } = await startServerProcess(user, await startAnsweringModel());
    await fetch(`${serverUrl}/health`);
    await database.pool.query(`select pg_terminate_backend(pid, 5000) from ${PROCESS_CONNECTIONS}`);
    const entry = buildPendingEntry();

    await user.api.entries.create.mutate({ syncEpoch: user.syncEpoch, entry });

    await pollRecState(user, entry).toBe('ready');
  });

  // The timeout is below the 72 s for which an open keep-alive connection would delay the exit.
  it('answers a request in progress before it exits on SIGTERM', { timeout: 60_000 }, async () => {
    const user = await createConsentingUser();
    const entry = buildEntry();
    const { api, stopProcess, waitForLog } = await startServerProcess(
      user,
      await startAnsweringModel(),
    );
    const listBlockedQueries = () =>
      database.pool.query(`select from ${PROCESS_CONNECTIONS} and wait_event_type = 'Lock'`);

    // The request waits for the user's row lock until this transaction ends.
    const results = await runWriteTransaction(database, user.id, async () => {
      const response = api.entries.create.mutate({ syncEpoch: user.syncEpoch, entry });
      await expect.poll(listBlockedQueries, POLL_OPTIONS).toMatchObject({ rowCount: 1 });
      const exitCode = stopProcess('SIGTERM');
      await waitForLog('Draining');
      return [response, exitCode];
    });

    expect(await Promise.all(results)).toEqual([{ records: [entry] }, 0]);
  });
});

it('reset-sync-epoch replaces the epoch', async () => {
  const { api, syncEpoch } = await createTestUser();

  await promisify(execFile)(process.execPath, buildNodeArguments('reset-sync-epoch.ts'), {
    env: { DATABASE_URL: databaseUrl },
  });

  expect(await api.sync.getEpoch.query()).not.toEqual({ syncEpoch });
});
