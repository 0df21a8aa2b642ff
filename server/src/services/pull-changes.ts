import type { EntryRecord } from '@faith-journal/domain/entries/entry';
import type { User } from '@faith-journal/domain/users/user';
import type { DailyVerse } from '@faith-journal/domain/verses/daily-verse';
import type { GeneratedText } from '@faith-journal/domain/verses/generated-text';
import type { SavedVerseRecord } from '@faith-journal/domain/verses/saved-verse';
import type { UserTransaction } from '../database/user-transaction';
import { listChangedDailyVerses } from '../repositories/daily-verses';
import { listChangedEntries } from '../repositories/entries';
import { listChangedGeneratedTexts } from '../repositories/generated-texts';
import { listChangedSavedVerses } from '../repositories/saved-verses';
import { getChangePage } from '../repositories/sync-state';

interface Changes {
  user: User;
  entries: EntryRecord[];
  savedVerses: SavedVerseRecord[];
  dailyVerses: DailyVerse[];
  generatedTexts: GeneratedText[];
  cursor: number;
  remainingCount: number;
}

/** Returns the first `limit` rows above cursor. Queries only the tables that have one of them. */
export async function pullChanges(
  transaction: UserTransaction,
  cursor: number,
  limit: number,
): Promise<Changes> {
  const { tableNames, remainingCount, ...range } = await getChangePage(transaction, cursor, limit);
  const [entries, savedVerses, dailyVerses, generatedTexts] = await Promise.all([
    tableNames.includes('entries') ? listChangedEntries(transaction, range) : [],
    tableNames.includes('savedVerses') ? listChangedSavedVerses(transaction, range) : [],
    tableNames.includes('dailyVerses') ? listChangedDailyVerses(transaction, range) : [],
    tableNames.includes('generatedTexts') ? listChangedGeneratedTexts(transaction, range) : [],
  ]);
  return {
    user: transaction.user,
    entries,
    savedVerses,
    dailyVerses,
    generatedTexts,
    cursor: range.lastVersion,
    remainingCount,
  };
}
