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
  wordIndex: number;
  sentenceIndex: number;
  signal: Signal;
}

const MAX_WORD_DISTANCE = 18;
/** A new sentence often changes the topic, so its signals count for less. */
const ADJACENT_SENTENCE_FACTOR = 0.25;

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
  let sentenceIndex = 0;
  words.forEach((word, wordIndex) => {
    if (word === '.') sentenceIndex += 1;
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
    if (!isMasked) matches.push({ wordIndex, sentenceIndex, signal: phrase.signal });
  });
  return matches;
}

/** Each signal counts once, in full if any of its matches is in the anchor's sentence. */
function sumWeights(matches: readonly SignalMatch[], anchor: SignalMatch): number {
  const factors = new Map<Signal, number>();
  for (const { signal, wordIndex, sentenceIndex } of matches) {
    const sentenceDistance = Math.abs(sentenceIndex - anchor.sentenceIndex);
    if (sentenceDistance > 1 || Math.abs(wordIndex - anchor.wordIndex) > MAX_WORD_DISTANCE)
      continue;
    if (sentenceDistance === 0) factors.set(signal, 1);
    else if (!factors.has(signal)) factors.set(signal, ADJACENT_SENTENCE_FACTOR);
  }
  return [...factors].reduce((sum, [signal, factor]) => sum + signal.weight * factor, 0);
}

/** Returns the highest sum of signal weights around any one anchor, or 0 if none is positive. */
export function calculateSignalScore(words: readonly string[], isExempt: WordPredicate): number {
  const matches = findSignals(words, isExempt);
  return matches.reduce((highestScore, match, index) => {
    if (!match.signal.isAnchor) return highestScore;
    const start = Math.max(0, index - MAX_WORD_DISTANCE);
    const nearbyMatches = matches.slice(start, index + MAX_WORD_DISTANCE + 1);
    return Math.max(highestScore, sumWeights(nearbyMatches, match));
  }, 0);
}
