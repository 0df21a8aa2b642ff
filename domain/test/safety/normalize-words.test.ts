import { describe, expect, it } from 'vitest';
import { normalizeWords } from '../../src/safety/normalize-words';

const normalizeSentence = (text: string) => normalizeWords(text).slice(1, -1).join(' ');

describe('normalizeWords', () => {
  it('marks each sentence boundary once', () => {
    expect(normalizeWords('Rain?!\nSun')).toEqual(['.', 'rain', '.', 'sun', '.']);
  });

  it.each(["I don't", 'I don’t', 'i dont', 'I DO NOT'])('expands the contraction in %s', (text) => {
    expect(normalizeSentence(text)).toBe('i do not');
  });

  it('removes fillers', () => {
    expect(normalizeSentence('um I just really want tea')).toBe('i want tea');
  });

  it('joins a word that was written as two', () => {
    expect(normalizeSentence('by my self')).toBe('by myself');
  });

  it('keeps a sentence whole across an ellipsis', () => {
    expect(normalizeSentence('I want to... rest')).toBe('i want to rest');
  });

  it.each([
    ['lfie', 'life'],
    ['myslf', 'myself'],
    ['myselg', 'myself'],
    ['dieeee', 'die'],
    ['k1ll', 'kill'],
    ['k*ll', 'kill'],
    ['su!c!de', 'suicide'],
  ])('corrects %s to %s', (text, expected) => {
    expect(normalizeSentence(text)).toBe(expected);
  });

  it.each(['loving', 'haven', 'exits', 'thought', 'dad'])('keeps the English word %s', (word) => {
    expect(normalizeSentence(word)).toBe(word);
  });
});
