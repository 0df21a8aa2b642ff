import { stemmer } from 'stemmer';
import spellings from '../../data/safety/spellings.json';
import { createSpellingCorrector, type Vocabulary } from './correct-spelling';
import { SENTENCE_END, splitWords } from './split-words';

/** Stemming would merge shorter words: "one" with "on", "his" with "hi". */
const MIN_STEMMED_LENGTH = 4;
const MAX_CACHED_WORD_COUNT = 10_000;

const STOP_WORDS = new Set(spellings.stopWords);
const UNSTEMMED_WORDS = new Set(spellings.unstemmedWords);

/** Maps a word, or two words joined by a space, to its standard words. */
const REPLACEMENTS = new Map<string, string[]>();
for (const [standardWords, variants] of Object.entries(spellings.variants)) {
  for (const variant of variants) REPLACEMENTS.set(variant, standardWords.split(' '));
}

const FIRST_WORDS_OF_PAIRS = new Set(
  [...REPLACEMENTS.keys()].filter((key) => key.includes(' ')).map((pair) => pair.split(' ')[0]),
);

function stemWord(word: string): string {
  return word.length < MIN_STEMMED_LENGTH || UNSTEMMED_WORDS.has(word) ? word : stemmer(word);
}

/**
 * Creates a function from text to the word stems of each sentence, with typos corrected,
 * contractions and slang expanded, and stop words removed.
 */
export function createTextNormalizer(vocabulary: Vocabulary): (text: string) => string[][] {
  const correctSpelling = createSpellingCorrector(vocabulary);
  const stemsByWord = new Map<string, string[]>();

  function normalizeWord(word: string): string[] {
    const standardWords =
      REPLACEMENTS.get(word) ??
      correctSpelling(word).flatMap((corrected) => REPLACEMENTS.get(corrected) ?? corrected);
    const stems = standardWords.filter((standard) => !STOP_WORDS.has(standard)).map(stemWord);
    if (stemsByWord.size < MAX_CACHED_WORD_COUNT) stemsByWord.set(word, stems);
    return stems;
  }

  return (text) => {
    const words = splitWords(text);
    let stems: string[] = [];
    const sentences = [stems];
    for (let index = 0; index < words.length; index += 1) {
      let word = words[index] ?? '';
      if (FIRST_WORDS_OF_PAIRS.has(word) && REPLACEMENTS.has(`${word} ${words[index + 1]}`)) {
        index += 1;
        word = `${word} ${words[index]}`;
      }
      if (word === SENTENCE_END) {
        stems = [];
        sentences.push(stems);
      } else {
        stems.push(...(stemsByWord.get(word) ?? normalizeWord(word)));
      }
    }
    return sentences.filter((sentence) => sentence.length > 0);
  };
}
