import { vi } from 'vitest';
import type { VerseSource } from '../src/ports/verse-source';

export const FIXED_PASSAGE = { text: 'Sample passage text.', copyright: 'Sample copyright.' };

export function createFakeVerseSource() {
  return { fetchPassage: vi.fn<VerseSource['fetchPassage']>(async () => FIXED_PASSAGE) };
}
