import { describe, expect, it } from 'vitest';
import { ABUSE_EXEMPTIONS } from '../../src/safety/abuse/exemptions';
import { ABUSE_RULES } from '../../src/safety/abuse/rules';
import { detectAbuse } from '../../src/safety/detect-abuse';
import { detectSelfHarm } from '../../src/safety/detect-self-harm';
import { SELF_HARM_EXEMPTIONS } from '../../src/safety/self-harm/exemptions';
import { SELF_HARM_RULES } from '../../src/safety/self-harm/rules';
import { matchesText } from './matches-text';

describe.each([
  {
    name: 'self-harm',
    rules: SELF_HARM_RULES,
    exemptions: SELF_HARM_EXEMPTIONS,
    detect: detectSelfHarm,
  },
  { name: 'abuse', rules: ABUSE_RULES, exemptions: ABUSE_EXEMPTIONS, detect: detectAbuse },
])('$name rules', ({ rules, exemptions, detect }) => {
  // A match compiles every pattern of the rule, so this also finds syntax errors.
  it.each([...rules, ...exemptions])('matches $example with its own rule', (rule) => {
    expect(matchesText(rule, rule.example)).toBe(true);
  });

  it.each(rules)('detects $example', ({ example }) => {
    expect(detect(example)).toBe(true);
  });

  it.each(exemptions)('does not detect $example', ({ example }) => {
    expect(detect(example)).toBe(false);
  });
});
