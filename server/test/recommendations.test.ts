import { formatRefKey } from '@faith-journal/domain/bible/verse-ref';
import type { Entry } from '@faith-journal/domain/entries/entry';
import { matchPassages } from '@faith-journal/domain/passages/match-passages';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { describe, expect, it } from 'vitest';
import { buildCandidates, FIXED_REF_KEYS } from './fake-text-model';
import {
  buildEdit,
  buildEntryTombstone,
  buildPendingEntry,
  RECOMMENDATIONS,
} from './support/build-records';
import { setUpTestServer } from './support/test-server';

const { createTestUser, listJobs, runJobs, textModel } = await setUpTestServer();
const { recommendVerses } = textModel;

async function createUserWithPendingEntry(overrides: Partial<Entry> = {}) {
  const user = await createTestUser({ aiConsent: 'granted' });
  const saveEntry = (entry: Entry) =>
    user.api.entries.update.mutate({ syncEpoch: user.syncEpoch, entry });
  const entry = buildPendingEntry(overrides);
  await saveEntry(entry);
  const getEntry = () => user.api.entries.get.query({ id: entry.id });
  const listRefKeys = async () =>
    (await getEntry()).recommendations.map(({ ref }) => formatRefKey(ref));
  const withdrawConsent = () => user.api.users.updateSettings.mutate({ aiConsent: 'declined' });
  return { ...user, entry, saveEntry, getEntry, listRefKeys, withdrawConsent };
}

function buildMatcherResult(entry: Entry) {
  return { recState: 'ready', recommendations: matchPassages(entry, []) };
}

describe('recommendation job', () => {
  it("stores the model's three passages", async () => {
    const { entry, getEntry } = await createUserWithPendingEntry();

    await runJobs();

    const recommendations = buildCandidates(FIXED_REF_KEYS).map(({ reason, ...ref }) => ({
      ref,
      reason,
      isModelWritten: true,
    }));
    expect(await getEntry()).toEqual({ ...entry, recState: 'ready', recommendations });
  });

  it('delivers the result in the next pull', async () => {
    const { pullChanges } = await createUserWithPendingEntry();
    const { cursor } = await pullChanges();

    await runJobs();

    expect((await pullChanges(cursor)).entries).toMatchObject([{ recState: 'ready' }]);
  });

  it('marks the entry failed when the model fails', async () => {
    const { getEntry } = await createUserWithPendingEntry();
    recommendVerses.mockRejectedValue(new Error('model error'));

    await runJobs();

    expect(await getEntry()).toMatchObject({ recState: 'failed', recommendations: [] });
  });

  it('succeeds on retry after the model recovers', async () => {
    const { api, entry, listRefKeys } = await createUserWithPendingEntry();
    recommendVerses.mockRejectedValueOnce(new Error('model error'));
    await runJobs();

    await api.entries.retryRecommendations.mutate({ id: entry.id });
    await runJobs();

    expect(await listRefKeys()).toEqual(FIXED_REF_KEYS);
  });

  it('stores no verses for an entry with neither text nor tags', async () => {
    const { getEntry } = await createUserWithPendingEntry({ text: '', tags: [] });

    await runJobs();

    expect(await getEntry()).toMatchObject({ recState: 'ready', recommendations: [] });
  });

  it("stores the matcher's passages for self-harm language", async () => {
    const { entry, getEntry } = await createUserWithPendingEntry({
      text: 'I want to kill myself.',
    });

    await runJobs();

    expect(await getEntry()).toMatchObject(buildMatcherResult(entry));
  });

  it('discards a result when the entry was edited during the call', async () => {
    const { entry, saveEntry, listRefKeys } = await createUserWithPendingEntry();
    recommendVerses.mockImplementationOnce(async () => {
      await saveEntry(buildEdit(entry, { text: 'The results came today.' }));
      return buildCandidates(['PSA 23:1', 'PSA 46:1', 'PSA 56:3']);
    });

    await runJobs();

    expect(await listRefKeys()).toEqual(FIXED_REF_KEYS);
  });

  it('does not restore an entry that was deleted during the call', async () => {
    const { api, syncEpoch, entry, pullChanges } = await createUserWithPendingEntry();
    const tombstone = buildEntryTombstone(entry);
    recommendVerses.mockImplementationOnce(async () => {
      await api.entries.remove.mutate({ syncEpoch, tombstone });
      return buildCandidates(FIXED_REF_KEYS);
    });

    await runJobs();

    expect((await pullChanges()).entries).toEqual([tombstone]);
  });

  it('completes when the account was deleted during the call', async () => {
    const { api } = await createUserWithPendingEntry();
    recommendVerses.mockImplementationOnce(async () => {
      await api.users.deleteAccount.mutate();
      return [];
    });

    await runJobs();

    await expect.poll(listJobs).toEqual([]);
  });
});

describe('validation of model output', () => {
  const [validCandidate] = buildCandidates(['PSA 46:1']);

  it.each([
    ['an unknown book', { book: 'Hezekiah' }],
    ['a nonexistent chapter', { chapter: 151 }],
    ['a nonexistent verse', { verseStart: 12 }],
    ['a reversed range', { verseStart: 5, verseEnd: 4 }],
    ['seven verses', { chapter: 121, verseEnd: 7 }],
    ['a verse of another item', { verseEnd: 2 }],
    ['a denied passage', { book: '1 Corinthians', chapter: 3, verseStart: 17 }],
    ['a reason of 141 characters', { chapter: 23, reason: 'a'.repeat(141) }],
    ['an empty reason', { chapter: 23, reason: ' ' }],
    ['a reason that cites another passage', { chapter: 23, reason: 'See Romans 8:28.' }],
  ])('replaces an item with %s from a second call', async (_description, overrides) => {
    const { listRefKeys } = await createUserWithPendingEntry();
    recommendVerses.mockResolvedValueOnce([validCandidate, { ...validCandidate, ...overrides }]);

    await runJobs();

    expect(await listRefKeys()).toEqual(['PSA 46:1', 'PHP 4:6-7', '1PE 5:7']);
  });

  it.each([
    ['drops', 14, '2026-12-26', 'PHP 4:6-7'],
    ['accepts', 15, '2026-12-25', 'PSA 23:1-2'],
  ])('%s a passage recommended %i days ago', async (_outcome, _dayCount, localDate, refKey) => {
    const { saveEntry, listRefKeys } = await createUserWithPendingEntry();
    await saveEntry(buildEntry({ localDate, recommendations: RECOMMENDATIONS }));
    recommendVerses.mockResolvedValueOnce(buildCandidates(['PSA 23:1-2']));

    await runJobs();

    expect((await listRefKeys())[0]).toBe(refKey);
  });

  it.each([
    ['has no valid item', async () => []],
    ['fails', () => Promise.reject(new Error('model error'))],
  ])('fills from the matcher when the second call %s', async (_description, secondCall) => {
    const { entry, listRefKeys } = await createUserWithPendingEntry();
    recommendVerses.mockResolvedValueOnce([validCandidate]).mockImplementationOnce(secondCall);

    await runJobs();

    const matchedKeys = matchPassages(entry, [validCandidate]).map(({ ref }) => formatRefKey(ref));
    expect(await listRefKeys()).toEqual(['PSA 46:1', matchedKeys[0], matchedKeys[1]]);
  });

  it("omits isModelWritten from the matcher's passages", async () => {
    const { getEntry } = await createUserWithPendingEntry();
    recommendVerses.mockResolvedValue([validCandidate]);

    await runJobs();

    const flags = (await getEntry()).recommendations.map(({ isModelWritten }) => isModelWritten);
    expect(flags).toEqual([true, undefined, undefined]);
  });
});

describe('consent', () => {
  it('makes no call when consent was withdrawn before the job ran', async () => {
    const { withdrawConsent } = await createUserWithPendingEntry();
    await withdrawConsent();

    await runJobs();

    expect(recommendVerses).not.toHaveBeenCalled();
  });

  it('makes no call when the entry became ineligible before the job ran', async () => {
    const { entry, saveEntry } = await createUserWithPendingEntry();
    await saveEntry(buildEdit(entry, { isModelEligible: false }));

    await runJobs();

    expect(recommendVerses).not.toHaveBeenCalled();
  });

  it("stores the matcher's passages when consent was withdrawn during the call", async () => {
    const { entry, getEntry, withdrawConsent } = await createUserWithPendingEntry();
    recommendVerses.mockImplementationOnce(async () => {
      await withdrawConsent();
      return buildCandidates(FIXED_REF_KEYS);
    });

    await runJobs();

    expect(await getEntry()).toMatchObject(buildMatcherResult(entry));
  });
});
