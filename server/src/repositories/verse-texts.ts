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

export async function upsertVerseText(
  connection: Connection,
  { ref, translation, text, copyright, fetchedAt }: LicensedText,
): Promise<void> {
  const columns = { text, copyright, fetchedAt: new Date(fetchedAt) };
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
