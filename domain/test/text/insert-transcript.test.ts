import { expect, it } from 'vitest';
import { insertTranscript } from '../../src/text/insert-transcript';

/** "|" marks the cursor. */
function parseMarkedText(markedText: string) {
  return { text: markedText.replace('|', ''), cursorIndex: markedText.indexOf('|') };
}

it.each([
  ['|', 'Thank you', 'Thank you|'],
  ['I feel|', 'small', 'I feel small|'],
  ['I feel |', ' small ', 'I feel small|'],
  ['A long day.|', 'Amen', 'A long day. Amen|'],
  ['A long day.\n|', 'Amen', 'A long day.\nAmen|'],
  ['|today', 'Tired', 'Tired| today'],
  ['I am| today', 'tired', 'I am tired| today'],
  ['I am |today', 'tired', 'I am tired| today'],
  ['I am|.', 'tired', 'I am tired|.'],
  ['I am tired|', ', Lord', 'I am tired, Lord|'],
  ['Ruth (|)', 'my sister', 'Ruth (my sister|)'],
  ['He said “|”', 'peace', 'He said “peace|”'],
  ['He said "|"', 'peace', 'He said "peace|"'],
  ['He said "peace"|', 'twice', 'He said "peace" twice|'],
  ['He|"peace"', 'said', 'He said| "peace"'],
  ['Thankful 🙏|', 'today', 'Thankful 🙏 today|'],
  ['Un|changed', ' ', 'Un|changed'],
])('turns %j with the transcript %j into %j', (markedText, transcript, expectedText) => {
  expect(insertTranscript(parseMarkedText(markedText), transcript)).toEqual(
    parseMarkedText(expectedText),
  );
});

it('appends when cursorIndex exceeds the length of text', () => {
  expect(insertTranscript({ text: 'I am', cursorIndex: 99 }, 'here')).toEqual(
    parseMarkedText('I am here|'),
  );
});
