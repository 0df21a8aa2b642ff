import { getPassageText } from '@faith-journal/domain/bible/bundled-text';
import type { LicensedTranslation } from '@faith-journal/domain/bible/translations';
import type { VerseSource, VerseSources } from '../src/ports/verse-source';

export function createFakeVerseSources(): VerseSources {
  return {
    NIV: createFakeVerseSource('NIV'),
    ESV: createFakeVerseSource('ESV'),
    NLT: createFakeVerseSource('NLT'),
  };
}

/** Answers with labelled public-domain text, which has a realistic length and omitted verses. */
function createFakeVerseSource(translation: LicensedTranslation): VerseSource {
  return {
    fetchPassage(ref) {
      const text = getPassageText(ref, 'WEB');
      if (text === '') return Promise.resolve(null);
      return Promise.resolve({
        text: `[Sample text, not the ${translation}] ${text}`,
        copyright: `Sample text from the development server. It is not the ${translation}.`,
      });
    },
  };
}
