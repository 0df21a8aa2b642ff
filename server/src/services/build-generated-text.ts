import { runReadTransaction, runWriteTransaction } from '../database/user-transaction';
import type { GenerationRequest } from '../ports/text-model';
import {
  findGeneratedTextByHash,
  upsertGeneratedText,
  type HashedTextKey,
} from '../repositories/generated-texts';
import { createModelCaller, MAX_MODEL_ATTEMPT_COUNT, type ModelCaller } from './model-caller';
import { listWeekEntries } from './recent-entries';
import type { ServerDependencies } from './server-dependencies';
import { isValidGeneratedText } from './validate-generated-text';

/** Moves the pending row of key to ready or failed. */
export async function buildGeneratedText(
  dependencies: ServerDependencies,
  userId: string,
  key: HashedTextKey,
): Promise<void> {
  const { database } = dependencies;
  const [storedText, weekEntries] = await runReadTransaction(database, userId, (transaction) =>
    Promise.all([
      findGeneratedTextByHash(transaction, key),
      listWeekEntries(transaction, key.localDate),
    ]),
  );
  if (storedText?.state !== 'pending') return;

  const { kind, ref, settingIndex } = storedText;
  const moodEntry = weekEntries.find((entry) => entry.isModelEligible);
  const callModel = createModelCaller(dependencies, userId, moodEntry ? [moodEntry] : []);
  const text = await requestValidText(callModel, {
    kind,
    ref,
    mood: moodEntry?.mood ?? null,
    settingIndex,
  });

  await runWriteTransaction(database, userId, async (transaction) => {
    const currentText = await findGeneratedTextByHash(transaction, key);
    if (currentText?.state !== 'pending') return;
    const state = text === null ? 'failed' : 'ready';
    await upsertGeneratedText(transaction, { ...currentText, state, text });
  });
}

/** Returns null when a call fails or is skipped, or when no attempt yields valid output. */
async function requestValidText(
  callModel: ModelCaller,
  request: GenerationRequest,
): Promise<string | null> {
  for (let attempt = 1; attempt <= MAX_MODEL_ATTEMPT_COUNT; attempt += 1) {
    const result = await callModel((textModel) => textModel.generateText(request));
    if (result.status !== 'succeeded') return null;
    if (await isValidGeneratedText(result.output, request)) return result.output;
  }
  return null;
}
