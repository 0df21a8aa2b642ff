import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { expect, onTestFinished } from 'vitest';
import { FIXED_REF_KEYS } from '../../server/test/fake-text-model';
import { startLocalHttpServer } from '../../server/test/local-http-server';
import { buildPassagesResponse } from '../../server/test/model-responses';
import { createApiClient } from '../../server/test/support/api-client';
import { buildEnvironment } from '../../server/test/support/build-environment';
import type { TestServer } from '../../server/test/support/test-server';

const BUNDLE_DIRECTORY = path.join(__dirname, '../../server/dist');

export const POLL_OPTIONS = { timeout: 60_000, interval: 100 };
export const MODEL_RESPONSE = buildPassagesResponse(FIXED_REF_KEYS);
export const PROCESS_CONNECTIONS = `pg_stat_activity
  where datname = current_database() and application_name = 'server_process'`;

/** Signs in through the in-process server at the real time, so the bundle never contacts Apple. */
export function createConsentingUser({ clock, createTestUser }: TestServer) {
  clock.setTime(new Date().toISOString());
  return createTestUser({ aiConsent: 'granted' });
}

/** Starts the built server on the database of testServer, with a local server as its model. */
export async function startServerProcess(testServer: TestServer, modelResponses = []) {
  const model = await startLocalHttpServer(modelResponses);
  const env = buildEnvironment({
    HOST: '127.0.0.1',
    PORT: '0',
    DATABASE_URL: testServer.databaseUrl,
    DATABASE_POOL_SIZE: '5',
    DATA_ENCRYPTION_KEY: testServer.encryptionKey.toString('base64'),
    MODEL_BASE_URL: model.baseUrl,
    PGAPPNAME: 'server_process',
  });
  const child = spawn(process.execPath, [path.join(BUNDLE_DIRECTORY, 'main.js')], {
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
  const createClient = ({ token }) => createApiClient(serverUrl, token);
  return { serverUrl, model, createClient, stopProcess, waitForLog };
}

export function runResetSyncEpoch({ databaseUrl }: TestServer) {
  const scriptPath = path.join(BUNDLE_DIRECTORY, 'reset-sync-epoch.js');
  return promisify(execFile)(process.execPath, [scriptPath], {
    env: { DATABASE_URL: databaseUrl },
  });
}

export async function getRecState({ api }, { id }) {
  return (await api.entries.get.query({ id })).recState;
}
