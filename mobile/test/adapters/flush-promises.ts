import { setImmediate } from 'node:timers/promises';

/** Resolves after every pending microtask, also under fake timers. */
export function flushPromises() {
  return setImmediate();
}
