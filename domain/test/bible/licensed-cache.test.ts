import { describe, expect, it } from 'vitest';
import { selectTextsToEvict } from '../../src/bible/licensed-cache';
import type { LicensedTranslation } from '../../src/bible/translations';
import { parseRefKey } from '../../src/bible/verse-ref';
import { DAY_MS } from '../../src/calendar/local-date';

const NOW = new Date('2027-01-20T12:00:00.000Z');
const REF_KEYS_OF_499_VERSES = [
  'PSA 119:1-176',
  'NUM 7:1-89',
  'LUK 1:1-80',
  'MAT 26:1-75',
  'PSA 78:1-72',
  'GEN 1:1-7',
];

function buildText(refKey: string, ageMs = 0, translation: LicensedTranslation = 'ESV') {
  const fetchedAt = new Date(NOW.getTime() - ageMs).toISOString();
  return { ref: parseRefKey(refKey), translation, fetchedAt };
}

describe('selectTextsToEvict', () => {
  it('retains a text that is under 14 days old', () => {
    expect(selectTextsToEvict([buildText('JHN 3:16', 14 * DAY_MS - 1)], NOW)).toEqual([]);
  });

  it('evicts a text that is 14 days old', () => {
    const text = buildText('JHN 3:16', 14 * DAY_MS);

    expect(selectTextsToEvict([text], NOW)).toEqual([text]);
  });

  it('evicts the oldest text when a translation reaches 500 verses', () => {
    const oldestText = buildText('JHN 3:16', DAY_MS);
    const newerTexts = REF_KEYS_OF_499_VERSES.map((refKey) => buildText(refKey));

    expect(selectTextsToEvict([oldestText, ...newerTexts], NOW)).toEqual([oldestText]);
  });

  it('counts each translation separately', () => {
    const esvTexts = REF_KEYS_OF_499_VERSES.map((refKey) => buildText(refKey));

    expect(selectTextsToEvict([...esvTexts, buildText('JHN 3:16', 0, 'NIV')], NOW)).toEqual([]);
  });

  it('evicts the oldest text when a book of 14 verses reaches 7', () => {
    const oldestText = buildText('3JN 1:7', DAY_MS);

    expect(selectTextsToEvict([oldestText, buildText('3JN 1:1-6')], NOW)).toEqual([oldestText]);
  });

  it('evicts only the new text when it alone covers half of its book', () => {
    const newText = buildText('JUD 1:1-20');

    expect(selectTextsToEvict([buildText('JUD 1:24', DAY_MS), newText], NOW)).toEqual([newText]);
  });
});
