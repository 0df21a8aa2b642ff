export interface Vocabulary {
  /** The words that a typo can be corrected to, most frequent first. */
  keywords: readonly string[];
  /** Correctly spelled words that are not keywords. */
  otherWords: readonly string[];
}

const MIN_TYPO_LENGTH = 3;
const MIN_JOINED_WORDS_LENGTH = 5;
/** Adding or replacing a letter in a shorter keyword often gives another word: rope, robe. */
const MIN_LENGTH_FOR_NEW_LETTER = 5;

/** True when one insertion, deletion, substitution or transposition turns word into keyword. */
function isOneEditApart(word: string, keyword: string): boolean {
  let index = 0;
  while (index < word.length && word[index] === keyword[index]) index += 1;
  if (word.length > keyword.length) return word.slice(index + 1) === keyword.slice(index);
  if (word.length < keyword.length) return word.slice(index) === keyword.slice(index + 1);

  const isTransposed = word[index] === keyword[index + 1] && word[index + 1] === keyword[index];
  return word.endsWith(keyword.slice(index + (isTransposed ? 2 : 1)));
}

function isTypoOf(word: string, keyword: string): boolean {
  if (Math.abs(word.length - keyword.length) > 1 || !isOneEditApart(word, keyword)) return false;
  return (
    keyword.length >= MIN_LENGTH_FOR_NEW_LETTER ||
    [...word].every((letter) => letter === '*' || keyword.includes(letter))
  );
}

/**
 * Creates a function from a word to the intended words: one keyword for a typo, two for a missing
 * space ("killmyself"), and otherwise the word itself. The first letter is assumed correct.
 */
export function createSpellingCorrector(vocabulary: Vocabulary): (word: string) => string[] {
  const keywords = new Set(vocabulary.keywords);
  const otherWords = new Set(vocabulary.otherWords);
  const keywordsByInitial = new Map<string, string[]>();
  for (const keyword of keywords) {
    const sameInitialKeywords = keywordsByInitial.get(keyword.charAt(0)) ?? [];
    sameInitialKeywords.push(keyword);
    keywordsByInitial.set(keyword.charAt(0), sameInitialKeywords);
  }

  return (word) => {
    if (word.length < MIN_TYPO_LENGTH || keywords.has(word) || otherWords.has(word)) return [word];

    const candidates = keywordsByInitial.get(word.charAt(0)) ?? [];
    const correction = candidates.find((keyword) => isTypoOf(word, keyword));
    if (correction) return [correction];
    if (word.length < MIN_JOINED_WORDS_LENGTH) return [word];

    const prefix = candidates.find(
      (keyword) => word.startsWith(keyword) && keywords.has(word.slice(keyword.length)),
    );
    return prefix ? [prefix, word.slice(prefix.length)] : [word];
  };
}
