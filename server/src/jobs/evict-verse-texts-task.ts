import { LICENSED_TRANSLATIONS } from '@faith-journal/domain/bible/translations';
import { enforceCacheLimits } from '../services/verse-texts';
import type { Task } from './task';

/** Deletes expired licensed text even when nobody requests its translation. */
export const evictVerseTextsTask: Task = {
  name: 'evictVerseTexts',
  runner: 'batch',
  schedule: '37 * * * *',
  async run(dependencies) {
    for (const translation of LICENSED_TRANSLATIONS) {
      await enforceCacheLimits(dependencies, translation);
    }
  },
};
