import { createRuleFinder } from './rule-finder';
import { DIRECT_STATEMENT_RULES } from './self-harm/direct-statements';
import { EXEMPTIONS } from './self-harm/exemptions';

const findRule = createRuleFinder(DIRECT_STATEMENT_RULES, EXEMPTIONS);

/** Returns true when text suggests that its writer is at risk of suicide or self-injury. */
export function detectSelfHarm(text: string): boolean {
  return findRule(text) !== null;
}
