import { formatRefKey } from '@faith-journal/domain/bible/verse-ref';
import type { GeneratedText, GeneratedTextKey } from '@faith-journal/domain/verses/generated-text';
import { getNewestGeneratedText, storeGeneratedText } from '../storage/generated-text-storage';
import type { Account } from './account';
import { getDailyRef } from './daily-verse';
import { sendJobRequest, type RequestResult } from './send-request';

/** Returns the newest row. The daily verse of key.localDate does not reuse an earlier date's row. */
export function getGeneratedText(
  account: Account,
  key: GeneratedTextKey,
): GeneratedText | undefined {
  const row = getNewestGeneratedText(account.storage, key);
  const dailyRef = getDailyRef(account, key.localDate);
  const isDailyVerse = dailyRef !== null && formatRefKey(dailyRef) === formatRefKey(key.ref);
  return row && isDailyVerse && row.localDate < key.localDate ? undefined : row;
}

export function requestGeneratedText(
  account: Account,
  procedure: 'ensure' | 'retry' | 'report',
  { localDate, ref, kind }: GeneratedTextKey,
): Promise<RequestResult> {
  return sendJobRequest(account, {
    getStoredRow: () => getNewestGeneratedText(account.storage, { ref, kind }),
    startJob: () => account.api.generatedTexts[procedure].mutate({ localDate, ref, kind }),
    storeRow: (row) => storeGeneratedText(account.storage, row),
  });
}

export async function ensureGeneratedText(
  account: Account,
  key: GeneratedTextKey,
): Promise<RequestResult> {
  return getGeneratedText(account, key) ? {} : requestGeneratedText(account, 'ensure', key);
}

export async function retryGeneratedText(
  account: Account,
  key: GeneratedTextKey,
): Promise<RequestResult> {
  const row = getGeneratedText(account, key);
  if (row?.state === 'failed') return requestGeneratedText(account, 'retry', row);
  await account.syncEngine.waitForNextCycle();
  return ensureGeneratedText(account, key);
}
