import { describe, expect, it } from 'vitest';
import { summarizeWeek } from '../../src/verses/summarize-week';
import { buildEntry } from '../build-entry';

describe('summarizeWeek', () => {
  it('returns null for a week without entries', () => {
    expect(summarizeWeek([])).toBeNull();
  });

  it('uses the mood of the latest entry', () => {
    const summary = summarizeWeek([buildEntry({ mood: 8 }), buildEntry({ mood: 2 })]);

    expect(summary?.mood).toBe(8);
  });

  it('lists the five most frequent tags, the more recent first in a tie', () => {
    const summary = summarizeWeek([
      buildEntry({ tags: ['hopeful', 'tired', 'loved'] }),
      buildEntry({ tags: ['anxious', 'tired', 'sad'] }),
      buildEntry({ tags: ['anxious', 'tired', 'lonely'] }),
    ]);

    expect(summary?.tags).toEqual(['tired', 'anxious', 'hopeful', 'loved', 'sad']);
  });

  it('joins the non-empty texts newest first', () => {
    const entries = ['Friday', ' ', 'Monday'].map((text) => buildEntry({ text }));

    expect(summarizeWeek(entries)?.text).toBe('Friday\n\nMonday');
  });

  it('truncates the text to 5,000 code points', () => {
    const entries = ['a'.repeat(4997), '🙏🙏'].map((text) => buildEntry({ text }));

    expect(summarizeWeek(entries)?.text).toBe(`${'a'.repeat(4997)}\n\n🙏`);
  });
});
