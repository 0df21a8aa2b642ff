import { formatRefKey } from '../bible/verse-ref';
import type { Recommendation } from '../entries/recommendation';
import { REASONS_BY_REF_KEY } from './catalog';

/** The matcher always returns the catalog's reason, so any other reason came from the model. */
export function isModelWritten({ ref, reason }: Recommendation): boolean {
  return reason !== REASONS_BY_REF_KEY[formatRefKey(ref)];
}
