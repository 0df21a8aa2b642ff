import type { Insights, InsightsRange } from '@faith-journal/domain/insights/calculate-insights';
import { useCallback, useMemo } from 'react';
import { useAccount, useAccountSelector } from './account-context';
import { calculateLocalInsights } from './entry-queries';
import { sendRequest } from './send-request';
import { isFirstDownloadComplete } from './sync-status';
import { useEntryIndex } from './use-entries';
import { useToday } from './use-local-time';
import { useRequest } from './use-request';

/**
 * Asks the server until the first download completes, and is undefined during that request. If
 * the request fails, the result covers the entries downloaded so far.
 */
export function useInsights(days: InsightsRange): Insights | undefined {
  const account = useAccount();
  const today = useToday();
  const index = useEntryIndex();
  const hasWholeJournal = useAccountSelector(isFirstDownloadComplete);
  const request = useCallback(
    () => sendRequest(account, () => account.api.insights.range.query({ days, today })),
    [account, days, today],
  );
  const result = useRequest(hasWholeJournal ? null : request);
  return useMemo(
    () =>
      hasWholeJournal || result?.failure
        ? calculateLocalInsights(index, days, today)
        : result?.data,
    [hasWholeJournal, result, index, days, today],
  );
}
