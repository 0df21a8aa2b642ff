import { describe, expect, it } from 'vitest';
import { parseRefKey } from '../../src/bible/verse-ref';
import { chooseHardDayVerse } from '../../src/insights/choose-hard-day-verse';
import { buildEntry } from '../build-entry';
import { buildSavedVerse } from '../build-saved-verse';
import { TODAY } from './build-insights';

const savedVerses = ['PSA 34:18', '1PE 5:7'].map((key) =>
  buildSavedVerse({ ref: parseRefKey(key) }),
);
const recommendations = savedVerses.map(({ ref }) => ({ ref, reason: 'God is near.' }));
const lowMoodEntries = [buildEntry({ mood: 4, recommendations })];

describe('chooseHardDayVerse', () => {
  it('returns a verse saved from a low-mood entry', () => {
    expect(chooseHardDayVerse(savedVerses.slice(1), lowMoodEntries, TODAY)).toBe(savedVerses[1]);
  });

  it('ignores verses of an entry with mood 5', () => {
    expect(
      chooseHardDayVerse(savedVerses, [buildEntry({ mood: 5, recommendations })], TODAY),
    ).toBeNull();
  });

  it('ignores verses that are not saved', () => {
    expect(chooseHardDayVerse([], lowMoodEntries, TODAY)).toBeNull();
  });

  it('chooses another verse on the next day', () => {
    expect(chooseHardDayVerse(savedVerses, lowMoodEntries, '2027-01-10')).not.toBe(
      chooseHardDayVerse(savedVerses, lowMoodEntries, TODAY),
    );
  });

  it('is independent of the order of savedVerses', () => {
    expect(chooseHardDayVerse([...savedVerses].reverse(), lowMoodEntries, TODAY)).toBe(
      chooseHardDayVerse(savedVerses, lowMoodEntries, TODAY),
    );
  });
});
