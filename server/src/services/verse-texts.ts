import { isTextExpired, selectTextsToEvict } from '@faith-journal/domain/bible/licensed-cache';
import type { LicensedText } from '@faith-journal/domain/bible/licensed-text';
import type { LicensedTranslation } from '@faith-journal/domain/bible/translations';
import { compareRefs } from '@faith-journal/domain/bible/verse-ref';
import {
  deleteVerseTexts,
  findVerseText,
  listVerseTexts,
  upsertVerseText,
} from '../repositories/verse-texts';
import type { ServerDependencies } from './server-dependencies';

/** Returns null when the translation has no source, omits the passage, or its provider fails. */
export async function getLicensedText(
  dependencies: ServerDependencies,
  { ref, translation }: Pick<LicensedText, 'ref' | 'translation'>,
): Promise<LicensedText | null> {
  const { database, clock, logger, verseSources } = dependencies;
  const source = verseSources[translation];
  if (!source) return null;

  const now = clock.getCurrentTime();
  const cachedText = await findVerseText(database.connection, translation, ref);
  if (cachedText && !isTextExpired(cachedText, now)) return cachedText;

  const passage = await source.fetchPassage(ref).catch((error: unknown) => {
    logger.warn({ error, translation }, 'Verse source request failed');
    return null;
  });
  if (!passage) return null;

  const licensedText = { ref, translation, ...passage, fetchedAt: now.toISOString() };
  await upsertVerseText(database.connection, licensedText);
  await enforceCacheLimits(dependencies, translation, licensedText);
  return licensedText;
}

/** Stored texts have only a date. newText has its exact time, which retains it before the others. */
export async function enforceCacheLimits(
  { database: { connection }, clock }: ServerDependencies,
  translation: LicensedTranslation,
  newText?: LicensedText,
): Promise<void> {
  const cachedTexts = (await listVerseTexts(connection, translation)).map((storedText) =>
    newText && compareRefs(storedText.ref, newText.ref) === 0 ? newText : storedText,
  );
  const evictedRefs = selectTextsToEvict(cachedTexts, clock.getCurrentTime()).map(({ ref }) => ref);
  await deleteVerseTexts(connection, translation, evictedRefs);
}
