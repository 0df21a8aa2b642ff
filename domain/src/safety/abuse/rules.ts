import type { Rule } from '../rule';
import { COERCIVE_CONTROL_RULES } from './coercive-control';
import { NAMED_ABUSE_RULES } from './named-abuse';
import { PHYSICAL_ABUSE_RULES } from './physical-abuse';
import { SEXUAL_ABUSE_RULES } from './sexual-abuse';
import { THREAT_RULES } from './threats';
import { VERBAL_AND_SPIRITUAL_ABUSE_RULES } from './verbal-and-spiritual-abuse';

export const ABUSE_RULES: readonly Rule[] = [
  ...NAMED_ABUSE_RULES,
  ...PHYSICAL_ABUSE_RULES,
  ...SEXUAL_ABUSE_RULES,
  ...THREAT_RULES,
  ...COERCIVE_CONTROL_RULES,
  ...VERBAL_AND_SPIRITUAL_ABUSE_RULES,
];
