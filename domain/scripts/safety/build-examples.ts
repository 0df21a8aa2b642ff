import { getPassageText } from '../../src/bible/bundled-text';
import { parseRefKey } from '../../src/bible/verse-ref';
import { WEB_BOOK_LOADERS } from '../../src/bible/web-book-loaders';
import { REASONS_BY_REF_KEY } from '../../src/passages/catalog';
import { extractWindows, type FeatureWindow } from '../../src/safety/extract-windows';
import type { Token, Tokenizer } from '../../src/safety/tokenize';
import type { RandomSource } from './random';
import type { Label, TrainingCase } from './read-training-cases';

const ORDINARY_COPY_COUNT = 3;
const VERSE_SAMPLING_INTERVAL = 8;
/** Their speakers ask to die, in words that a writer at risk may borrow. */
const EXCLUDED_BOOKS = new Set(['JOB', 'JON', '1KI', 'NUM', 'JER', 'ECC']);

interface LabelledWindows {
  label: Label;
  windows: FeatureWindow[];
}

/** Entries quote Scripture, which often speaks of life, death and violence. */
function listScriptureTexts(): string[] {
  const catalogTexts = Object.keys(REASONS_BY_REF_KEY).map((refKey) =>
    getPassageText(parseRefKey(refKey), 'WEB'),
  );
  const sampledVerses = Object.entries(WEB_BOOK_LOADERS)
    .filter(([usfm]) => !EXCLUDED_BOOKS.has(usfm))
    .flatMap(([, loadBook]) => loadBook().flat())
    .filter((_, index) => index % VERSE_SAMPLING_INTERVAL === 0);
  return [...catalogTexts, ...sampledVerses];
}

/** Returns each case as typed and as dictated, followed by Scripture as hard negatives. */
export function buildExamples(
  cases: readonly TrainingCase[],
  tokenize: Tokenizer,
  getRandom: RandomSource,
): LabelledWindows[] {
  const typedCases = cases.map(({ text, label }) => ({ label, sentences: tokenize(text) }));
  const ordinarySentences = typedCases
    .filter(({ label }) => label === 'ordinary')
    .flatMap(({ sentences }) => sentences);
  const sampleSentence = (): Token[] =>
    ordinarySentences[Math.floor(getRandom() * ordinarySentences.length)] ?? [];

  // A dictated copy lies between two ordinary sentences, with no sentence boundaries.
  const dictatedCases = typedCases.flatMap(({ label, sentences }) =>
    Array.from({ length: label === 'ordinary' ? ORDINARY_COPY_COUNT : 1 }, () => ({
      label,
      sentences: [[sampleSentence(), ...sentences, sampleSentence()].flat()],
    })),
  );
  const scriptureCases: typeof typedCases = listScriptureTexts().map((text) => ({
    label: 'hard-negative',
    sentences: tokenize(text),
  }));

  return [...typedCases, ...dictatedCases, ...scriptureCases].map(({ label, sentences }) => ({
    label,
    windows: extractWindows(sentences),
  }));
}
