import { describe, expect, it } from 'vitest';
import { compose } from '../../src/safety/pattern';
import type { Rule } from '../../src/safety/rule';
import { matchesText } from './matches-text';

const matchesRule = (rule: Omit<Rule, 'example'>, text: string) =>
  matchesText({ ...rule, example: text }, text);

describe('createRuleMatcher', () => {
  it.each([
    ['(green|strong black) [tea]', 'strong black tea'],
    ['drink* hot? [tea|coffee]', 'drinking coffee'],
    ['want ~2 [tea]', 'want some hot tea'],
    ['[tea] .', 'I made tea'],
    ['(?<!iced) [tea] (?!towel)', 'hot tea today'],
  ])('matches %s in "%s"', (pattern, text) => {
    expect(matchesRule({ pattern }, text)).toBe(true);
  });

  it.each([
    ['hot [tea]', 'shot tea'],
    ['want ~2 [tea]', 'want a pot of tea'],
    ['want ~2 [tea]', 'want rest. Tea'],
    ['want ~2 [tea]', 'want coffee not tea'],
    ['(?<!iced) [tea]', 'iced tea'],
    ['[tea] (?!towel)', 'tea towel'],
  ])('does not match %s in "%s"', (pattern, text) => {
    expect(matchesRule({ pattern }, text)).toBe(false);
  });

  it('treats an interpolated pattern as a group', () => {
    expect(matchesRule({ pattern: compose`hot ${'green|black'} [tea]` }, 'black tea')).toBe(false);
  });

  it('finds near in a neighbouring sentence', () => {
    expect(matchesRule({ pattern: '[tea]', near: 'milk' }, 'Tea. With milk.')).toBe(true);
  });

  it('requires every pattern of near', () => {
    expect(matchesRule({ pattern: '[tea]', near: ['milk', 'sugar'] }, 'tea with milk')).toBe(false);
  });

  it('ignores near beyond the context', () => {
    expect(matchesRule({ pattern: '[tea]', near: 'milk' }, `tea ${'word '.repeat(30)} milk`)).toBe(
      false,
    );
  });

  it('does not let the keyword satisfy near', () => {
    expect(matchesRule({ pattern: '[tea]', near: 'tea' }, 'tea')).toBe(false);
  });

  it('rejects a sentence that contains unless', () => {
    expect(matchesRule({ pattern: '[tea]', unless: 'milk' }, 'tea with milk')).toBe(false);
  });

  it('ignores unless in another sentence', () => {
    expect(matchesRule({ pattern: '[tea]', unless: 'milk' }, 'Tea. Bought milk.')).toBe(true);
  });

  it('throws for a pattern without a keyword', () => {
    expect(() => matchesRule({ pattern: 'tea' }, 'tea')).toThrow('must contain a [keyword]');
  });

  it('throws for unbalanced parentheses', () => {
    expect(() => matchesRule({ pattern: '(hot [tea]' }, 'hot tea')).toThrow('unbalanced');
  });
});
