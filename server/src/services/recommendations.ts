import { hasSharedVerse, type VerseRef } from '@faith-journal/domain/bible/verse-ref';
import { getLocalDateTime } from '@faith-journal/domain/calendar/time-zone';
import { hasTextOrTags, type Entry } from '@faith-journal/domain/entries/entry';
import {
  RECOMMENDATION_COUNT,
  type Recommendation,
} from '@faith-journal/domain/entries/recommendation';
import { matchPassages } from '@faith-journal/domain/passages/match-passages';
import { includesAllWriteIds } from '@faith-journal/domain/sync/write-ids';
import {
  runReadTransaction,
  runWriteTransaction,
  type UserTransaction,
} from '../database/user-transaction';
import { findEntry } from '../repositories/entries';
import { updateEntryRecord } from '../repositories/entry-writes';
import { createModelCaller, hasAiConsent } from './model-caller';
import { listRecommendedRefs } from './recent-entries';
import { requestPassages } from './request-passages';
import type { ServerDependencies } from './server-dependencies';

/** Moves a pending entry to ready or failed. */
export async function buildRecommendations(
  dependencies: ServerDependencies,
  userId: string,
  entryId: string,
): Promise<void> {
  const { database, clock } = dependencies;
  const [entry, recentRefs] = await runReadTransaction(database, userId, (transaction) => {
    const today = getLocalDateTime(clock.getCurrentTime(), transaction.user.timezone).localDate;
    return Promise.all([findEntry(transaction, entryId), listRecommendedRefs(transaction, today)]);
  });
  if (entry?.recState !== 'pending') return;

  const { mood, tags, text } = entry;
  const modelPassages = hasTextOrTags(entry)
    ? await requestPassages(createModelCaller(dependencies, userId, [entry]), {
        reflection: { mood, tags, text },
        denylistReflection: entry,
        recentRefs,
        passageCount: RECOMMENDATION_COUNT,
      })
    : [];

  await runWriteTransaction(database, userId, async (transaction) => {
    if (!(await isUnchangedPendingEntry(transaction, entry))) return;
    const passages = hasAiConsent(transaction) ? modelPassages : [];
    await updateEntryRecord(transaction, {
      ...entry,
      recState: passages ? 'ready' : 'failed',
      recommendations: passages ? fillFromMatcher(entry, passages, recentRefs) : [],
    });
  });
}

async function isUnchangedPendingEntry(
  transaction: UserTransaction,
  entry: Entry,
): Promise<boolean> {
  const currentEntry = await findEntry(transaction, entry.id);
  return (
    currentEntry?.recState === 'pending' &&
    includesAllWriteIds(entry.writeIds, currentEntry.writeIds)
  );
}

function fillFromMatcher(
  entry: Entry,
  passages: Recommendation[],
  recentRefs: readonly VerseRef[],
): Recommendation[] {
  if (passages.length === RECOMMENDATION_COUNT || !hasTextOrTags(entry)) return passages;
  const chosenRefs = passages.map(({ ref }) => ref);
  const matchedPassages = matchPassages(entry, [...chosenRefs, ...recentRefs]).filter(
    ({ ref }) => !chosenRefs.some((chosenRef) => hasSharedVerse(chosenRef, ref)),
  );
  return [...passages, ...matchedPassages].slice(0, RECOMMENDATION_COUNT);
}
