import { createRuleFinder } from './rule-finder';
import { SELF_HARM_EXEMPTIONS } from './self-harm/exemptions';
import { SELF_HARM_RULES } from './self-harm/rules';

const findRule = createRuleFinder(SELF_HARM_RULES, SELF_HARM_EXEMPTIONS);

/** Returns true when text suggests that its writer is at risk of suicide or self-injury. */
export function detectSelfHarm(text: string): boolean {
  return findRule(text) !== null;
}
