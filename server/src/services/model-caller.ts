import type { Entry } from '@faith-journal/domain/entries/entry';
import { runWriteTransaction, type UserTransaction } from '../database/user-transaction';
import type { TextModel } from '../ports/text-model';
import { findEntry } from '../repositories/entries';
import { incrementModelCallCount } from '../repositories/model-call-counts';
import type { ServerDependencies } from './server-dependencies';

const MAX_DAILY_CALL_COUNT = 100;
/** Invalid output is requested again once. */
export const MAX_MODEL_ATTEMPT_COUNT = 2;

type ModelResult<Output> =
  { status: 'succeeded'; output: Output } | { status: 'failed' | 'skipped' };

export type ModelCaller = <Output>(
  call: (textModel: TextModel) => Promise<Output>,
) => Promise<ModelResult<Output>>;

export function hasAiConsent({ user }: UserTransaction): boolean {
  return user.aiConsent === 'granted';
}

async function areEntriesEligible(
  transaction: UserTransaction,
  entries: readonly Entry[],
): Promise<boolean> {
  const currentEntries = await Promise.all(entries.map(({ id }) => findEntry(transaction, id)));
  return currentEntries.every((entry) => entry?.isModelEligible);
}

/**
 * Every model call goes through this function. A call is skipped unless, immediately before it, the
 * user consents, the sourceEntries of its input are still eligible, and the daily limit allows it.
 */
export function createModelCaller(
  { database, clock, logger, textModel }: ServerDependencies,
  userId: string,
  sourceEntries: readonly Entry[],
): ModelCaller {
  return async (call) => {
    const isPermitted = await runWriteTransaction(
      database,
      userId,
      async (transaction) =>
        hasAiConsent(transaction) &&
        (await areEntriesEligible(transaction, sourceEntries)) &&
        incrementModelCallCount(transaction, clock.getCurrentTime(), MAX_DAILY_CALL_COUNT),
    );
    if (!isPermitted) return { status: 'skipped' };

    try {
      return { status: 'succeeded', output: await call(textModel) };
    } catch (error) {
      logger.warn({ error }, 'Model call failed');
      return { status: 'failed' };
    }
  };
}
