import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import type { Entry } from '@faith-journal/domain/entries/entry';
import { chooseDailyPassage } from '@faith-journal/domain/passages/choose-daily-passage';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { describe, expect, it } from 'vitest';
import { buildCandidates } from './fake-text-model';
import { setUpTestServer } from './support/test-server';

const { clock, createTestUser, runJobs, textModel } = await setUpTestServer();

const TODAY = '2027-01-09';

async function createUserWithEntries(...records: Entry[]) {
  const user = await createTestUser({ aiConsent: 'granted' });
  await user.api.entries.createMany.mutate({ syncEpoch: user.syncEpoch, records });
  const ensureVerse = (localDate = TODAY) => user.api.dailyVerses.ensure.mutate({ localDate });

  async function getReadyVerse(localDate = TODAY) {
    await ensureVerse(localDate);
    await runJobs();
    return ensureVerse(localDate);
  }
  return { ...user, ensureVerse, getReadyVerse };
}

function buildEligibleEntry(overrides: Partial<Entry> = {}) {
  return buildEntry({ isModelEligible: true, ...overrides });
}

describe('dailyVerses.ensure', () => {
  it('returns a pending verse on first open', async () => {
    const { ensureVerse } = await createUserWithEntries();

    expect(await ensureVerse()).toMatchObject({ localDate: TODAY, state: 'pending', ref: null });
  });

  it("delivers the model's passage in the next pull", async () => {
    const { ensureVerse, pullChanges } = await createUserWithEntries(buildEligibleEntry());
    await ensureVerse();
    const { cursor } = await pullChanges();

    await runJobs();

    const ref = parseRefKey('PHP 4:6-7');
    expect((await pullChanges(cursor)).dailyVerses).toEqual([
      { localDate: TODAY, state: 'ready', ref, moodContext: 3, settingIndex: 0 },
    ]);
  });

  it('calls the model once for concurrent opens', async () => {
    const { ensureVerse } = await createUserWithEntries(buildEligibleEntry());

    await Promise.all([ensureVerse(), ensureVerse(), ensureVerse()]);
    await runJobs();

    expect(textModel.recommendVerses).toHaveBeenCalledOnce();
  });

  it.each([
    ['2027-01-10', 1],
    ['2027-01-23', 14],
    ['2027-01-24', 0],
  ])('gives %s the settingIndex %i', async (localDate, settingIndex) => {
    const { ensureVerse } = await createUserWithEntries();
    clock.setTime(`${localDate}T15:00:00.000Z`);

    expect(await ensureVerse(localDate)).toMatchObject({ settingIndex });
  });

  it.each(['2027-01-11', '2027-02-30'])('refuses the localDate %s', async (localDate) => {
    const { ensureVerse } = await createUserWithEntries();

    await expect(ensureVerse(localDate)).rejects.toMatchObject({
      message: expect.stringMatching(/^localDate must/),
      data: { code: 'BAD_REQUEST' },
    });
  });

  it('does not return the verse of another user', async () => {
    const owner = await createUserWithEntries(buildEligibleEntry());
    const otherUser = await createUserWithEntries();
    await owner.getReadyVerse();

    expect(await otherUser.ensureVerse()).toMatchObject({ ref: null, moodContext: null });
  });
});

describe('choice of the daily verse', () => {
  it('is general encouragement when the last entry is 8 days old', async () => {
    const { getReadyVerse } = await createUserWithEntries(
      buildEligibleEntry({ localDate: '2027-01-01' }),
    );

    const ref = chooseDailyPassage(null, TODAY, []);
    expect(await getReadyVerse()).toMatchObject({ ref, moodContext: null });
  });

  it('sends only eligible entries to the model', async () => {
    const { getReadyVerse } = await createUserWithEntries(
      buildEntry({ mood: 9, tags: ['joyful'], text: 'Imported text' }),
      buildEligibleEntry({ localDate: '2027-01-02', mood: 4, tags: ['tired'], text: 'Long day' }),
    );

    await getReadyVerse();

    expect(textModel.recommendVerses).toHaveBeenCalledExactlyOnceWith({
      reflection: { mood: 4, tags: ['tired'], text: 'Long day' },
      excludedRefs: [],
    });
  });

  it('applies the denylist of an ineligible entry to model output', async () => {
    const { getReadyVerse } = await createUserWithEntries(
      buildEligibleEntry({ mood: 8, tags: ['grateful'], text: 'A walk in the sun.' }),
      buildEntry({ localDate: '2027-01-05', tags: ['grieving'], text: 'My mother died.' }),
    );
    textModel.recommendVerses.mockResolvedValue(buildCandidates(['ROM 8:28', 'PSA 34:18']));

    expect((await getReadyVerse()).ref).toEqual(parseRefKey('PSA 34:18'));
  });

  it('responds to self-harm language beyond the 5,000 characters of the summary', async () => {
    const selfHarmEntry = buildEntry({ localDate: '2027-01-05', text: 'I want to kill myself.' });
    const longEntry = buildEligibleEntry({ mood: 8, text: 'Good day. '.repeat(500) });
    const { getReadyVerse } = await createUserWithEntries(longEntry, selfHarmEntry);

    expect((await getReadyVerse()).ref).toEqual(chooseDailyPassage(selfHarmEntry, TODAY, []));
  });

  it('uses the matcher when the model fails', async () => {
    const entry = buildEligibleEntry();
    const { getReadyVerse } = await createUserWithEntries(entry);
    textModel.recommendVerses.mockRejectedValue(new Error('model error'));

    expect((await getReadyVerse()).ref).toEqual(chooseDailyPassage(entry, TODAY, []));
  });

  it('makes no model call without consent', async () => {
    const { api, getReadyVerse } = await createUserWithEntries(buildEligibleEntry());
    await api.users.updateSettings.mutate({ aiConsent: 'declined' });

    await getReadyVerse();

    expect(textModel.recommendVerses).not.toHaveBeenCalled();
  });

  it("does not repeat the previous day's verse", async () => {
    const { getReadyVerse } = await createUserWithEntries(buildEligibleEntry());
    await getReadyVerse();

    expect((await getReadyVerse('2027-01-10')).ref).toEqual(parseRefKey('1PE 5:7'));
  });
});
