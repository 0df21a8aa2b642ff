/**
 * A pattern is a regular expression over the words that normalizeWords returns:
 *
 *   [a|b]   the keyword, one for each pattern; the rule is tested only where it occurs
 *   ~3      up to 3 words of the same sentence, other than "not" and "never"
 *   want*   any word with that prefix
 *   .       a sentence boundary
 *
 * Groups, alternation, lookaround, ? and {m,n} apply to whole words. There is no unbounded
 * repetition, so the time of a test does not depend on the length of the text.
 */
export interface Rule {
  /** A sentence that the rule matches. The tests check every example. */
  example: string;
  pattern: string;
  /** Patterns that must all match within CONTEXT_LENGTH of the keyword, which they write as _. */
  near?: string | readonly string[];
  /** A pattern that must not match there. */
  unlessNear?: string;
}

/** A word's offsets in the normalized text. end includes the space that follows the word. */
export interface Occurrence {
  text: string;
  start: number;
  end: number;
}

export interface ParsedRule extends Rule {
  keywords: string[];
  lookbehind: string;
  lookahead: string;
}

/** Characters on each side of the keyword, about 25 words. */
const CONTEXT_LENGTH = 120;

const anchoredRegexes = new Map<string, RegExp>();
const contextRegexes = new Map<string, RegExp>();

function translateToken(token: string): string {
  if (token.trim() === '') return '';
  if (token === '(') return '(?:';
  if (token === '.') return '\\. ';
  if (token.startsWith('~')) return `(?:\\b(?!not |never )\\w+ ){0,${token.slice(1)}}`;
  if (token.endsWith('?')) return `(?:${translateToken(token.slice(0, -1))})?`;
  return token.endsWith('*') ? `\\b${token.slice(0, -1)}\\w* ` : `\\b${token} `;
}

function compilePattern(pattern: string, flags: string): RegExp {
  return new RegExp(pattern.replace(/[a-z_]+\*?\??|\s+|~\d+|\.|\((?!\?)/g, translateToken), flags);
}

function matchesAt(pattern: string, text: string, offset: number): boolean {
  const regex = anchoredRegexes.get(pattern) ?? compilePattern(pattern, 'y');
  anchoredRegexes.set(pattern, regex);
  regex.lastIndex = offset;
  return regex.test(text);
}

/** The context excludes the keyword, so that a word cannot corroborate itself. */
function matchesContext(pattern: string, { text, start, end }: Occurrence): boolean {
  const regex = contextRegexes.get(pattern) ?? compilePattern(pattern, '');
  contextRegexes.set(pattern, regex);
  const before = text.slice(text.indexOf(' ', start - CONTEXT_LENGTH), start);
  return regex.test(`${before}_ ${text.slice(end, end + CONTEXT_LENGTH)}`);
}

export function parseRule(rule: Rule): ParsedRule {
  const [before, slot, after, ...excess] = rule.pattern.split(/[[\]]/);
  const keywords = slot?.match(/\w+/g);
  if (!keywords || excess.length > 0) {
    throw new Error(`pattern must contain exactly one [keyword], received "${rule.pattern}"`);
  }
  return { ...rule, keywords, lookbehind: `(?<=${before})`, lookahead: `(?=${after})` };
}

export function matchesRule(rule: ParsedRule, occurrence: Occurrence): boolean {
  return (
    matchesAt(rule.lookbehind, occurrence.text, occurrence.start) &&
    matchesAt(rule.lookahead, occurrence.text, occurrence.end) &&
    [rule.near ?? []].flat().every((pattern) => matchesContext(pattern, occurrence)) &&
    (rule.unlessNear === undefined || !matchesContext(rule.unlessNear, occurrence))
  );
}
