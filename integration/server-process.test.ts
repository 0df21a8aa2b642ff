import { EventEmitter, once } from 'node:events';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { describe, expect, it } from 'vitest';
import { runWriteTransaction } from '../server/src/database/user-transaction';
import { enqueueDailyVersesTask } from '../server/src/jobs/daily-verse-tasks';
import { buildPendingEntry } from '../server/test/support/build-records';
import { setUpTestServer } from '../server/test/support/test-server';
import {
  createConsentingUser,
  getRecState,
  MODEL_RESPONSE,
  POLL_OPTIONS,
  PROCESS_CONNECTIONS,
  startServerProcess,
} from './support/server-process';

const server = await setUpTestServer();
const { clock, createTestUser, database, dependencies } = server;

it('recommends verses for a new entry after losing its database connections', async () => {
  const user = await createConsentingUser(server);
  const { createClient, serverUrl } = await startServerProcess(server, [MODEL_RESPONSE]);
  await fetch(`${serverUrl}/health`);
  await database.pool.query(`select pg_terminate_backend(pid, 5000) from ${PROCESS_CONNECTIONS}`);
  const entry = buildPendingEntry();

  await createClient(user).entries.create.mutate({ syncEpoch: user.syncEpoch, entry });

  await expect.poll(() => getRecState(user, entry), POLL_OPTIONS).toBe('ready');
});

// The timeout is below the 72 s for which an open keep-alive connection would delay the exit.
describe('on SIGTERM', { timeout: 60_000 }, () => {
  it('answers a request in progress before it exits', async () => {
    const user = await createConsentingUser(server);
    const entry = buildEntry();
    const { createClient, stopProcess, waitForLog } = await startServerProcess(server);
    const api = createClient(user);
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

  it('stores the result of a model call in progress before it exits', async () => {
    const user = await createConsentingUser(server);
    const entry = buildPendingEntry();
    const events = new EventEmitter();
    const { createClient, model, stopProcess, waitForLog } = await startServerProcess(server, [
      once(events, 'respond').then(() => MODEL_RESPONSE),
    ]);
    await createClient(user).entries.create.mutate({ syncEpoch: user.syncEpoch, entry });
    await expect.poll(() => model.requests, POLL_OPTIONS).toHaveLength(1);

    const exitCode = stopProcess('SIGTERM');
    await waitForLog('Draining');
    events.emit('respond');

    expect(await exitCode).toBe(0);
    expect(await getRecState(user, entry)).toBe('ready');
  });
});

it('builds each daily verse once when two instances share a database', async () => {
  const userCount = 24;
  const modelResponses = Array(2 * userCount).fill(MODEL_RESPONSE);
  // These users are inactive at the real time, so the instances' own schedule skips them.
  clock.setTime('2020-01-09T11:00:00.000Z');
  for (let userIndex = 0; userIndex < userCount; userIndex += 1) {
    const { api, syncEpoch } = await createTestUser({ aiConsent: 'granted' });
    const entry = buildEntry({ localDate: '2020-01-08', isModelEligible: true });
    await api.entries.create.mutate({ syncEpoch, entry });
  }
  const [first, second] = await Promise.all([
    startServerProcess(server, modelResponses),
    startServerProcess(server, modelResponses),
  ]);
  const listReadyVerses = () =>
    database.pool.query(`select from daily_verses where state = 'ready'`);

  await enqueueDailyVersesTask.run(dependencies, {});

  await expect.poll(listReadyVerses, POLL_OPTIONS).toMatchObject({ rowCount: userCount });
  await Promise.all([first.stopProcess('SIGTERM'), second.stopProcess('SIGTERM')]);
  expect([...first.model.requests, ...second.model.requests]).toHaveLength(userCount);
});
