import { DAY_MS } from '@faith-journal/domain/calendar/local-date';
import { matchPassages } from '@faith-journal/domain/passages/match-passages';
import { describe, expect, it } from 'vitest';
import { buildPendingEntry } from './support/build-records';
import { setUpTestServer } from './support/test-server';

const { clock, createTestUser, database, runJobs, textModel } = await setUpTestServer();

async function createUserWithCallCount(callCount: number, records = [buildPendingEntry()]) {
  const user = await createTestUser({ aiConsent: 'granted' });
  await user.api.entries.createMany.mutate({ syncEpoch: user.syncEpoch, records });
  await database.pool.query(
    `insert into model_call_counts (user_id, utc_date, call_count) values ($1, '2027-01-09', $2)`,
    [user.id, callCount],
  );
  return user;
}

describe('daily limit of model calls', () => {
  it('allows exactly one call after 99', async () => {
    await createUserWithCallCount(99, [buildPendingEntry(), buildPendingEntry()]);

    await runJobs();

    expect(textModel.recommendVerses).toHaveBeenCalledOnce();
  });

  it("stores the matcher's passages after 100 calls", async () => {
    const entry = buildPendingEntry();
    const { api } = await createUserWithCallCount(100, [entry]);

    await runJobs();

    expect(await api.entries.get.query({ id: entry.id })).toMatchObject({
      recState: 'ready',
      recommendations: matchPassages(entry, []),
    });
  });

  it('resets on the next UTC date', async () => {
    await createUserWithCallCount(100);
    clock.advanceTime(DAY_MS);

    await runJobs();

    expect(textModel.recommendVerses).toHaveBeenCalledOnce();
  });

  it('does not count the calls of another user', async () => {
    await createUserWithCallCount(100, []);
    await createUserWithCallCount(0);

    await runJobs();

    expect(textModel.recommendVerses).toHaveBeenCalledOnce();
  });
});
