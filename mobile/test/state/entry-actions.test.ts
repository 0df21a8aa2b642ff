import { formatRefKey } from '@faith-journal/domain/bible/verse-ref';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { openDraft, writeDraft } from '../../src/state/drafts';
import {
  answerAiConsent,
  findEntryVerses,
  retryRecommendations,
} from '../../src/state/entry-actions';
import { MODEL_RECOMMENDATIONS } from '../fakes/server-jobs';
import { createTestDevice } from './test-device';

async function createConsentingDevice(entries = []) {
  const device = createTestDevice();
  answerAiConsent(device.account, 'granted');
  device.server.seedEntries(entries);
  await device.runSync();
  return device;
}

describe('saving', () => {
  it.each([
    ['granted', 'Worried', { isModelEligible: true, recState: 'pending' }, 0],
    ['granted', '', { isModelEligible: true, recState: 'ready' }, 0],
    ['declined', 'Worried', { isModelEligible: false, recState: 'ready' }, 3],
    ['declined', '', { isModelEligible: false, recState: 'ready' }, 0],
  ])(
    'with consent %s, text "%s" gives %j with %i verses',
    (aiConsent, text, expectedFields, verseCount) => {
      const device = createTestDevice();
      answerAiConsent(device.account, aiConsent);

      const entry = device.saveEntry({ text });

      expect(entry).toMatchObject(expectedFields);
      expect(entry.recommendations).toHaveLength(verseCount);
    },
  );

  it('avoids the verses of a recent entry', () => {
    const device = createTestDevice();

    const entries = [
      device.saveEntry({ tags: ['anxious'] }),
      device.saveEntry({ tags: ['anxious'] }),
    ];

    const refKeys = entries.flatMap((entry) =>
      entry.recommendations.map(({ ref }) => formatRefKey(ref)),
    );
    expect(new Set(refKeys).size).toBe(6);
  });

  it('keeps the Chicago date of an entry that is edited in London', () => {
    const device = createTestDevice();
    device.clock.setCurrentTime('2027-01-10T05:30:00.000Z');
    const { id } = device.saveEntry();
    device.deviceLocale.updateLocaleSettings({ timeZone: 'Europe/London' });

    const entry = device.saveEntry({ entryId: id, mood: 8 });

    expect(entry).toMatchObject({ localDate: '2027-01-09', localTime: '23:30' });
  });

  it.each([
    [{ text: 'Changed' }, 'pending'],
    [{ mood: 9 }, 'pending'],
    [{ tags: ['sad'] }, 'pending'],
    [{ localDate: '2027-01-01' }, 'ready'],
  ])('the edit %j of an eligible entry gives recState %s', async (changes, recState) => {
    const entry = buildEntry({ isModelEligible: true, recommendations: MODEL_RECOMMENDATIONS });
    const device = await createConsentingDevice([entry]);

    expect(device.saveEntry({ entryId: entry.id, ...changes }).recState).toBe(recState);
  });

  it('keeps an imported entry ineligible after an edit', async () => {
    const entry = buildEntry();
    const device = await createConsentingDevice([entry]);

    expect(device.saveEntry({ entryId: entry.id, text: 'Changed' }).isModelEligible).toBe(false);
  });
});

it('sends only the entry that prompted the consent to the model', async () => {
  const device = createTestDevice();
  const earlierEntry = device.saveEntry({ text: 'Earlier' });
  const { id } = device.saveEntry({ text: 'Worried' });

  answerAiConsent(device.account, 'granted', id);
  await device.runSync();

  expect(device.listEntries()).toMatchObject([
    { id, recommendations: MODEL_RECOMMENDATIONS },
    earlierEntry,
  ]);
});

describe('findEntryVerses', () => {
  it('stores three verses', () => {
    const device = createTestDevice();
    const { id } = device.saveEntry();

    findEntryVerses(device.account, id);

    expect(device.getEntry(id).recommendations).toHaveLength(3);
  });

  it('does not change an entry that has a draft', () => {
    const device = createTestDevice();
    const entry = device.saveEntry();
    const draft = openDraft(device.account, { entryId: entry.id });
    writeDraft(device.account, { ...draft, text: 'Edited' });

    findEntryVerses(device.account, entry.id);

    expect(device.getEntry(entry.id)).toEqual(entry);
  });
});

it('does not replace pulled verses with a late retry response', async () => {
  const entry = buildEntry({ isModelEligible: true, recState: 'failed' });
  const device = await createConsentingDevice([entry]);
  const retry = retryRecommendations(device.account, entry.id);
  const releaseResponse = await device.network.holdNextResponse('entries.retryRecommendations');
  await device.runSync();

  releaseResponse();
  await retry;

  expect(device.getEntry(entry.id).recState).toBe('ready');
});

it('avoids the verses of an entry that was just written for last month', () => {
  const device = createTestDevice();
  const fields = { localDate: '2026-12-01', mood: 3, tags: ['anxious'] };
  const [firstVerse] = device.saveEntry(fields).recommendations;

  const { recommendations } = device.saveEntry(fields);

  expect(recommendations.map(({ ref }) => ref)).not.toContainEqual(firstVerse.ref);
});
