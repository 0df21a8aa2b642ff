import { describe, expect, it } from 'vitest';
import { convertNoteToText } from '../../src/import/note-html';

describe('convertNoteToText', () => {
  it.each([
    ['one<br><BR/>two', 'one\n\ntwo'],
    ['<b>bold</b> <font color="red">red</font>', 'bold red'],
    ['<p>one</p><p>two</p>', 'one\ntwo'],
    ['Pray for:<ul><li>Mom</li><li>Ruth</li></ul>Amen', 'Pray for:\n• Mom\n• Ruth\nAmen'],
    ['<ol><li>rest</li><li>walk</li></ol>', '1. rest\n2. walk'],
    ['tea &amp; toast &#128591; &lt;b&gt;', 'tea & toast 🙏 <b>'],
  ])('converts %s', (html, expected) => {
    expect(convertNoteToText(html)).toBe(expected);
  });

  it.each([
    'Love you <3',
    'a < b',
    'a<b and c>d',
    '<sigh> long day',
    'Ruth <ruth@example.com>',
    'unfinished <i',
    '<!-- still my words',
    'all&nothing',
    'one\ntwo',
  ])('keeps %j unchanged', (text) => {
    expect(convertNoteToText(text)).toBe(text);
  });
});
