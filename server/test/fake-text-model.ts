import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { vi } from 'vitest';
import type { TextModel } from '../src/ports/text-model';

export const FIXED_REF_KEYS = ['PHP 4:6-7', '1PE 5:7', 'ISA 26:3'];

export const FIXED_TEXTS = {
  story: 'Adaeze mended the net.\n\n{{verse}}\n\nMr. Tanaka picked up the other end.',
  study: [
    '# Context',
    'A letter to friends.',
    '# Meaning',
    '{{verse}}',
    'Worry can be spoken aloud.',
    '# Reflect',
    '- What are you carrying?',
    '- Who could help?',
  ].join('\n'),
  prayer: '1. Lord, I am here.\n2. You see what I carry.\n3. I leave it with you. Amen.',
};

export function buildCandidates(refKeys: string[]) {
  return refKeys.map((refKey) => ({
    ...parseRefKey(refKey),
    reason: 'Peace in the middle of worry',
  }));
}

/** Returns fixed data. Each method is a mock, so a test can inspect it or override a response. */
export function createFakeTextModel() {
  return {
    recommendVerses: vi.fn<TextModel['recommendVerses']>(async () =>
      buildCandidates(FIXED_REF_KEYS),
    ),
    generateText: vi.fn<TextModel['generateText']>(async ({ kind }) => FIXED_TEXTS[kind]),
  };
}
