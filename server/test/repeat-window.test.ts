import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { matchPassages } from '@faith-journal/domain/passages/match-passages';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { describe, expect, it } from 'vitest';
import { FIXED_REF_KEYS } from './fake-text-model';
import { buildPendingEntry } from './support/build-records';
import { setUpTestServer } from './support/test-server';

const { createTestUser, runJobs } = await setUpTestServer();

const TODAY = '2027-01-09';
const [FIRST_MODEL_REF, SECOND_MODEL_REF] = FIXED_REF_KEYS.map(parseRefKey);

/** Checks in on localDate, so that the model chooses its daily verse. */
async function buildDailyRef({ api, syncEpoch }, localDate) {
  const entry = buildEntry({ localDate, isModelEligible: true });
  await api.entries.create.mutate({ syncEpoch, entry });
  await api.dailyVerses.ensure.mutate({ localDate });
  await runJobs();
  return (await api.dailyVerses.ensure.mutate({ localDate })).ref;
}

describe.each([
  ['avoids', 14, '2026-12-26', SECOND_MODEL_REF],
  ['repeats', 15, '2026-12-25', FIRST_MODEL_REF],
])('the daily verse %s, after %i days,', (_outcome, _dayCount, localDate, expectedRef) => {
  it('an earlier daily verse', async () => {
    const user = await createTestUser({ aiConsent: 'granted' });
    await buildDailyRef(user, localDate);

    expect(await buildDailyRef(user, TODAY)).toEqual(expectedRef);
  });

  it('a recommended passage', async () => {
    const user = await createTestUser({ aiConsent: 'granted' });
    const recommendations = [{ ref: FIRST_MODEL_REF, reason: 'Peace' }];
    const entry = buildEntry({ localDate, recommendations });
    await user.api.entries.create.mutate({ syncEpoch: user.syncEpoch, entry });

    expect(await buildDailyRef(user, TODAY)).toEqual(expectedRef);
  });
});

it('recommends no passage of 14 days ago when the matcher answers alone', async () => {
  const { api, syncEpoch } = await createTestUser({ aiConsent: 'declined' });
  const entry = buildPendingEntry();
  const [bestMatch] = matchPassages(entry, []);
  const earlierEntry = buildEntry({ localDate: '2026-12-26', recommendations: [bestMatch] });
  await api.entries.createMany.mutate({ syncEpoch, records: [earlierEntry, entry] });

  await runJobs();

  const { recommendations } = await api.entries.get.query({ id: entry.id });
  expect(recommendations).toHaveLength(3);
  expect(recommendations).not.toContainEqual(bestMatch);
});

it('avoids the passage of an entry that was written today for last month', async () => {
  const user = await createTestUser({ aiConsent: 'granted' });
  const entry = buildEntry({
    localDate: '2026-12-01',
    createdAt: `${TODAY}T14:00:00.000Z`,
    recommendations: [{ ref: FIRST_MODEL_REF, reason: 'Peace' }],
  });
  await user.api.entries.create.mutate({ syncEpoch: user.syncEpoch, entry });

  expect(await buildDailyRef(user, TODAY)).toEqual(SECOND_MODEL_REF);
});
