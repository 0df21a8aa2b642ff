import { describe, expect, it } from 'vitest';
import { chooseWritingPrompt } from '../../src/entries/writing-prompts';

function listPrompts(mood: number) {
  return Array.from({ length: 10 }, (_, skipCount) =>
    chooseWritingPrompt(mood, '2027-01-09', skipCount),
  );
}

describe('chooseWritingPrompt', () => {
  it.each([
    [4, 'What feels heaviest right now?'],
    [5, 'What has been on your mind today?'],
    [6, 'What has been on your mind today?'],
    [7, 'What made you smile?'],
  ])('offers mood %i the prompt "%s"', (mood, expected) => {
    expect(listPrompts(mood)).toContain(expected);
  });

  it('offers ten different prompts before repeating', () => {
    expect(new Set(listPrompts(1)).size).toBe(10);
  });

  it('starts with another prompt on the next day', () => {
    expect(chooseWritingPrompt(3, '2027-01-10', 0)).not.toBe(
      chooseWritingPrompt(3, '2027-01-09', 0),
    );
  });
});
