import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { describe, expect, it } from 'vitest';
import { enqueueDailyVersesTask } from '../src/jobs/daily-verse-tasks';
import { TASKS } from '../src/jobs/tasks';
import { buildCandidates } from './fake-text-model';
import { setUpTestServer } from './support/test-server';

const {
  clock,
  createTestUser,
  database,
  dependencies,
  listBatchJobs,
  runBatchJobs,
  runJobs,
  textModel,
} = await setUpTestServer();

const FIVE_AM_IN_CHICAGO = '2027-01-10T11:00:00.000Z';

function enqueueBatch(timestamp: string) {
  clock.setTime(timestamp);
  return enqueueDailyVersesTask.run(dependencies, {});
}

async function runBatch(timestamp: string) {
  await enqueueBatch(timestamp);
  await runBatchJobs();
}

describe('05:00 daily verse job', () => {
  describe.each([
    ['standard time', 'America/Chicago', '2027-01-10T10:45Z', '2027-01-10T11:00Z', '2027-01-10'],
    ['the start of DST', 'America/Chicago', '2027-03-14T09:45Z', '2027-03-14T10:00Z', '2027-03-14'],
    ['the end of DST', 'America/Chicago', '2027-11-07T10:45Z', '2027-11-07T11:00Z', '2027-11-07'],
    ['UTC+05:45', 'Asia/Kathmandu', '2027-01-09T23:00Z', '2027-01-09T23:15Z', '2027-01-10'],
  ])('at %s', (_description, timezone, earlyTime, dueTime, localDate) => {
    it('builds no verse at 04:45', async () => {
      clock.setTime(earlyTime);
      const { pullChanges } = await createTestUser({ timezone });

      await runBatch(earlyTime);

      expect((await pullChanges()).dailyVerses).toEqual([]);
    });

    it('builds the verse at 05:00', async () => {
      clock.setTime(earlyTime);
      const { pullChanges } = await createTestUser({ timezone });

      await runBatch(dueTime);

      expect((await pullChanges()).dailyVerses).toMatchObject([{ localDate, state: 'ready' }]);
    });
  });

  it('skips a user who has been inactive for over 14 days', async () => {
    await createTestUser();

    await enqueueBatch('2027-01-24T11:00:00.000Z');

    expect(await listBatchJobs()).toEqual([]);
  });

  it('keeps the verse when travel repeats 05:00 on one date', async () => {
    const { api, pullChanges } = await createTestUser({ timezone: 'Asia/Tokyo' });
    await runBatch('2027-01-09T20:00:00.000Z');
    const [verse] = (await pullChanges()).dailyVerses;
    await api.users.updateSettings.mutate({ timezone: 'America/Chicago' });

    await runBatch(FIVE_AM_IN_CHICAGO);

    expect((await pullChanges()).dailyVerses).toEqual([verse]);
  });

  it('keeps the verse of a first open that finishes during its model call', async () => {
    const { api, syncEpoch, pullChanges } = await createTestUser({ aiConsent: 'granted' });
    await api.entries.create.mutate({ syncEpoch, entry: buildEntry({ isModelEligible: true }) });
    textModel.recommendVerses.mockImplementationOnce(async () => {
      await api.dailyVerses.ensure.mutate({ localDate: '2027-01-10' });
      await runJobs();
      return buildCandidates(['PSA 46:1']);
    });

    await runBatch(FIVE_AM_IN_CHICAGO);

    expect((await pullChanges()).dailyVerses).toMatchObject([{ ref: parseRefKey('PHP 4:6-7') }]);
  });

  it('enqueues for the batch runner, which runs no recommendations', async () => {
    await createTestUser();

    await enqueueBatch(FIVE_AM_IN_CHICAGO);

    const [job] = await listBatchJobs();
    expect(TASKS.find((task) => task.name === job.task_identifier)?.runner).toBe('batch');
  });

  it('has no job left for a deleted account', async () => {
    const { api } = await createTestUser();
    await enqueueBatch(FIVE_AM_IN_CHICAGO);

    await api.users.deleteAccount.mutate();

    expect(await listBatchJobs()).toEqual([]);
  });

  it('enqueues every user of a zone that exceeds one page', async () => {
    await createTestUser();
    await database.pool.query(`
      insert into users
      select copy.* from users, generate_series(1, 5000) as index,
        json_populate_record(users, json_build_object('id', index::text)) as copy`);

    await enqueueBatch(FIVE_AM_IN_CHICAGO);

    expect(await listBatchJobs()).toHaveLength(5001);
  });
});
