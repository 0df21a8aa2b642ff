import lexicon from '../../data/safety/lexicon.generated.json';
import { extractWindows, type FeatureWindow } from './extract-windows';
import { scoreWindows, type LinearModel } from './score-windows';
import { createTokenizer, type Tokenizer } from './tokenize';

/** Created on first use, to keep its lookup tables out of the app's startup. */
let tokenize: Tokenizer | undefined;
/** Callers run both detectors on one text in turn, so the second reuses the windows. */
let cache: { text: string; windows: FeatureWindow[] } | undefined;

/** Returns true when model scores any window of text above 0. */
export function classifyText(model: LinearModel, text: string): boolean {
  tokenize ??= createTokenizer(lexicon);
  if (cache?.text !== text) cache = { text, windows: extractWindows(tokenize(text)) };
  return scoreWindows(model, cache.windows) > 0;
}
