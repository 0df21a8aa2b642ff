import { describe, expect, it } from 'vitest';
import { formatRefKey } from '../../src/bible/verse-ref';
import { addDays } from '../../src/calendar/local-date';
import type { Reflection } from '../../src/entries/entry';
import { CRISIS_PASSAGES, GENERAL_PASSAGES } from '../../src/passages/catalog';
import { chooseDailyPassage } from '../../src/passages/choose-daily-passage';
import { matchPassages } from '../../src/passages/match-passages';

const TODAY = '2027-01-09';
const tiredWeek: Reflection = { mood: 4, tags: ['tired'], text: '' };

describe('chooseDailyPassage', () => {
  it('cycles through every general passage on consecutive dates without a reflection', () => {
    const refs = GENERAL_PASSAGES.map((_, index) =>
      chooseDailyPassage(null, addDays(TODAY, index), []),
    );

    expect(new Set(refs.map(formatRefKey))).toEqual(new Set(GENERAL_PASSAGES));
  });

  it("returns one of the matcher's passages for a reflection", () => {
    const matchedRefs = matchPassages(tiredWeek, []).map(({ ref }) => ref);

    expect(matchedRefs).toContainEqual(chooseDailyPassage(tiredWeek, TODAY, []));
  });

  it('returns another passage on the next date for an unchanged reflection', () => {
    const firstRef = chooseDailyPassage(tiredWeek, TODAY, []);

    expect(chooseDailyPassage(tiredWeek, addDays(TODAY, 1), [])).not.toEqual(firstRef);
  });

  it.each([null, tiredWeek])('avoids a recent passage for the reflection %j', (reflection) => {
    const recentRef = chooseDailyPassage(reflection, TODAY, []);

    expect(chooseDailyPassage(reflection, TODAY, [recentRef])).not.toEqual(recentRef);
  });

  it('returns a crisis passage for a week with self-harm language', () => {
    const ref = chooseDailyPassage(
      { mood: 9, tags: ['joyful'], text: 'I want to kill myself.' },
      TODAY,
      [],
    );

    expect(CRISIS_PASSAGES.selfHarm).toContain(formatRefKey(ref));
  });
});
