import { describe, expect, it } from 'vitest';
import { parseGeneratedText } from '../../src/verses/parse-generated-text';

describe('parseGeneratedText', () => {
  it.each([
    ['The tide turned.', { type: 'paragraph', text: 'The tide turned.' }],
    ['1998. A dry year.', { type: 'paragraph', text: '1998. A dry year.' }],
    ['# Context', { type: 'heading', text: 'Context' }],
    ['- Who could help?', { type: 'question', text: 'Who could help?' }],
    ['2. Lord, I am here.', { type: 'step', text: 'Lord, I am here.' }],
    ['{{verse}}', { type: 'verse' }],
  ])('parses the line "%s" as one block', (line, expectedBlock) => {
    expect(parseGeneratedText(line)).toEqual([expectedBlock]);
  });

  it('ignores blank lines', () => {
    expect(parseGeneratedText('\nFirst.\r\n \r\nSecond.\n')).toEqual([
      { type: 'paragraph', text: 'First.' },
      { type: 'paragraph', text: 'Second.' },
    ]);
  });

  it.each(['{{verse}}', '"{{verse}}"', '“{{verse}}”.'])(
    'turns the inline placeholder %s into a separate block',
    (placeholder) => {
      expect(parseGeneratedText(`She read: ${placeholder} Then she slept.`)).toEqual([
        { type: 'paragraph', text: 'She read:' },
        { type: 'verse' },
        { type: 'paragraph', text: 'Then she slept.' },
      ]);
    },
  );
});
