import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { describe, expect, it } from 'vitest';
import { buildEdit, buildPendingEntry } from './support/build-records';
import { setUpTestServer } from './support/test-server';

const { createTestUser, listJobs, runJobs } = await setUpTestServer();

async function createEntry(entry) {
  const user = await createTestUser({ aiConsent: 'granted' });
  await user.api.entries.create.mutate({ syncEpoch: user.syncEpoch, entry });
  return { ...user, entry };
}

describe('writing an entry', () => {
  it('enqueues the recommendation job of an eligible pending entry', async () => {
    await createEntry(buildPendingEntry());

    expect(await listJobs()).toMatchObject([{ task_identifier: 'recommendVerses' }]);
  });

  it.each([{ isModelEligible: false }, { recState: 'ready' }, { recState: 'failed' }])(
    'enqueues no job with %o',
    async (fields) => {
      await createEntry(buildPendingEntry(fields));

      expect(await listJobs()).toEqual([]);
    },
  );

  it('replaces the waiting job on an edit', async () => {
    const { api, syncEpoch, entry } = await createEntry(buildPendingEntry());

    await api.entries.update.mutate({ syncEpoch, entry: buildEdit(entry, { text: 'Edited' }) });

    expect(await listJobs()).toHaveLength(1);
  });

  it('enqueues no job on a repeated request', async () => {
    const { api, syncEpoch, entry } = await createEntry(buildPendingEntry());
    await runJobs();

    await api.entries.create.mutate({ syncEpoch, entry });

    expect(await listJobs()).toEqual([]);
  });

  it('keeps the verses that the job stored before a date change arrived', async () => {
    const { api, syncEpoch, entry } = await createEntry(buildPendingEntry());
    await runJobs();

    await api.entries.update.mutate({
      syncEpoch,
      entry: buildEdit(entry, { localDate: '2027-01-08' }),
    });

    expect((await api.entries.get.query({ id: entry.id })).recommendations).toHaveLength(3);
  });
});

describe('entries.retryRecommendations', () => {
  it('makes a failed entry pending', async () => {
    const { api, entry } = await createEntry(buildPendingEntry({ recState: 'failed' }));

    const result = await api.entries.retryRecommendations.mutate({ id: entry.id });

    expect(result).toEqual({ ...entry, recState: 'pending' });
  });

  it('returns a ready entry unchanged', async () => {
    const { api, entry } = await createEntry(buildEntry({ isModelEligible: true }));

    expect(await api.entries.retryRecommendations.mutate({ id: entry.id })).toEqual(entry);
  });
});
