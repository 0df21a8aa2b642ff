import type { VerseRef } from '@faith-journal/domain/bible/verse-ref';
import type { GeneratedTextKind } from '@faith-journal/domain/verses/generated-text';
import { useCallback, useMemo, useState } from 'react';
import { useAccount, useAccountSelector } from './account-context';
import {
  ensureGeneratedText,
  getGeneratedText,
  requestGeneratedText,
  retryGeneratedText,
} from './generated-text';
import { useToday } from './use-local-time';
import { useRequest } from './use-request';
import { useResultPolling } from './use-result-polling';
import { useSettings } from './use-settings';
import { useStablePassage } from './use-stable-passage';
import { useSyncFailure } from './use-sync-status';

export type GeneratedTextState =
  | { status: 'loading' | 'consentUnset' | 'consentDeclined' }
  | { status: 'offline' | 'failed'; retryRequest: () => void }
  | {
      status: 'ready';
      text: string;
      settingIndex: number;
      /** Resolves false when the report was not recorded. Otherwise a new text is generated. */
      reportText: () => Promise<boolean>;
    };

/** Requests the text when the phone lacks it, so call it only from an open panel. */
export function useGeneratedText(ref: VerseRef, kind: GeneratedTextKind): GeneratedTextState {
  const account = useAccount();
  const { aiConsent } = useSettings();
  const syncFailure = useSyncFailure();
  const localDate = useToday();
  const passage = useStablePassage(ref);
  const key = useMemo(() => ({ localDate, ref: passage, kind }), [localDate, passage, kind]);
  const row = useAccountSelector(() => getGeneratedText(account, key));

  // Each retry is a new object, which makes a new request.
  const [retry, setRetry] = useState<{ key: typeof key }>();
  const request = useCallback(
    () =>
      retry?.key === key ? retryGeneratedText(account, key) : ensureGeneratedText(account, key),
    [account, key, retry],
  );
  const result = useRequest(aiConsent === 'granted' && row?.state !== 'ready' ? request : null);
  useResultPolling(row?.state === 'pending');

  if (row?.state === 'ready' && row.text !== null) {
    const reportText = async (): Promise<boolean> =>
      !(await requestGeneratedText(account, 'report', row)).failure;
    return { status: 'ready', text: row.text, settingIndex: row.settingIndex, reportText };
  }
  if (aiConsent === 'unset') return { status: 'consentUnset' };
  if (aiConsent === 'declined') return { status: 'consentDeclined' };
  if (!result || (row?.state === 'pending' && !syncFailure)) return { status: 'loading' };
  const isOffline = (result.failure ?? syncFailure) === 'offline';
  return { status: isOffline ? 'offline' : 'failed', retryRequest: () => setRetry({ key }) };
}
