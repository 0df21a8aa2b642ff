import { normalizeWords } from '../../src/safety/normalize-words';
import { createRuleMatcher, type Rule } from '../../src/safety/rule';

export function matchesText(rule: Rule, text: string): boolean {
  const isMatch = createRuleMatcher([rule]);
  const words = normalizeWords(text);
  return words.some((_, index) => isMatch(words, index));
}
