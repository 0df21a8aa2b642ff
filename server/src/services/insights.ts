import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import {
  calculateInsights,
  getInsightsStartDate,
  type Insights,
  type InsightsRange,
} from '@faith-journal/domain/insights/calculate-insights';
import type { UserTransaction } from '../database/user-transaction';
import { listEntriesBetween, listEntryDates } from '../repositories/entries';

export async function getInsights(
  transaction: UserTransaction,
  { days, today }: { days: InsightsRange; today: LocalDate },
): Promise<Insights> {
  const [entries, entryDates] = await Promise.all([
    listEntriesBetween(transaction, getInsightsStartDate(days, today), today),
    listEntryDates(transaction),
  ]);
  return calculateInsights({ days, today, entries, entryDates: new Set(entryDates) });
}
