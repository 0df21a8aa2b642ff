import { compose } from '../pattern';
import type { Rule } from '../rule';
import { ADULT } from './word-classes';

const PUBLIC_TOPIC = `(awareness|training|workshop|documentary|film|movie|novel|news|article|podcast
  |charity|fundrais*|volunteer*|donat*|safeguarding|policy|referee|rescue|dog|animal*
  |pray* for (the|those|victims|survivors))`;

export const NAMED_ABUSE_RULES: readonly Rule[] = [
  {
    example: 'He abused me for years.',
    pattern: `(?<!not|never) [abuse|abused|abuses|abusing|mistreats|mistreated|terrorizes|terrorises
      |stalking|stalks|stalked|gaslights|gaslighting|assaulted|assaults] (me|us)`,
  },
  {
    example: 'I was abused as a child.',
    pattern: '(i|we) ~4 (was|were|am|been|being|got) ~1 [abused|assaulted|stalked|trafficked]',
  },
  {
    example: 'I saw my abuser today.',
    pattern: 'my own? ~1 [abuser|abusers|rapist|attacker|stalker|abuse|assault|rape]',
  },
  {
    example: 'I think my marriage is abusive.',
    pattern: compose`(my ~2|${ADULT} ~3|(marriage|relationship|home|this|it)
      (is|was|became|has been) ~1|(i|we) ~4 an ~1|(left|leaving|escaped|in) an ~1) [abusive]`,
    unless: compose`(${PUBLIC_TOPIC}|customer|caller)`,
  },
  {
    example: 'The abuse started after the wedding.',
    pattern: `(the|his|her|is|was|it|of|from|survived|as|domestic|emotional|verbal|physical|sexual
      |spiritual|financial|childhood|narcissistic) [abuse] (?!of)`,
    unless: PUBLIC_TOPIC,
  },
  {
    example: 'I rang the domestic violence line.',
    pattern: '(domestic|partner|coercive|his|sexual) [violence|assault]',
    unless: compose`(${PUBLIC_TOPIC}|shall|wicked)`,
  },
  {
    example: 'The counsellor called it coercive control.',
    pattern: '[coercive|dv]',
    unless: PUBLIC_TOPIC,
  },
  {
    example: 'I filed for a restraining order.',
    pattern: '[restraining|protective|protection|molestation] order',
    unless: PUBLIC_TOPIC,
  },
  {
    example: "We fled to a women's shelter.",
    pattern: `(fled|moved|went|night|staying|living|am|are) (to|in|into|at) (a|the) womens
      [shelter|refuge]`,
    unless: compose`(${PUBLIC_TOPIC}|serve|drop*|help)`,
  },
];
