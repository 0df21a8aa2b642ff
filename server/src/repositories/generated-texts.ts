import type { KeyObject } from 'node:crypto';
import { formatRefKey } from '@faith-journal/domain/bible/verse-ref';
import {
  GeneratedTextSchema,
  type GeneratedText,
  type GeneratedTextKey,
} from '@faith-journal/domain/verses/generated-text';
import { and, between, eq, type SQL } from 'drizzle-orm';
import * as v from 'valibot';
import { calculateBlindIndex, decryptJson, encryptJson } from '../database/encryption';
import { generatedTexts } from '../database/schema';
import type { UserTransaction, WriteTransaction } from '../database/user-transaction';
import type { VersionRange } from './sync-state';

const ContentSchema = v.pick(GeneratedTextSchema, ['ref', 'text']);

export type HashedTextKey = Omit<GeneratedTextKey, 'ref'> & { refHash: Buffer };

/** Includes localDate, so that the rows of one passage on different dates cannot be linked. */
export function hashRef(dataKey: KeyObject, { localDate, ref }: GeneratedTextKey): Buffer {
  return calculateBlindIndex(dataKey, `${localDate}/${formatRefKey(ref)}`);
}

async function selectGeneratedTexts(
  { connection, user, dataKey }: UserTransaction,
  filters: SQL[],
): Promise<GeneratedText[]> {
  const rows = await connection
    .select()
    .from(generatedTexts)
    .where(and(eq(generatedTexts.userId, user.id), ...filters));
  return rows.map(({ localDate, kind, state, settingIndex, encryptedContent }) => ({
    localDate,
    kind,
    state,
    settingIndex,
    ...decryptJson(dataKey, encryptedContent, ContentSchema),
  }));
}

export function findGeneratedText(
  transaction: UserTransaction,
  key: GeneratedTextKey,
): Promise<GeneratedText | undefined> {
  const refHash = hashRef(transaction.dataKey, key);
  return findGeneratedTextByHash(transaction, { ...key, refHash });
}

export async function findGeneratedTextByHash(
  transaction: UserTransaction,
  key: HashedTextKey,
): Promise<GeneratedText | undefined> {
  const [generatedText] = await selectGeneratedTexts(transaction, [
    eq(generatedTexts.localDate, key.localDate),
    eq(generatedTexts.refHash, key.refHash),
    eq(generatedTexts.kind, key.kind),
  ]);
  return generatedText;
}

export function listChangedGeneratedTexts(
  transaction: UserTransaction,
  { firstVersion, lastVersion }: VersionRange,
): Promise<GeneratedText[]> {
  const isInRange = between(generatedTexts.syncVersion, firstVersion, lastVersion);
  return selectGeneratedTexts(transaction, [isInRange]);
}

export async function upsertGeneratedText(
  { connection, user, dataKey, allocateSyncVersion }: WriteTransaction,
  generatedText: GeneratedText,
): Promise<void> {
  const { localDate, ref, kind, text, ...fields } = generatedText;
  const refHash = hashRef(dataKey, generatedText);
  const columns = {
    ...fields,
    encryptedContent: encryptJson(dataKey, { ref, text }),
    syncVersion: allocateSyncVersion(),
  };
  await connection
    .insert(generatedTexts)
    .values({ userId: user.id, localDate, refHash, kind, ...columns })
    .onConflictDoUpdate({
      target: [
        generatedTexts.userId,
        generatedTexts.localDate,
        generatedTexts.refHash,
        generatedTexts.kind,
      ],
      set: columns,
    });
}
