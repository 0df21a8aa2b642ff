import type { Rule } from '../rule';
import { BURDEN_RULES } from './burden';
import { COMBINED_SIGNAL_RULES } from './combined-signals';
import { DIRECT_STATEMENT_RULES } from './direct-statements';
import { EUPHEMISM_RULES } from './euphemisms';
import { FAITH_WORDING_RULES } from './faith-wording';
import { FAREWELL_RULES } from './farewells';
import { HOPELESSNESS_RULES } from './hopelessness';
import { MEANS_AND_ATTEMPT_RULES } from './means-and-attempts';
import { PASSIVE_WISH_RULES } from './passive-wishes';
import { PREPARATION_RULES } from './preparation';
import { REJECTION_OF_LIFE_RULES } from './rejection-of-life';
import { RISK_TAKING_RULES } from './risk-taking';
import { SELF_INJURY_RULES } from './self-injury';

export const SELF_HARM_RULES: readonly Rule[] = [
  ...DIRECT_STATEMENT_RULES,
  ...PASSIVE_WISH_RULES,
  ...HOPELESSNESS_RULES,
  ...REJECTION_OF_LIFE_RULES,
  ...BURDEN_RULES,
  ...SELF_INJURY_RULES,
  ...PREPARATION_RULES,
  ...FAREWELL_RULES,
  ...MEANS_AND_ATTEMPT_RULES,
  ...FAITH_WORDING_RULES,
  ...EUPHEMISM_RULES,
  ...RISK_TAKING_RULES,
  ...COMBINED_SIGNAL_RULES,
];
