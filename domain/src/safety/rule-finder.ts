import { normalizeWords } from './normalize-words';
import { matchesRule, parseRule, type ParsedRule, type Rule } from './rule';

type RuleIndex = Map<string, ParsedRule[]>;

function indexByKeyword(rules: readonly Rule[]): RuleIndex {
  const index: RuleIndex = new Map();
  for (const rule of rules.map(parseRule)) {
    for (const keyword of rule.keywords) index.set(keyword, [...(index.get(keyword) ?? []), rule]);
  }
  return index;
}

/**
 * Creates a function that returns the first rule to match a text. An exemption masks only the
 * keyword occurrence that it matches, so a statement next to an idiom is still found.
 */
export function createRuleFinder(
  rules: readonly Rule[],
  exemptions: readonly Rule[],
): (text: string) => Rule | null {
  let ruleIndex: RuleIndex | undefined;
  let exemptionIndex: RuleIndex | undefined;

  return (rawText) => {
    ruleIndex ??= indexByKeyword(rules);
    exemptionIndex ??= indexByKeyword(exemptions);
    const words = normalizeWords(rawText);
    const text = ` ${words.join(' ')} `;

    let end = 1;
    for (const word of words) {
      const start = end;
      end += word.length + 1;
      const candidates = ruleIndex.get(word);
      if (!candidates) continue;

      const occurrence = { text, start, end };
      const isMatch = (rule: ParsedRule): boolean => matchesRule(rule, occurrence);
      const match = candidates.find(isMatch);
      if (match && !exemptionIndex.get(word)?.some(isMatch)) return match;
    }
    return null;
  };
}
