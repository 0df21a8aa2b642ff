import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { listEntries } from '../../src/state/entry-queries';
import { searchEntries } from '../../src/state/entry-search';
import { openAccountStorage } from '../../src/storage/account-storage';
import { createFakeKeyValueStore } from '../fakes/account-stores';

function createJournal() {
  const { entries } = openAccountStorage(createFakeKeyValueStore(), jest.fn());
  const worshipEntry = buildEntry({ localDate: '2027-01-03', text: 'Worship', tags: ['joyful'] });
  entries.storeConfirmedRecord(worshipEntry);
  entries.storeConfirmedRecord(buildEntry({ localDate: '2027-01-02', text: 'Work' }));
  entries.storeConfirmedRecord(buildEntry({ localDate: '2027-01-01', text: 'Late work' }));

  function searchTexts(query, tags = []) {
    const index = entries.getIndex();
    return listEntries(index, searchEntries(index, query, tags)).map((entry) => entry.text);
  }
  return { entries, worshipEntry, searchTexts };
}

it.each([
  ['work', 'wor', ['Work', 'Late work']],
  ['wor', 'work', ['Worship', 'Work', 'Late work']],
  ['work late', 'work', ['Late work']],
  ['work', 'work late', ['Work', 'Late work']],
  ['ship', 'work', ['Worship']],
])('searching "%s" after "%s" finds %j', (query, previousQuery, expectedTexts) => {
  const { searchTexts } = createJournal();
  searchTexts(previousQuery);

  expect(searchTexts(query)).toEqual(expectedTexts);
});

it('finds entries without a tag once its filter is removed', () => {
  const { searchTexts } = createJournal();
  searchTexts('wor', ['joyful']);

  expect(searchTexts('wor')).toEqual(['Worship', 'Work', 'Late work']);
});

it('finds an entry that was edited since the last search', () => {
  const { entries, worshipEntry, searchTexts } = createJournal();
  searchTexts('late');

  entries.queue.setRecord(worshipEntry.id, { ...worshipEntry, text: 'Late worship' });

  expect(searchTexts('late')).toEqual(['Late worship', 'Late work']);
});
