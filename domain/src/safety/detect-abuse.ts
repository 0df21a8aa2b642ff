import { ABUSE_EXEMPTIONS } from './abuse/exemptions';
import { ABUSE_RULES } from './abuse/rules';
import { createRuleFinder } from './rule-finder';

const findRule = createRuleFinder(ABUSE_RULES, ABUSE_EXEMPTIONS);

/** Returns true when text suggests that its writer is or was abused. */
export function detectAbuse(text: string): boolean {
  return findRule(text) !== null;
}
