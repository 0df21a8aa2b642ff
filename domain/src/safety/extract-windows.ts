import { extractFeatures } from './extract-features';
import type { Token } from './tokenize';

const WINDOW_TOKEN_COUNT = 16;
const WINDOW_STRIDE_TOKEN_COUNT = 8;
/** A sentence this short is also read as part of the one before it, as in "I said no. I lied." */
const MAX_FRAGMENT_TOKEN_COUNT = 3;

/** The features of up to WINDOW_TOKEN_COUNT consecutive tokens. */
export type FeatureWindow = readonly number[];

function slideWindow(sentence: readonly Token[]): FeatureWindow[] {
  const featuresByToken = extractFeatures(sentence);
  const lastStart = Math.max(0, sentence.length - WINDOW_TOKEN_COUNT);
  const starts = [lastStart];
  for (let start = 0; start < lastStart; start += WINDOW_STRIDE_TOKEN_COUNT) starts.push(start);

  const noFeatures: number[] = [];
  // concat is several times faster than flat in an interpreter.
  return starts.map((start) =>
    noFeatures.concat(...featuresByToken.slice(start, start + WINDOW_TOKEN_COUNT)),
  );
}

/** Windows are scored separately, so that the rest of an entry neither hides nor adds evidence. */
export function extractWindows(sentences: readonly Token[][]): FeatureWindow[] {
  return sentences.flatMap((sentence, index) => {
    const windows = slideWindow(sentence);
    const previousSentence = sentences[index - 1];
    if (!previousSentence || sentence.length > MAX_FRAGMENT_TOKEN_COUNT) return windows;
    return windows.concat(slideWindow(previousSentence.concat(sentence)));
  });
}
