import { describe, expect, it } from 'vitest';
import { hasValidShape } from '../../src/verses/generated-text-shape';
import { parseGeneratedText } from '../../src/verses/parse-generated-text';

const STORY = 'First.\n{{verse}}\nSecond.';
const STUDY_BODY = '# Context\nFirst.\n# Meaning\n{{verse}}\nSecond.\n# Reflect';
const PRAYER = '1. First.\n2. Second.\n3. Amen.';

describe('hasValidShape', () => {
  it.each([
    ['story', STORY],
    ['study', `${STUDY_BODY}\n- Who?\n- Why?`],
    ['prayer', PRAYER],
  ] as const)('accepts a well-formed %s', (kind, text) => {
    expect(hasValidShape(kind, parseGeneratedText(text))).toBe(true);
  });

  it.each([
    ['story', 'no text', ''],
    ['story', 'no verse', 'First.\nSecond.'],
    ['story', 'a title', `# Title\n${STORY}`],
    ['study', 'one question', `${STUDY_BODY}\n- Who?`],
    ['study', 'four questions', STUDY_BODY + '\n- Who?'.repeat(4)],
    ['prayer', 'two steps', '1. First.\n2. Amen.'],
    ['prayer', 'an introduction', `Here is your prayer.\n${PRAYER}`],
    ['prayer', 'a step of 281 characters', `${PRAYER}\n4. ${'a'.repeat(281)}`],
  ] as const)('rejects a %s with %s', (kind, _description, text) => {
    expect(hasValidShape(kind, parseGeneratedText(text))).toBe(false);
  });
});
