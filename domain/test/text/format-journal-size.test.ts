import { expect, it } from 'vitest';
import { formatJournalSize } from '../../src/text/format-journal-size';

it.each([
  [1, 0, '1 entry'],
  [0, 2, '2 saved verses'],
  [6246, 1, '6,246 entries and 1 saved verse'],
])('formats the counts %i, %i as "%s"', (entryCount, savedVerseCount, expectedText) => {
  expect(formatJournalSize(entryCount, savedVerseCount)).toBe(expectedText);
});
