import type { LicensedTranslation } from '@faith-journal/domain/bible/translations';
import type { VerseRef } from '@faith-journal/domain/bible/verse-ref';

interface Passage {
  text: string;
  copyright: string;
}

/** Supplies the text of one licensed translation. */
export interface VerseSource {
  /** Resolves null when the translation omits the passage. Rejects when the provider fails. */
  fetchPassage(ref: VerseRef): Promise<Passage | null>;
}

/** A translation without a source is unavailable on this server. */
export type VerseSources = Partial<Record<LicensedTranslation, VerseSource>>;
