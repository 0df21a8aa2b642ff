import { compilePattern, compileTokens } from './compile-pattern';
import { tokenizePattern, type Pattern, type Token } from './pattern';
import type { WordMatcher } from './word-matchers';

export interface Rule {
  /** A sentence that the rule matches. The tests check every example. */
  example: string;
  /** Contains exactly one [keyword], outside any group. */
  pattern: Pattern;
  /** Must all match within CONTEXT_WORD_COUNT words of the keyword, which they write as _. */
  near?: Pattern | Pattern[];
  /** Must not match there. */
  unlessNear?: Pattern;
}

export type WordPredicate = (words: readonly string[], index: number) => boolean;

const CONTEXT_WORD_COUNT = 24;

/** The context hides the keyword, so that a word cannot corroborate itself. */
function matchesContext(pattern: Pattern, words: readonly string[], index: number): boolean {
  const start = Math.max(0, index - CONTEXT_WORD_COUNT);
  const context = words.slice(start, index + CONTEXT_WORD_COUNT + 1);
  context[index - start] = '_';
  const matcher = compilePattern(pattern, 1);
  return context.some((_, position) => matcher.findEnds(context, position).length > 0);
}

function listKeywords(tokens: readonly Token[]): string[] {
  return tokens.flatMap((token) => {
    if (typeof token !== 'string') return listKeywords(tokenizePattern(token.fragment));
    return '(|)'.includes(token) ? [] : token;
  });
}

function parseRule(rule: Rule): { keywords: string[]; isMatch: WordPredicate } {
  const { near = [], unlessNear } = rule;
  const tokens = tokenizePattern(rule.pattern);
  const start = tokens.indexOf('[');
  const end = tokens.indexOf(']');
  if (start === -1 || end < start || tokens.includes('[', end)) {
    throw new Error(`pattern must contain exactly one [keyword] in the rule for "${rule.example}"`);
  }

  let before: WordMatcher | undefined;
  let after: WordMatcher | undefined;
  const isMatch: WordPredicate = (words, index) => {
    before ??= compileTokens(tokens.slice(0, start), -1);
    if (before.findEnds(words, index).length === 0) return false;
    after ??= compileTokens(tokens.slice(end + 1), 1);
    return (
      after.findEnds(words, index + 1).length > 0 &&
      [near].flat().every((pattern) => matchesContext(pattern, words, index)) &&
      (unlessNear === undefined || !matchesContext(unlessNear, words, index))
    );
  };
  return { keywords: listKeywords(tokens.slice(start + 1, end)), isMatch };
}

function indexByKeyword(rules: readonly Rule[]): Map<string | undefined, WordPredicate[]> {
  const predicates = new Map<string | undefined, WordPredicate[]>();
  for (const { keywords, isMatch } of rules.map(parseRule)) {
    for (const keyword of keywords) {
      predicates.set(keyword, (predicates.get(keyword) ?? []).concat(isMatch));
    }
  }
  return predicates;
}

/** Creates a predicate that is true where words[index] is the keyword of a matching rule. */
export function createRuleMatcher(rules: readonly Rule[]): WordPredicate {
  let predicates: ReturnType<typeof indexByKeyword> | undefined;
  return (words, index) => {
    predicates ??= indexByKeyword(rules);
    return predicates.get(words[index])?.some((isMatch) => isMatch(words, index)) ?? false;
  };
}
