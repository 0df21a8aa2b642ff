import { setImmediate } from 'node:timers/promises';
import { formatRefKey } from '@faith-journal/domain/bible/verse-ref';
import type { JournalContent } from '@faith-journal/domain/export/journal-json';
import { readJournal } from '../../mobile/src/state/journal-transfer';
import { hasUnsyncedData } from '../../mobile/src/state/sync-status';
import { WriteLimitError } from '../../mobile/test/fakes/account-stores';
import type { TestServer } from '../../server/test/support/test-server';
import { createDevice, type Device } from '../support/device';
import { saveAllDrafts } from './entry-steps';
import { createManualNetwork } from './manual-network';
import { createOracle, listDuplicateWords } from './oracle';
import { createServerAccount } from './server-account';
import type { StepContext } from './step-context';
import { ACTIONS, type Step } from './steps';
import { saveAllNoteDrafts } from './verse-steps';

/** Ends a sync that would never finish. */
const MAX_FINAL_REQUEST_COUNT = 200;

async function runStep(context: StepContext, { action, input, writeLimit }: Step) {
  context.device.keyValueStore.setWriteLimit(writeLimit ?? Infinity);
  try {
    await ACTIONS[action].run(context, input);
  } catch (error) {
    if (!(error instanceof WriteLimitError)) throw error;
  }
  await setImmediate();
  if (writeLimit === null) return;
  context.screen = {};
  context.device.restartApp();
}

/** Saves every draft, then syncs without faults: each device pushes, and the others pull. */
async function finishSequence(contexts: StepContext[]) {
  for (const context of contexts) {
    saveAllDrafts(context);
    saveAllNoteDrafts(context);
  }
  for (const { device, network } of [...contexts, ...contexts.slice(0, -1)]) {
    void device.runSync();
    await network.completeRequests(MAX_FINAL_REQUEST_COUNT);
  }
}

function sortRecords({ entries, savedVerses }: JournalContent) {
  const getKey = (record) => record.id ?? formatRefKey(record.ref);
  return [...entries, ...savedVerses].sort((first, second) =>
    getKey(first).localeCompare(getKey(second), 'en'),
  );
}

async function readDeviceOutcome(device: Device) {
  const records = sortRecords(await readJournal(device.account));
  const { failure } = device.account.syncState;
  device.restartApp();
  const recordsAfterRestart = sortRecords(await readJournal(device.account));
  return { records, recordsAfterRestart, failure, isUnsynced: hasUnsyncedData(device.account) };
}

/** Runs steps on a new account with deviceCount new devices. */
export async function runSequence(server: TestServer, deviceCount: number, steps: Step[]) {
  const serverAccount = await createServerAccount(server);
  const oracle = createOracle();
  const contexts = Array.from({ length: deviceCount }, (_, deviceIndex): StepContext => {
    const network = createManualNetwork(serverAccount.sendRequest);
    const device = createDevice(`device ${deviceIndex}`, serverAccount.session, network);
    return { device, network, screen: {}, oracle, serverAccount };
  });
  try {
    for (const step of steps) await runStep(contexts[step.deviceIndex], step);
    await finishSequence(contexts);
    const journal = await serverAccount.readJournal();
    return {
      serverRecords: sortRecords(journal),
      devices: await Promise.all(contexts.map(({ device }) => readDeviceOutcome(device))),
      lostTokens: oracle.listLostTokens(journal),
      duplicateWords: listDuplicateWords(journal),
    };
  } finally {
    for (const { device } of contexts) device.closeApp();
  }
}
