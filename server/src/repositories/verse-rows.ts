import type { KeyObject } from 'node:crypto';
import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import type { DailyVerse } from '@faith-journal/domain/verses/daily-verse';
import type { GeneratedText } from '@faith-journal/domain/verses/generated-text';
import { and, between, eq } from 'drizzle-orm';
import * as v from 'valibot';
import { decryptJson } from '../database/encryption';
import { dailyVerses, generatedTexts } from '../database/schema';
import type { UserTransaction } from '../database/user-transaction';
import type { VersionRange } from './sync-state';

export function parseDailyVerseRow(row: typeof dailyVerses.$inferSelect): DailyVerse {
  const { localDate, state, refKey, moodContext, settingIndex } = row;
  return { localDate, state, ref: refKey ? parseRefKey(refKey) : null, moodContext, settingIndex };
}

export function parseGeneratedTextRow(
  row: typeof generatedTexts.$inferSelect,
  dataKey: KeyObject,
): GeneratedText {
  const { localDate, refKey, kind, state, encryptedText, settingIndex } = row;
  const text = encryptedText && decryptJson(dataKey, encryptedText, v.string());
  return { localDate, ref: parseRefKey(refKey), kind, state, text, settingIndex };
}

export async function listChangedDailyVerses(
  { connection, user }: UserTransaction,
  { firstVersion, lastVersion }: VersionRange,
): Promise<DailyVerse[]> {
  const isInRange = between(dailyVerses.syncVersion, firstVersion, lastVersion);
  const rows = await connection
    .select()
    .from(dailyVerses)
    .where(and(eq(dailyVerses.userId, user.id), isInRange));
  return rows.map(parseDailyVerseRow);
}

export async function listChangedGeneratedTexts(
  { connection, user, dataKey }: UserTransaction,
  { firstVersion, lastVersion }: VersionRange,
): Promise<GeneratedText[]> {
  const isInRange = between(generatedTexts.syncVersion, firstVersion, lastVersion);
  const rows = await connection
    .select()
    .from(generatedTexts)
    .where(and(eq(generatedTexts.userId, user.id), isInRange));
  return rows.map((row) => parseGeneratedTextRow(row, dataKey));
}
