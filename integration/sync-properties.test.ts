import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { setUpTestServer } from '../server/test/support/test-server';
import { runSequence } from './sync-simulation/run-sequence';
import { createSequenceArbitrary } from './sync-simulation/steps';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 100);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TWO_DEVICES = { deviceCount: 2, sequenceCount: SEQUENCE_COUNT };
const ONE_DEVICE = { deviceCount: 1, sequenceCount: Math.ceil(SEQUENCE_COUNT / 4) };

const server = await setUpTestServer();

// Tests with the same seed generate the same sequences, so each sequence runs only once.
const outcomesBySequence = new Map<string, ReturnType<typeof runSequence>>();

function checkSequences({ deviceCount, sequenceCount }, checkOutcome) {
  const property = fc.asyncProperty(createSequenceArbitrary(deviceCount), async (steps) => {
    const key = JSON.stringify([deviceCount, steps]);
    const outcome = outcomesBySequence.get(key) ?? runSequence(server, deviceCount, steps);
    outcomesBySequence.set(key, outcome);
    checkOutcome(await outcome);
  });
  return fc.assert(property, { seed: SEED, numRuns: sequenceCount, unbiased: true });
}

// The app's retry and timeout timers would make a sequence depend on the machine's speed.
beforeAll(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterAll(() => void vi.useRealTimers());

describe('after any sequence of actions and faults', { timeout: SEQUENCE_COUNT * 5000 }, () => {
  it('two devices hold the same records as the server', () =>
    checkSequences(TWO_DEVICES, ({ devices, serverRecords }) => {
      const expectedDevice = {
        records: serverRecords,
        recordsAfterRestart: serverRecords,
        failure: null,
        isUnsynced: false,
      };
      expect(devices).toEqual([expectedDevice, expectedDevice]);
    }));

  it('nothing is lost that the user did not knowingly remove', () =>
    checkSequences(TWO_DEVICES, ({ lostTokens }) => expect(lostTokens).toEqual([])));

  it('one device alone has made no duplicate', () =>
    checkSequences(ONE_DEVICE, ({ duplicateWords }) => expect(duplicateWords).toEqual([])));
});
