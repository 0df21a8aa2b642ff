import { discardDraft, listDrafts, openDraft, writeDraft } from '../../src/state/drafts';
import { saveDraft } from '../../src/state/entry-actions';
import { hasUnsyncedData } from '../../src/state/sync-status';
import { createTestDevice } from './test-device';

function createDraft(text = 'Half a thought') {
  const device = createTestDevice();
  const draft = { ...openDraft(device.account), text };
  writeDraft(device.account, draft);
  return { device, draft };
}

it('resumes a draft after a restart', () => {
  const { device, draft } = createDraft();

  device.restartApp();

  expect(openDraft(device.account, { entryId: draft.entryId })).toEqual(draft);
});

it('keeps a draft that is too long to save', () => {
  const { device, draft } = createDraft('a'.repeat(5001));

  expect(() => saveDraft(device.account, draft)).toThrow('at most 5000 characters');

  expect(listDrafts(device.account)).toEqual([draft]);
});

it.each([
  [0, { draftCount: 1, entryCount: 0 }],
  [1, { draftCount: 0, entryCount: 1 }],
])('keeps one copy of the text after a crash at save write %i', (writeCount, expectedCounts) => {
  const { device, draft } = createDraft();
  device.keyValueStore.setWriteLimit(writeCount);
  expect(() => saveDraft(device.account, draft)).toThrow('write limit');

  device.restartApp();

  const draftCount = listDrafts(device.account).length;
  expect({ draftCount, entryCount: device.listEntries().length }).toEqual(expectedCounts);
});

it('removes at start-up a draft that outlived the upload of its save', async () => {
  const { device, draft } = createDraft();
  // MMKV does not throw when a removal fails.
  jest.spyOn(device.keyValueStore, 'removeKey').mockReturnValueOnce(undefined);
  saveDraft(device.account, draft);
  await device.runSync();

  device.restartApp();

  expect(listDrafts(device.account)).toEqual([]);
});

it('counts a draft as unsynced data', () => {
  expect(hasUnsyncedData(createDraft().device.account)).toBe(true);
});

it('has no unsynced data after the draft is discarded', () => {
  const { device, draft } = createDraft();

  discardDraft(device.account, draft.entryId);

  expect(hasUnsyncedData(device.account)).toBe(false);
});

it('notifies no screen of a keystroke', () => {
  const { device, draft } = createDraft();
  const listener = jest.fn();
  device.account.store.subscribe(listener);

  writeDraft(device.account, { ...draft, text: 'Half a thought,' });

  expect(listener).not.toHaveBeenCalled();
});
