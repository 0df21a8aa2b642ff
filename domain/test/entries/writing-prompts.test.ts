import { describe, expect, it } from 'vitest';
import { chooseWritingPrompt } from '../../src/entries/writing-prompts';

const TODAY = '2027-01-09';
const YESTERDAY = '2027-01-08';

function listPrompts(mood: number, localDate = TODAY, today = TODAY) {
  return Array.from({ length: 10 }, (_, skipCount) =>
    chooseWritingPrompt({ mood, localDate }, today, skipCount),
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
    expect(listPrompts(3, TODAY, TODAY)[0]).not.toBe(listPrompts(3, YESTERDAY, YESTERDAY)[0]);
  });

  it.each([
    [4, 'What felt heaviest that day?'],
    [5, 'What was on your mind that day?'],
    [7, 'What was the best moment of that day?'],
  ])('offers mood %i on an earlier date the prompt "%s"', (mood, expected) => {
    expect(listPrompts(mood, YESTERDAY)).toContain(expected);
  });

  it.each([4, 5, 7])('does not refer to the present for mood %i on an earlier date', (mood) => {
    expect(listPrompts(mood, YESTERDAY).join(' ')).not.toMatch(
      /\b(today|tonight|tomorrow|now|lately|this week)\b/i,
    );
  });
});
