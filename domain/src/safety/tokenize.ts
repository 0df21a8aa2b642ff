import type { Vocabulary } from './correct-spelling';
import { hashText } from './feature-hash';
import { createTextNormalizer } from './normalize-text';

/** The label of a word that positive cases seldom use. Such a word suggests an everyday topic. */
export const RARE_LABEL = hashText('RARE');

export interface Lexicon extends Vocabulary {
  keywordStems: readonly string[];
  /** Normalized phrases by word class, by group of related classes. */
  wordClasses: Record<string, Record<string, readonly string[]>>;
}

/** A stem, or a phrase of a word class. Each field is a hash. */
export interface Token {
  text: number;
  /** The name of the word class. Outside any class, it is text for a keyword, else RARE_LABEL. */
  label: number;
  /** The group of the word class; null outside any class. */
  group: number | null;
}

/** Returns the tokens of each sentence of text. */
export type Tokenizer = (text: string) => Token[][];

interface TrieNode {
  token?: Token;
  children?: Map<string | undefined, TrieNode>;
}

export function createToken(stem: string, label = hashText(stem)): Token {
  return { text: hashText(stem), label, group: null };
}

function insertToken(root: TrieNode, stems: readonly string[], token: Token): void {
  let node = root;
  for (const stem of stems) {
    node.children ??= new Map();
    const child = node.children.get(stem) ?? {};
    node.children.set(stem, child);
    node = child;
  }
  node.token = token;
}

function buildTokenTrie({ keywordStems, wordClasses }: Lexicon): TrieNode {
  const root: TrieNode = {};
  for (const stem of keywordStems) insertToken(root, [stem], createToken(stem));
  for (const [groupName, phrasesByClass] of Object.entries(wordClasses)) {
    const group = hashText(groupName);
    for (const [className, phrases] of Object.entries(phrasesByClass)) {
      const label = hashText(className);
      for (const phrase of phrases) {
        insertToken(root, phrase.split(' '), { text: hashText(phrase), label, group });
      }
    }
  }
  return root;
}

/** Reads the longest phrase at each position of stems, or else one stem. */
function tokenizeSentence(root: TrieNode, stems: readonly string[]): Token[] {
  const tokens: Token[] = [];
  let end = 0;
  stems.forEach((stem, start) => {
    if (start < end) return;
    let token: Token | undefined;
    let node = root.children?.get(stem);
    for (let index = start + 1; node; index += 1) {
      if (node.token) {
        token = node.token;
        end = index;
      }
      node = node.children?.get(stems[index]);
    }
    tokens.push(token ?? createToken(stem, RARE_LABEL));
  });
  return tokens;
}

export function createTokenizer(lexicon: Lexicon): Tokenizer {
  const normalizeText = createTextNormalizer(lexicon);
  const tokenTrie = buildTokenTrie(lexicon);
  return (text) => normalizeText(text).map((stems) => tokenizeSentence(tokenTrie, stems));
}
