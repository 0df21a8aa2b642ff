import type { GeneratedText, GeneratedTextKey } from '@faith-journal/domain/verses/generated-text';
import type { UserTransaction, WriteTransaction } from '../database/user-transaction';
import { findDailyVerse } from '../repositories/daily-verses';
import { insertGeneratedTextReport } from '../repositories/generated-text-reports';
import { findGeneratedText, hashRef, upsertGeneratedText } from '../repositories/generated-texts';
import { enqueueJobs } from '../repositories/job-queue';
import { ApiError } from './api-error';
import { hasAiConsent } from './model-caller';
import { calculateUserSettingIndex } from './setting-index';

/** The payload of this task is `{ userId, localDate, refHash, kind }`. */
export const GENERATE_TEXT_TASK = 'generateText';

/** Returns the row of key. The user's row lock lets only one of concurrent calls create it. */
export async function ensureGeneratedText(
  transaction: WriteTransaction,
  key: GeneratedTextKey,
): Promise<GeneratedText> {
  const storedText = await findGeneratedText(transaction, key);
  if (storedText) return storedText;

  requireAiConsent(transaction);
  // A stored index keeps the story in the scene of the daily verse after a change of time zone.
  const dailyVerse = await findDailyVerse(transaction, key.localDate);
  const settingIndex =
    dailyVerse?.settingIndex ?? calculateUserSettingIndex(transaction.user, key.localDate);
  return startGeneration(transaction, { ...key, settingIndex });
}

/** Makes a failed text pending. A text in another state is returned unchanged. */
export async function retryGeneratedText(
  transaction: WriteTransaction,
  key: GeneratedTextKey,
): Promise<GeneratedText> {
  const storedText = await getGeneratedText(transaction, key);
  if (storedText.state !== 'failed') return storedText;

  requireAiConsent(transaction);
  return startGeneration(transaction, storedText);
}

/** Records a ready text as reported and replaces it. Without consent, the replacement fails. */
export async function reportGeneratedText(
  transaction: WriteTransaction,
  key: GeneratedTextKey,
  now: Date,
): Promise<GeneratedText> {
  const storedText = await getGeneratedText(transaction, key);
  if (storedText.state !== 'ready') return storedText;

  await insertGeneratedTextReport(transaction, storedText, now);
  return startGeneration(transaction, storedText);
}

async function getGeneratedText(
  transaction: UserTransaction,
  key: GeneratedTextKey,
): Promise<GeneratedText> {
  const storedText = await findGeneratedText(transaction, key);
  if (storedText) return storedText;
  throw new ApiError('NOT_FOUND', 'localDate, ref and kind name no generated text of this user');
}

function requireAiConsent(transaction: UserTransaction): void {
  if (!hasAiConsent(transaction)) {
    throw new ApiError('FORBIDDEN', 'aiConsent must be granted', 'AI_CONSENT_REQUIRED');
  }
}

async function startGeneration(
  transaction: WriteTransaction,
  fields: Omit<GeneratedText, 'state' | 'text'>,
): Promise<GeneratedText> {
  const { localDate, kind } = fields;
  const refHash = hashRef(transaction.dataKey, fields).toString('hex');
  const pendingText: GeneratedText = { ...fields, state: 'pending', text: null };
  await upsertGeneratedText(transaction, pendingText);
  await enqueueJobs(transaction.connection, GENERATE_TEXT_TASK, [
    { userId: transaction.user.id, localDate, refHash, kind },
  ]);
  return pendingText;
}
