import type { LicensedText } from '@faith-journal/domain/bible/licensed-text';
import type { LicensedTranslation } from '@faith-journal/domain/bible/translations';
import { formatRefKey, parseRefKey, type VerseRef } from '@faith-journal/domain/bible/verse-ref';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Connection } from '../database/database';
import { verseTexts } from '../database/schema';

async function selectVerseTexts(
  connection: Connection,
  translation: LicensedTranslation,
  filters: SQL[],
): Promise<LicensedText[]> {
  const rows = await connection
    .select()
    .from(verseTexts)
    .where(and(eq(verseTexts.translation, translation), ...filters));
  return rows.map(({ refKey, text, copyright, fetchedAt }) => ({
    ref: parseRefKey(refKey),
    translation,
    text,
    copyright,
    fetchedAt: fetchedAt.toISOString(),
  }));
}

export function listVerseTexts(
  connection: Connection,
  translation: LicensedTranslation,
): Promise<LicensedText[]> {
  return selectVerseTexts(connection, translation, []);
}

export async function findVerseText(
  connection: Connection,
  translation: LicensedTranslation,
  ref: VerseRef,
): Promise<LicensedText | undefined> {
  const refFilter = eq(verseTexts.refKey, formatRefKey(ref));
  const [verseText] = await selectVerseTexts(connection, translation, [refFilter]);
  return verseText;
}

/**
 * Stores only the UTC date of fetchedAt. The exact time would match an entry's created_at, and so
 * reveal the entry's recommendation. Rounding down can only make a text expire sooner.
 */
export async function upsertVerseText(
  connection: Connection,
  { ref, translation, text, copyright, fetchedAt }: LicensedText,
): Promise<void> {
  const startOfUtcDate = new Date(fetchedAt);
  startOfUtcDate.setUTCHours(0, 0, 0, 0);
  const columns = { text, copyright, fetchedAt: startOfUtcDate };
  await connection
    .insert(verseTexts)
    .values({ translation, refKey: formatRefKey(ref), ...columns })
    .onConflictDoUpdate({ target: [verseTexts.translation, verseTexts.refKey], set: columns });
}

export async function deleteVerseTexts(
  connection: Connection,
  translation: LicensedTranslation,
  refs: readonly VerseRef[],
): Promise<void> {
  await connection
    .delete(verseTexts)
    .where(
      and(
        eq(verseTexts.translation, translation),
        inArray(verseTexts.refKey, refs.map(formatRefKey)),
      ),
    );
}
