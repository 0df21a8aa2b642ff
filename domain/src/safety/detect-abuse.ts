import { ABUSE_EXEMPTIONS } from './abuse/exemptions';
import { ABUSE_RULES } from './abuse/rules';
import { normalizeWords } from './normalize-words';
import { createRuleMatcher } from './rule';

const isStatement = createRuleMatcher(ABUSE_RULES);
const isExempt = createRuleMatcher(ABUSE_EXEMPTIONS);

/** Returns true when text suggests that its writer is or was abused. */
export function detectAbuse(text: string): boolean {
  const words = normalizeWords(text);
  return words.some((_, index) => isStatement(words, index) && !isExempt(words, index));
}
