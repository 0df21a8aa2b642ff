import { compilePattern, compileTokens } from './compile-pattern';
import { listKeywords, tokenizePattern, type Pattern, type Token } from './pattern';
import type { WordMatcher } from './word-matchers';

export interface Rule {
  /** A sentence that the rule matches. The tests check every example. */
  example: string;
  /** Contains exactly one [keyword], outside any group. */
  pattern: Pattern;
  /** Must all match within CONTEXT_WORD_COUNT words of the keyword, which they write as _. */
  near?: Pattern | Pattern[];
  /** Must not match in the keyword's sentence. Other sentences cannot explain a statement away. */
  unless?: Pattern;
}

export type WordPredicate = (words: readonly string[], index: number) => boolean;

const CONTEXT_WORD_COUNT = 24;
const KEYWORD_PLACEHOLDER = '_';

/** Replaces the keyword, so that a word cannot corroborate itself. */
function getContext(words: readonly string[], index: number): string[] {
  const start = Math.max(0, index - CONTEXT_WORD_COUNT);
  const context = words.slice(start, index + CONTEXT_WORD_COUNT + 1);
  context[index - start] = KEYWORD_PLACEHOLDER;
  return context;
}

function trimToSentence(context: readonly string[]): string[] {
  const keywordIndex = context.indexOf(KEYWORD_PLACEHOLDER);
  const start = Math.max(0, context.lastIndexOf('.', keywordIndex));
  const end = context.indexOf('.', keywordIndex);
  return context.slice(start, end === -1 ? context.length : end + 1);
}

function containsPattern(words: readonly string[], pattern: Pattern): boolean {
  const matcher = compilePattern(pattern, 1);
  return words.some((_, position) => matcher.findEnds(words, position).length > 0);
}

/** Compiles each side of the keyword on first use, since most entries reach few rules. */
function createPredicate({ pattern, near = [], unless }: Rule): WordPredicate {
  let tokens: Token[] | undefined;
  let before: WordMatcher | undefined;
  let after: WordMatcher | undefined;
  return (words, index) => {
    tokens ??= tokenizePattern(pattern);
    after ??= compileTokens(tokens.slice(tokens.indexOf(']') + 1), 1);
    if (after.findEnds(words, index + 1).length === 0) return false;
    before ??= compileTokens(tokens.slice(0, tokens.indexOf('[')), -1);
    if (before.findEnds(words, index).length === 0) return false;

    const context = getContext(words, index);
    return (
      [near].flat().every((required) => containsPattern(context, required)) &&
      (unless === undefined || !containsPattern(trimToSentence(context), unless))
    );
  };
}

function indexByKeyword(rules: readonly Rule[]): Map<string | undefined, WordPredicate[]> {
  const predicates = new Map<string | undefined, WordPredicate[]>();
  for (const rule of rules) {
    const isMatch = createPredicate(rule);
    for (const keyword of listKeywords(rule.pattern)) {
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
