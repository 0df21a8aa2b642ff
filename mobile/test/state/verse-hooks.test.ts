import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { DAY_MS } from '@faith-journal/domain/calendar/local-date';
import { act } from '@testing-library/react-native';
import { answerAiConsent } from '../../src/state/entry-actions';
import { loadLicensedText } from '../../src/state/licensed-texts';
import { useDailyVerse } from '../../src/state/use-daily-verse';
import { useGeneratedText } from '../../src/state/use-generated-text';
import { useAvailableTranslations, useVerseText } from '../../src/state/use-verse-text';
import { MODEL_DAILY_REF, MODEL_TEXTS } from '../fakes/server-jobs';
import { advanceTimers, renderAccountHook, settleRequests } from './render-account-hook';
import { createSyncedDevice } from './test-device';

const REF = parseRefKey('JHN 11:35');
let device;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createSyncedDevice();
});

describe('useDailyVerse', () => {
  function renderOffline() {
    device.network.setOffline(true);
    return renderAccountHook(device.account, useDailyVerse);
  }

  it('keeps the offline verse after a check-in', async () => {
    const { ref } = (await renderOffline()).current;
    act(() => void device.saveEntry({ mood: 1, tags: ['grieving'] }));
    device.restartApp();

    const result = await renderOffline();

    expect(result.current.ref).toEqual(ref);
  });

  it("replaces the offline verse with the server's on reconnect", async () => {
    const result = await renderOffline();

    device.network.setOffline(false);
    await settleRequests();

    expect(result.current.ref).toEqual(MODEL_DAILY_REF);
  });

  it('returns an offline verse when storage is full', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    device.keyValueStore.setWriteLimit(0);

    expect((await renderOffline()).current.ref).not.toBeNull();
  });

  it('requests a new verse at midnight', async () => {
    await renderAccountHook(device.account, useDailyVerse);

    device.clock.setCurrentTime('2027-01-10T06:00:00.000Z');
    await advanceTimers(60_000);

    expect(device.server.listInputs('dailyVerses.ensure')).toEqual([
      { localDate: '2027-01-09' },
      { localDate: '2027-01-10' },
    ]);
  });
});

describe('useGeneratedText', () => {
  const OLD_ROW = { localDate: '2027-01-01', ref: REF, state: 'ready', settingIndex: 0 };

  function renderStory(aiConsent = 'granted') {
    answerAiConsent(device.account, aiConsent);
    return renderAccountHook(device.account, function useStory() {
      return useGeneratedText(REF, 'story');
    });
  }

  async function renderWithOldStory() {
    device.server.seedGeneratedText({ ...OLD_ROW, kind: 'story', text: 'Old story' });
    await device.runSync();
    return renderStory();
  }

  it('generates the text right after consent is granted', async () => {
    expect((await renderStory()).current).toMatchObject({
      status: 'ready',
      text: MODEL_TEXTS.story,
    });
  });

  it('makes no request without consent', async () => {
    const result = await renderStory('declined');

    expect(result.current.status).toBe('consentDeclined');
    expect(device.server.listInputs('generatedTexts.ensure')).toEqual([]);
  });

  it('is offline without a connection', async () => {
    device.network.setOffline(true);

    expect((await renderStory()).current.status).toBe('offline');
  });

  it('succeeds on retry after the model recovers', async () => {
    device.server.setModelFailing(true);
    const result = await renderStory();
    expect(result.current.status).toBe('failed');
    device.server.setModelFailing(false);

    act(result.current.retryRequest);
    await settleRequests();

    expect(result.current.status).toBe('ready');
  });

  it("reuses an earlier text for a verse other than today's", async () => {
    expect((await renderWithOldStory()).current.text).toBe('Old story');
  });

  it("generates a new text for today's verse", async () => {
    device.server.seedDailyVerse({ ...OLD_ROW, localDate: '2027-01-09', moodContext: null });

    expect((await renderWithOldStory()).current.text).toBe(MODEL_TEXTS.story);
  });

  it('replaces a reported text', async () => {
    const result = await renderWithOldStory();

    await act(result.current.reportText);
    await settleRequests();

    expect(result.current.text).toBe(MODEL_TEXTS.story);
  });
});

describe('useVerseText', () => {
  const KJV_FALLBACK = { text: 'Jesus wept.', translation: 'KJV', isFallback: true };
  const useEsvText = () => useVerseText(REF, 'ESV');

  it.each([
    [['ESV'], { text: 'Sample ESV text of John 11:35', isFallback: false }],
    [[], KJV_FALLBACK],
  ])('with server translations %j returns %j', async (translations, expectedText) => {
    device.server.setLicensedTranslations(translations);

    expect((await renderAccountHook(device.account, useEsvText)).current).toMatchObject(
      expectedText,
    );
  });

  it.each([
    [13, 'ESV'],
    [14, 'KJV'],
  ])('offline, %i days after caching, returns %s', async (dayCount, translation) => {
    await loadLicensedText(device.account, { ref: REF, translation: 'ESV' });
    device.network.setOffline(true);
    device.clock.advanceTime(dayCount * DAY_MS);

    const result = await renderAccountHook(device.account, useEsvText);

    expect(result.current.translation).toBe(translation);
  });

  it('requests each passage once when together they exceed the cache limit', async () => {
    const [firstRef, secondRef] = ['3JN 1:1-4', '3JN 1:5-8'].map(parseRefKey);
    await loadLicensedText(device.account, { ref: firstRef, translation: 'ESV' });
    device.clock.advanceTime(1);

    await renderAccountHook(device.account, function useBothTexts() {
      return [useVerseText(firstRef, 'ESV'), useVerseText(secondRef, 'ESV')];
    });

    expect(device.server.listInputs('verses.getText')).toHaveLength(2);
  });
});

it('lists the translations that the server supplies', async () => {
  device.server.setLicensedTranslations(['ESV']);

  const result = await renderAccountHook(device.account, useAvailableTranslations);

  expect(result.current).toEqual(['KJV', 'ESV', 'WEB']);
});
