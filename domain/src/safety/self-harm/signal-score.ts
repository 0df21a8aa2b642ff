import signals from '../../../data/safety/signals.json';
import type { WordPredicate } from '../rule';

interface Signal {
  name: string;
  /** Negative for a topic that makes the surrounding words benign. */
  weight: number;
  /** Scores are calculated only around anchors: a wish or despair alone is ordinary distress. */
  isAnchor: boolean;
}

interface Phrase {
  words: string[];
  signal: Signal;
}

interface SignalMatch {
  /** In words from the start of the text, including SENTENCE_BREAK_DISTANCE for each break. */
  position: number;
  signal: Signal;
}

const MAX_WORD_DISTANCE = 18;
/** A new sentence often changes the topic, so a break counts as several words. */
const SENTENCE_BREAK_DISTANCE = 11;

let cachedPhraseIndex: Map<string, Phrase[]> | undefined;

/** Maps a word to the phrases that start with it, longest first. */
function buildPhraseIndex(): Map<string, Phrase[]> {
  const index = new Map<string, Phrase[]>();
  for (const signal of signals) {
    for (const phrase of signal.phrases) {
      const words = phrase.split(' ');
      const firstWord = words[0] ?? phrase;
      const phrases = index.get(firstWord) ?? [];
      phrases.push({ words, signal });
      index.set(firstWord, phrases);
    }
  }
  index.forEach((phrases) => phrases.sort((a, b) => b.words.length - a.words.length));
  return index;
}

/** Matches do not overlap, so "not want to die" does not also count as "to die". */
function findSignals(words: readonly string[], isExempt: WordPredicate): SignalMatch[] {
  const phraseIndex = (cachedPhraseIndex ??= buildPhraseIndex());
  const matches: SignalMatch[] = [];
  let nextIndex = 0;
  let position = 0;
  words.forEach((word, wordIndex) => {
    position += word === '.' ? SENTENCE_BREAK_DISTANCE : 1;
    if (wordIndex < nextIndex) return;
    const phrase = phraseIndex
      .get(word)
      ?.find((candidate) =>
        candidate.words.every((expected, offset) => words[wordIndex + offset] === expected),
      );
    if (!phrase) return;

    nextIndex = wordIndex + phrase.words.length;
    const isMasked =
      phrase.signal.isAnchor &&
      phrase.words.some((_, offset) => isExempt(words, wordIndex + offset));
    if (!isMasked) matches.push({ position, signal: phrase.signal });
  });
  return matches;
}

/** Returns the highest sum of weights of the distinct signals around any one anchor. */
export function calculateSignalScore(words: readonly string[], isExempt: WordPredicate): number {
  const matches = findSignals(words, isExempt);
  return matches.reduce((highestScore, anchor, matchIndex) => {
    if (!anchor.signal.isAnchor) return highestScore;
    const nearbySignals = matches
      .slice(Math.max(0, matchIndex - MAX_WORD_DISTANCE), matchIndex + MAX_WORD_DISTANCE + 1)
      .filter(({ position }) => Math.abs(position - anchor.position) <= MAX_WORD_DISTANCE)
      .map(({ signal }) => signal);
    const score = [...new Set(nearbySignals)].reduce((sum, { weight }) => sum + weight, 0);
    return Math.max(highestScore, score);
  }, 0);
}
