export const SENTENCE_END = '.';

const LETTERS_BY_SYMBOL: Record<string, string> = {
  '0': 'o',
  '1': 'i',
  '3': 'e',
  '4': 'a',
  '!': 'i',
  '@': 'a',
  $: 's',
};

/** Applied in order to lowercase text. */
const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/é/g, 'e'],
  [/[‘’ʼ`´]/g, "'"],
  // Without the apostrophe these would read as other words: ill, well, were, shed.
  [/'ll\b/g, ' will'],
  [/'re\b/g, ' are'],
  [/'d\b/g, ' would'],
  [/'/g, ''],
  // An ellipsis is a hesitation within a sentence.
  [/\.{2,}/g, ' '],
  [/[!?;\n]/g, SENTENCE_END],
  // Letters repeated for emphasis, as in "dieeee".
  [/([a-z])\1{2,}/g, '$1'],
];

/** An asterisk inside a word censors a letter ("k*ll"); elsewhere it marks emphasis. */
const WORD_PATTERN = /[a-z\d]+(?:\*+[a-z]+)*|\./g;

/** Restores letters that a writer disguised, as in "k1ll" and "su!c!de". */
function decodeSymbols(text: string): string {
  return text.replace(
    /[0134!@$](?<=\b[a-z]{1,5}.|\bsu.c.)(?=[a-z])(?!i\b)/g,
    (symbol) => LETTERS_BY_SYMBOL[symbol] ?? symbol,
  );
}

/**
 * Returns lowercase words, with SENTENCE_END for each sentence terminator. Commas are dropped, so
 * that typed and dictated text match alike.
 */
export function splitWords(text: string): string[] {
  const normalizedText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    decodeSymbols(text.toLowerCase()),
  );
  return normalizedText.match(WORD_PATTERN) ?? [];
}
