import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { describe, expect, it } from 'vitest';
import { buildPendingEntry } from '../server/test/support/build-records';
import { setUpTestServer } from '../server/test/support/test-server';
import {
  createConsentingUser,
  getRecState,
  MODEL_RESPONSE,
  startServerProcess,
} from './support/server-process';

const WRITER_COUNT = 8;
const WRITE_COUNT_BEFORE_KILL = 50;

const server = await setUpTestServer();

describe('the built server, killed with SIGKILL', () => {
  it('loses no write that it confirmed', async () => {
    const user = await createConsentingUser(server);
    const { createClient, stopProcess } = await startServerProcess(server);
    const confirmedEntries = [];
    async function writeUntilFailure() {
      for (;;) {
        const entry = buildEntry();
        await createClient(user).entries.create.mutate({ syncEpoch: user.syncEpoch, entry });
        confirmedEntries.push(entry);
        if (confirmedEntries.length === WRITE_COUNT_BEFORE_KILL) await stopProcess('SIGKILL');
      }
    }

    await Promise.allSettled(Array.from({ length: WRITER_COUNT }, writeUntilFailure));

    expect(confirmedEntries.length).toBeGreaterThanOrEqual(WRITE_COUNT_BEFORE_KILL);
    expect((await user.pullChanges()).entries).toEqual(expect.arrayContaining(confirmedEntries));
  });

  // This test idles for about 20 s. Its own file lets the other tests run meanwhile.
  it('finishes an interrupted model call within a minute of restarting', async () => {
    const user = await createConsentingUser(server);
    const entry = buildPendingEntry();
    const { createClient, model, stopProcess } = await startServerProcess(server);
    await Promise.all([
      model.waitForRequest(),
      createClient(user).entries.create.mutate({ syncEpoch: user.syncEpoch, entry }),
    ]);
    await stopProcess('SIGKILL');

    await startServerProcess(server, [MODEL_RESPONSE]);

    await expect
      .poll(() => getRecState(user, entry), { timeout: 60_000, interval: 500 })
      .toBe('ready');
  });
});
