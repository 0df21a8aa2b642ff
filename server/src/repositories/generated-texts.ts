import { formatRefKey } from '@faith-journal/domain/bible/verse-ref';
import type { GeneratedText, GeneratedTextKey } from '@faith-journal/domain/verses/generated-text';
import { and, eq } from 'drizzle-orm';
import { encryptJson } from '../database/encryption';
import { generatedTextReports, generatedTexts } from '../database/schema';
import type { UserTransaction, WriteTransaction } from '../database/user-transaction';
import { parseGeneratedTextRow } from './verse-rows';

export async function findGeneratedText(
  { connection, user, dataKey }: UserTransaction,
  { localDate, ref, kind }: GeneratedTextKey,
): Promise<GeneratedText | undefined> {
  const [row] = await connection
    .select()
    .from(generatedTexts)
    .where(
      and(
        eq(generatedTexts.userId, user.id),
        eq(generatedTexts.localDate, localDate),
        eq(generatedTexts.refKey, formatRefKey(ref)),
        eq(generatedTexts.kind, kind),
      ),
    );
  return row && parseGeneratedTextRow(row, dataKey);
}

export async function upsertGeneratedText(
  { connection, user, dataKey, allocateSyncVersion }: WriteTransaction,
  { localDate, ref, kind, text, ...fields }: GeneratedText,
): Promise<void> {
  const columns = {
    ...fields,
    encryptedText: text === null ? null : encryptJson(dataKey, text),
    syncVersion: allocateSyncVersion(),
  };
  await connection
    .insert(generatedTexts)
    .values({ userId: user.id, localDate, refKey: formatRefKey(ref), kind, ...columns })
    .onConflictDoUpdate({
      target: [
        generatedTexts.userId,
        generatedTexts.localDate,
        generatedTexts.refKey,
        generatedTexts.kind,
      ],
      set: columns,
    });
}

export async function insertGeneratedTextReport(
  { connection, user, dataKey }: WriteTransaction,
  { localDate, ref, kind, text }: GeneratedText,
  reportedAt: Date,
): Promise<void> {
  await connection.insert(generatedTextReports).values({
    userId: user.id,
    localDate,
    refKey: formatRefKey(ref),
    kind,
    encryptedText: encryptJson(dataKey, text),
    reportedAt,
  });
}
