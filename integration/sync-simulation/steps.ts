import { DAY_MS } from '@faith-journal/domain/calendar/local-date';
import fc from 'fast-check';
import { editEntry, findVerses, removeEntry } from './entry-steps';
import { importFile } from './import-step';
import type { StepContext } from './step-context';
import { editNote, pressUndo, REF_KEYS, toggleVerse } from './verse-steps';

export interface Step {
  deviceIndex: number;
  action: keyof typeof ACTIONS;
  input: unknown;
  /** Unless null, the app restarts after this many storage writes, or at the end of the step. */
  writeLimit: number | null;
}

/** weight is the action's relative frequency. */
function defineAction<Input>(
  weight: number,
  run: (context: StepContext, input: Input) => unknown,
  input: fc.Arbitrary<Input> = fc.constant(null),
) {
  return { weight, run, input };
}

function syncDevice({ network }: StepContext, maxRequestCount: number) {
  return network.completeRequests(maxRequestCount);
}

async function delayResponse(context: StepContext, requestIndex: number) {
  await syncDevice(context, requestIndex);
  await context.network.deliverRequest();
}

async function loseResponse(context: StepContext, requestIndex: number) {
  await delayResponse(context, requestIndex);
  context.network.failRequest();
}

const index = fc.nat(2);
const refKey = fc.constantFrom(...REF_KEYS);
const editOptions = fc.record({
  entryIndex: fc.option(index),
  field: fc.constantFrom('text', 'text', 'text', 'localDate', null),
  ending: fc.oneof(fc.constant('save'), fc.constantFrom('save', 'keepOpen', 'close', 'discard')),
});
const noteOptions = fc.record({
  refKey,
  keptWordCount: fc.nat(2),
  ending: fc.constantFrom('save', 'save', 'keepOpen'),
});
const clockOffsetMs = fc.integer({ min: -20 * DAY_MS, max: 20 * DAY_MS });

export const ACTIONS = {
  editEntry: defineAction(14, editEntry, editOptions),
  removeEntry: defineAction(2, removeEntry, index),
  findVerses: defineAction(1, findVerses, index),
  editNote: defineAction(7, editNote, noteOptions),
  toggleVerse: defineAction(3, toggleVerse, refKey),
  pressUndo: defineAction(3, pressUndo),
  importFile: defineAction(1, importFile, refKey),

  syncDevice: defineAction(10, syncDevice, fc.integer({ min: 1, max: 12 })),
  delayResponse: defineAction(2, delayResponse, index),
  loseResponse: defineAction(2, loseResponse, index),
  loseRequest: defineAction(1, ({ network }) => network.failRequest()),
  repeatRequest: defineAction(2, ({ network }, age) => network.repeatMutation(age), fc.nat(5)),
  repeatAllRequests: defineAction(1, ({ network }) => network.repeatAllMutations()),
  goOffline: defineAction(1, ({ network }) => network.disconnect()),
  skewClock: defineAction(
    1,
    ({ device }, offsetMs) => device.clock.advanceTime(offsetMs),
    clockOffsetMs,
  ),

  runJobs: defineAction(1, ({ serverAccount }) => serverAccount.runJobs()),
  createBackup: defineAction(1, ({ serverAccount }) => serverAccount.createBackup()),
  restoreBackup: defineAction(1, ({ serverAccount }) => serverAccount.restoreBackup()),
};

export function createSequenceArbitrary(deviceCount: number): fc.Arbitrary<Step[]> {
  const steps = Object.entries(ACTIONS).map(([action, { weight, input }]) => ({
    weight,
    arbitrary: fc.record({
      deviceIndex: fc.nat(deviceCount - 1),
      action: fc.constant(action),
      input,
      writeLimit: fc.oneof(
        { weight: 6, arbitrary: fc.constant(null) },
        { weight: 1, arbitrary: fc.oneof(fc.nat(3), fc.nat(10)) },
      ),
    }),
  }));
  return fc.array(fc.oneof(...steps), { maxLength: 40, size: 'max' });
}
