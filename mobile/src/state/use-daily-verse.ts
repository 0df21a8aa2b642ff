import type { VerseRef } from '@faith-journal/domain/bible/verse-ref';
import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import { calculateSettingIndex } from '@faith-journal/domain/verses/story-settings';
import { useCallback, useEffect, useState } from 'react';
import { useAccount, useAccountSelector } from './account-context';
import { ensureDailyVerse, ensureFallbackDailyVerse, getDailyRef } from './daily-verse';
import { useLocalDate, useToday } from './use-local-time';
import { useRequest } from './use-request';
import { useResultPolling } from './use-result-polling';
import { useSyncFailure } from './use-sync-status';

/** How long Home waits for a server that has not answered at all. */
const FALLBACK_DELAY_MS = 5000;

export interface TodaysVerse {
  /** Null while the server chooses it. */
  ref: VerseRef | null;
  settingIndex: number;
}

/** Requests today's verse if the phone lacks it, and changes at midnight. */
export function useDailyVerse(): TodaysVerse {
  const account = useAccount();
  const today = useToday();
  const creationDate = useLocalDate(account.initialUser.createdAt);
  const syncFailure = useSyncFailure();
  const row = useAccountSelector(({ storage }) => storage.dailyVerses.getRecord(today));
  const storedRef = useAccountSelector(() => getDailyRef(account, today));
  // Used only when the fallback could not be stored.
  const [fallback, setFallback] = useState<{ localDate: LocalDate; ref: VerseRef }>();
  const ref = storedRef ?? (fallback?.localDate === today ? fallback.ref : null);
  const state = row?.state;

  const request = useCallback(() => ensureDailyVerse(account, today), [account, today]);
  const result = useRequest(state === 'ready' ? null : request);
  useResultPolling(state === 'pending');

  const hasFailed = state === 'failed' || syncFailure !== null || result?.failure !== undefined;
  useEffect(() => {
    if (ref || (state === 'pending' && !hasFailed)) return;
    const delayMs = hasFailed ? 0 : FALLBACK_DELAY_MS;
    const timer = setTimeout(
      () => setFallback({ localDate: today, ref: ensureFallbackDailyVerse(account, today) }),
      delayMs,
    );
    return () => clearTimeout(timer);
  }, [account, today, ref, state, hasFailed]);

  return { ref, settingIndex: row?.settingIndex ?? calculateSettingIndex(creationDate, today) };
}
