import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildJournalJson, type JournalContent } from '../../src/export/journal-json';
import { buildEntry } from '../build-entry';
import { buildSavedVerse } from '../build-saved-verse';
import fixture from '../fixtures/journal-export-v1.json';
import { runImport } from '../import/run-import';

function exportJournal({ entries = [], savedVerses = [] }: Partial<JournalContent>) {
  return buildJournalJson({ entries, savedVerses }, new Date(fixture.exportedAt));
}

describe('exported entries', () => {
  it('give the same export after an import into a new account', () => {
    const journal = runImport(JSON.stringify(fixture));

    expect(JSON.parse(exportJournal(journal))).toEqual(fixture);
  });

  it.each(['  padded\r\n', '<b>&amp;</b>', "'; DROP TABLE entries; --", 'سلام 👩‍👧', '\u0000\ud83d'])(
    'keep the text %j through an import',
    (text) => {
      const json = exportJournal({ entries: [buildEntry({ text })] });

      expect(runImport(json).entries[0]?.text).toBe(text);
    },
  );

  it('never reach the model after an import', () => {
    const json = exportJournal({
      entries: [buildEntry({ isModelEligible: true, recState: 'pending' })],
    });

    expect(runImport(json).entries).toMatchObject([{ isModelEligible: false, recState: 'ready' }]);
  });

  it('restore only a deleted entry, under a new ID', () => {
    const keptEntry = buildEntry({ text: 'Kept' });
    const deletedEntry = buildEntry({ text: 'Deleted' });
    const json = exportJournal({ entries: [keptEntry, deletedEntry] });

    const { entries } = runImport(json, { entries: [keptEntry] });

    expect(entries).toMatchObject([
      { text: 'Deleted', id: expect.not.stringMatching(deletedEntry.id) },
    ]);
  });
});

describe('exported verses', () => {
  const json = exportJournal({ savedVerses: [buildSavedVerse({ note: 'From the file' })] });

  it('add their note to an existing note', () => {
    const { savedVerses } = runImport(json, {
      savedVerses: [buildSavedVerse({ note: 'Written since' })],
    });

    expect(savedVerses[0]?.note).toMatch(/^Written since\n.*\nFrom the file$/s);
  });

  it('change nothing in a second import', () => {
    const { savedVerses } = runImport(json, {
      savedVerses: [buildSavedVerse({ note: 'Written since' })],
    });

    expect(runImport(json, { savedVerses }).savedVerses).toEqual([]);
  });

  it('without a note leave an existing note unchanged', () => {
    const jsonWithoutNote = exportJournal({ savedVerses: [buildSavedVerse({ note: null })] });

    const { savedVerses } = runImport(jsonWithoutNote, {
      savedVerses: [buildSavedVerse({ note: 'Written since' })],
    });

    expect(savedVerses).toEqual([]);
  });

  it('descend from the tombstone that they replace', () => {
    const deletionId = randomUUID();
    const tombstone = {
      ref: buildSavedVerse().ref,
      writeIds: [deletionId],
      isDeleted: true as const,
    };

    const { savedVerses } = runImport(json, { savedVerses: [tombstone] });

    expect(savedVerses[0]?.writeIds).toEqual([deletionId, expect.any(String)]);
  });

  it('with one reference become one verse with both notes', () => {
    const repeatedVerses = ['First', 'Second'].map((note) => buildSavedVerse({ note }));

    const { savedVerses } = runImport(exportJournal({ savedVerses: repeatedVerses }));

    expect(savedVerses).toMatchObject([{ note: expect.stringMatching(/^First.*Second$/s) }]);
  });
});
