import { isNoteWithinLimit } from '@faith-journal/domain/sync/joined-note';
import { resolveSavedVerseWrite } from '@faith-journal/domain/sync/resolve-saved-verse-write';
import { isTombstone } from '@faith-journal/domain/sync/tombstone';
import { MAX_NOTE_LENGTH, type SavedVerseRecord } from '@faith-journal/domain/verses/saved-verse';
import type { WriteTransaction } from '../database/user-transaction';
import { findSavedVerseRecord, upsertSavedVerseRecord } from '../repositories/saved-verses';
import { ApiError } from './api-error';

export async function writeSavedVerse(
  transaction: WriteTransaction,
  write: SavedVerseRecord,
): Promise<{ record: SavedVerseRecord }> {
  if (!isTombstone(write) && !isNoteWithinLimit(write.note ?? '')) {
    throw new ApiError(
      'BAD_REQUEST',
      `record.note must have at most ${MAX_NOTE_LENGTH} characters`,
    );
  }
  const storedRecord = await findSavedVerseRecord(transaction, write.ref);
  const record = resolveSavedVerseWrite(storedRecord, write);
  if (record !== storedRecord) await upsertSavedVerseRecord(transaction, record);
  return { record };
}
