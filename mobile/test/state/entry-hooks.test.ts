import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { act } from '@testing-library/react-native';
import { answerAiConsent } from '../../src/state/entry-actions';
import { useEntriesWithVerse, useEntrySearch } from '../../src/state/use-all-entries';
import { useDraftEditor } from '../../src/state/use-drafts';
import { getEntryDate, useEntry } from '../../src/state/use-entries';
import { useInsights } from '../../src/state/use-insights';
import { useRecommendations } from '../../src/state/use-recommendations';
import { MODEL_RECOMMENDATIONS } from '../fakes/server-jobs';
import { advanceTimers, renderAccountHook } from './render-account-hook';
import { createTestDevice } from './test-device';

let device;

beforeEach(() => {
  jest.useFakeTimers();
  device = createTestDevice();
  answerAiConsent(device.account, 'granted');
});

describe('useRecommendations', () => {
  function renderRecommendations({ id }) {
    return renderAccountHook(device.account, function useEntryVerses() {
      return useRecommendations(useEntry(id));
    });
  }

  it("polls until the model's verses arrive", async () => {
    device.server.setJobsHeld(true);
    const result = await renderRecommendations(device.saveEntry({ text: 'Worried' }));
    expect(result.current.status).toBe('loading');

    device.server.setJobsHeld(false);
    await advanceTimers(250);

    expect(result.current.recommendations).toEqual(MODEL_RECOMMENDATIONS);
  });

  it.each([
    ['offline', () => device.network.setOffline(true)],
    ['failed', () => device.server.setModelFailing(true)],
  ])("shows the matcher's verses when %s", async (status, arrangeFailure) => {
    arrangeFailure();

    const result = await renderRecommendations(device.saveEntry({ text: 'Worried' }));

    expect(result.current.status).toBe(status);
    expect(result.current.recommendations).toHaveLength(3);
  });

  it('retries a failed entry when it is opened', async () => {
    const entry = buildEntry({ isModelEligible: true, recState: 'failed' });
    device.server.seedEntries([entry]);
    await device.runSync();

    expect((await renderRecommendations(entry)).current.status).toBe('ready');
  });
});

describe('useDraftEditor', () => {
  it('notifies no other screen of typing', async () => {
    const result = await renderAccountHook(device.account, useDraftEditor);
    const listener = jest.fn();
    device.account.store.subscribe(listener);

    act(() => result.current.updateDraft({ text: 'Typing' }));

    expect(listener).not.toHaveBeenCalled();
  });

  it('saves a change that has not rendered yet', async () => {
    const editor = (await renderAccountHook(device.account, useDraftEditor)).current;

    await act(async () => {
      editor.updateDraft({ text: 'Last dictated words' });
      editor.saveDraft();
    });

    expect(device.listEntries()).toMatchObject([{ text: 'Last dictated words' }]);
  });

  it('keeps the text in memory when the storage write fails', async () => {
    const result = await renderAccountHook(device.account, useDraftEditor);
    device.keyValueStore.setWriteLimit(0);

    act(() => result.current.updateDraft({ text: 'Disk full' }));

    expect(result.current).toMatchObject({ draft: { text: 'Disk full' }, hasWriteFailed: true });
  });
});

it.each([
  ['', [], ['2027-01-02', '2027-01-01']],
  ["CAFE couldn't", [], ['2027-01-01']],
  ['sleep', ['tired', 'sad'], ['2027-01-02']],
  ['cafe', ['tired'], []],
])('searching "%s" with tags %j finds the entries of %j', async (query, tags, expectedDates) => {
  device.server.seedEntries([
    buildEntry({ localDate: '2027-01-01', text: 'Couldn’t sleep after the café' }),
    buildEntry({ localDate: '2027-01-02', text: 'No sleep', tags: ['tired'] }),
  ]);
  const useResults = () => useEntrySearch(query, tags);

  const result = await renderAccountHook(device.account, useResults);

  expect(result.current.map(getEntryDate)).toEqual(expectedDates);
});

it('lists the entries whose passage includes a verse', async () => {
  const entry = buildEntry({ recommendations: MODEL_RECOMMENDATIONS });
  device.server.seedEntries([entry, buildEntry()]);
  const useEntries = () => useEntriesWithVerse(parseRefKey('PHP 4:7'));

  expect((await renderAccountHook(device.account, useEntries)).current).toEqual([entry]);
});

describe('useInsights', () => {
  const useWeekInsights = () => useInsights(7);

  it('covers the whole range during the first download', async () => {
    const newPhone = createTestDevice();
    newPhone.server.seedEntries(Array.from({ length: 60 }, () => buildEntry()));
    await newPhone.network.holdNextResponse('sync.pullChanges');

    expect((await renderAccountHook(newPhone.account, useWeekInsights)).current.entryCount).toBe(
      60,
    );
  });

  it('includes unsynced entries after the first download', async () => {
    await device.runSync();
    device.network.setOffline(true);
    device.saveEntry({ mood: 4 });

    expect((await renderAccountHook(device.account, useWeekInsights)).current.averageMood).toBe(4);
  });
});
