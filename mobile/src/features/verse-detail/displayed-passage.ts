import type { Translation } from '@faith-journal/domain/bible/translations';
import type { VerseRef } from '@faith-journal/domain/bible/verse-ref';
import type { VerseText } from '../../state/use-verse-text';

export interface DisplayedPassage {
  verseRef: VerseRef;
  /** The selected translation. After a fallback, verseText is in the KJV instead. */
  translation: Translation;
  verseText: VerseText;
}
