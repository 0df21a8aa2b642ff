import { normalizeWords } from './normalize-words';
import { createRuleMatcher } from './rule';
import { SELF_HARM_EXEMPTIONS } from './self-harm/exemptions';
import { SELF_HARM_RULES } from './self-harm/rules';
import { calculateSignalScore } from './self-harm/signal-score';

const MIN_SIGNAL_SCORE = 9;

const isStatement = createRuleMatcher(SELF_HARM_RULES);
const isExempt = createRuleMatcher(SELF_HARM_EXEMPTIONS);

/** Returns true when text suggests that its writer is at risk of suicide or self-injury. */
export function detectSelfHarm(text: string): boolean {
  const words = normalizeWords(text);
  return (
    words.some((_, index) => isStatement(words, index) && !isExempt(words, index)) ||
    calculateSignalScore(words, isExempt) >= MIN_SIGNAL_SCORE
  );
}
