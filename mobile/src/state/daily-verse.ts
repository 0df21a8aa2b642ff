import { addDays, type LocalDate } from '@faith-journal/domain/calendar/local-date';
import { REPEAT_WINDOW_DAYS } from '@faith-journal/domain/entries/recommendation';
import { chooseWeekPassage } from '@faith-journal/domain/verses/choose-week-passage';
import { getWeekStartDate } from '@faith-journal/domain/verses/summarize-week';
import type { VerseRef } from '@faith-journal/domain/bible/verse-ref';
import type { Account } from './account';
import { listEntriesInRange } from './entry-queries';
import { runOptionalWrite } from './run-optional-write';
import { sendJobRequest, type RequestResult } from './send-request';

/** Returns the server's verse, else the stored fallback, else null. */
export function getDailyRef({ storage }: Account, localDate: LocalDate): VerseRef | null {
  const fallback = storage.fallbackDailyVerse.getValue();
  const fallbackRef = fallback?.localDate === localDate ? fallback.ref : null;
  return storage.dailyVerses.getRecord(localDate)?.ref ?? fallbackRef;
}

export function ensureDailyVerse(account: Account, localDate: LocalDate): Promise<RequestResult> {
  const { dailyVerses } = account.storage;
  return sendJobRequest(account, {
    getStoredRow: () => dailyVerses.getRecord(localDate),
    startJob: () => account.api.dailyVerses.ensure.mutate({ localDate }),
    storeRow: (row) => dailyVerses.setRecord(localDate, row),
  });
}

/** Stores the matcher's choice, so that a later check-in or a restart does not change it. */
export function ensureFallbackDailyVerse(account: Account, localDate: LocalDate): VerseRef {
  const storedRef = getDailyRef(account, localDate);
  if (storedRef) return storedRef;
  const { entries, fallbackDailyVerse } = account.storage;
  const weekEntries = listEntriesInRange(
    entries.getIndex(),
    getWeekStartDate(localDate),
    localDate,
  );
  const recentRefs = Array.from({ length: REPEAT_WINDOW_DAYS }, (_, dayIndex) =>
    getDailyRef(account, addDays(localDate, -1 - dayIndex)),
  ).filter((ref) => ref !== null);
  const ref = chooseWeekPassage(weekEntries, localDate, recentRefs);
  runOptionalWrite(() => fallbackDailyVerse.setValue({ localDate, ref }));
  account.notifyChange();
  return ref;
}
