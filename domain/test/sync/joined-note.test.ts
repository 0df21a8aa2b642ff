import { describe, expect, it } from 'vitest';
import { joinNotes, rebaseNoteEdit } from '../../src/sync/joined-note';

describe('rebaseNoteEdit', () => {
  it.each([
    ['replaces an unchanged note', 'Base', 'Edit'],
    ['fills a note that was cleared', null, 'Edit'],
    ['does not repeat an edit that was saved', 'Edit', 'Edit'],
    ['joins a note that was rewritten', 'Other', joinNotes('Other', 'Edit')],
    ['keeps a part that was added', joinNotes('Base', 'Added'), joinNotes('Added', 'Edit')],
  ])('%s', (_description, note, expectedText) => {
    expect(rebaseNoteEdit('Edit', 'Base', note)).toBe(expectedText);
  });
});
