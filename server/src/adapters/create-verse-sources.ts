import type { VerseSources } from '../ports/verse-source';
import { createApiBibleVerseSource } from './api-bible-verse-source';
import { createEsvVerseSource } from './esv-verse-source';

/** The NIV and the NLT are licensed separately, so each has a variable for its API.Bible key. */
interface VerseSourceKeys {
  ESV_API_KEY?: string;
  NIV_API_KEY?: string;
  NLT_API_KEY?: string;
}

/** Returns a source for each translation that has a key. */
export function createVerseSources(keys: VerseSourceKeys): VerseSources {
  const sources: VerseSources = {};
  if (keys.ESV_API_KEY) {
    sources.ESV = createEsvVerseSource({ apiKey: keys.ESV_API_KEY });
  }
  if (keys.NIV_API_KEY) {
    sources.NIV = createApiBibleVerseSource({ apiKey: keys.NIV_API_KEY, translation: 'NIV' });
  }
  if (keys.NLT_API_KEY) {
    sources.NLT = createApiBibleVerseSource({ apiKey: keys.NLT_API_KEY, translation: 'NLT' });
  }
  return sources;
}
