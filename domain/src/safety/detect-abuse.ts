import { EXEMPTIONS } from './abuse/exemptions';
import { PHYSICAL_ABUSE_RULES } from './abuse/physical-abuse';
import { createRuleFinder } from './rule-finder';

const findRule = createRuleFinder(PHYSICAL_ABUSE_RULES, EXEMPTIONS);

/** Returns true when text suggests that its writer is or was abused. */
export function detectAbuse(text: string): boolean {
  return findRule(text) !== null;
}
