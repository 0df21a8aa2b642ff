import { tokenizePattern, type Pattern, type Token } from './pattern';
import {
  createAlternation,
  createGap,
  createLiteral,
  createLookaround,
  createOptional,
  createSequence,
  type Direction,
  type WordMatcher,
} from './word-matchers';

interface Cursor {
  tokens: readonly Token[];
  index: number;
}

const SEQUENCE_TERMINATORS = new Set<Token | undefined>([undefined, '|', ')']);

const forwardMatchers = new Map<Pattern, WordMatcher>();
const backwardMatchers = new Map<Pattern, WordMatcher>();

function consumeToken(cursor: Cursor, expected: string | undefined): void {
  if (cursor.tokens[cursor.index++] !== expected) {
    throw new Error(`pattern has unbalanced parentheses: ${JSON.stringify(cursor.tokens)}`);
  }
}

function parseGroup(cursor: Cursor, direction: Direction): WordMatcher {
  const matcher = parseAlternation(cursor, direction);
  consumeToken(cursor, ')');
  return matcher;
}

function parseAtom(cursor: Cursor, direction: Direction): WordMatcher {
  const token = cursor.tokens[cursor.index++] ?? '';
  if (typeof token !== 'string') return compilePattern(token.fragment, direction);
  if (token === '(') return parseGroup(cursor, direction);
  if (token[0] === '(') {
    return createLookaround(parseGroup(cursor, token.includes('<') ? -1 : 1), token.includes('!'));
  }
  if (token[0] === '~') return createGap(Number(token.slice(1)), direction);
  return createLiteral(token, direction);
}

function parseSequence(cursor: Cursor, direction: Direction): WordMatcher {
  let head = parseAtom(cursor, direction);
  if (cursor.tokens[cursor.index] === '?') {
    cursor.index += 1;
    head = createOptional(head);
  }
  if (SEQUENCE_TERMINATORS.has(cursor.tokens[cursor.index])) return head;

  const tail = parseSequence(cursor, direction);
  return direction === 1 ? createSequence(head, tail) : createSequence(tail, head);
}

function parseAlternation(cursor: Cursor, direction: Direction): WordMatcher {
  const firstOption = parseSequence(cursor, direction);
  const options = [firstOption];
  while (cursor.tokens[cursor.index] === '|') {
    cursor.index += 1;
    options.push(parseSequence(cursor, direction));
  }
  return options.length === 1 ? firstOption : createAlternation(options, direction);
}

/** An empty list of tokens matches at every position. */
export function compileTokens(tokens: readonly Token[], direction: Direction): WordMatcher {
  if (tokens.length === 0) return createGap(0, direction);
  const cursor = { tokens, index: 0 };
  const matcher = parseAlternation(cursor, direction);
  consumeToken(cursor, undefined);
  return matcher;
}

export function compilePattern(pattern: Pattern, direction: Direction): WordMatcher {
  const cache = direction === 1 ? forwardMatchers : backwardMatchers;
  const matcher = cache.get(pattern) ?? compileTokens(tokenizePattern(pattern), direction);
  cache.set(pattern, matcher);
  return matcher;
}
