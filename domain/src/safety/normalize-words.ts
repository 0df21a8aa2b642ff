import { getWordReplacements } from './word-replacements';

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
const PUNCTUATION_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/[‘’ʼ`´]/g, "'"],
  // Without the apostrophe these would read as other words: ill, well, were, shed.
  [/'ll\b/g, ' will'],
  [/'re\b/g, ' are'],
  [/'d\b/g, ' would'],
  [/'/g, ''],
  // An ellipsis is a hesitation within a sentence.
  [/\.{2,}/g, ' '],
  [/[.!?;\n][.!?;\s]*/g, ' . '],
];

function decodeSymbols(text: string): string {
  return text.replace(
    /[0134!@$](?<=\b[a-z]{1,5}.|\bsu.c.)(?=[a-z])(?!i\b)/g,
    (symbol) => LETTERS_BY_SYMBOL[symbol] ?? symbol,
  );
}

function splitWords(text: string): string[] {
  const spacedText = PUNCTUATION_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    decodeSymbols(text.toLowerCase()),
  );
  // An asterisk inside a word censors a letter ("k*ll"); elsewhere it marks emphasis.
  return spacedText.replace(/([a-z])\1{2,}/g, '$1').match(/[a-z\d]+(?:\*+[a-z]+)*|\./g) ?? [];
}

/**
 * Returns lowercase words in one spelling, with contractions expanded, fillers removed and "." at
 * each sentence boundary. Commas are dropped, so that typed and dictated text match alike.
 */
export function normalizeWords(text: string): string[] {
  const replacements = getWordReplacements();
  const words = ['.'];
  for (const word of splitWords(text)) {
    const pairReplacement = replacements.get(`${words[words.length - 1]} ${word}`);
    if (pairReplacement) words.pop();

    const replacement = pairReplacement ?? replacements.get(word);
    if (replacement) words.push(...replacement);
    else words.push(word);
  }
  words.push('.');
  return words;
}
