import type { Unsubscribe } from '../ports/subscription';
import { classifyError, type ApiFailure } from './api-failure';
import type { SyncContext } from './sync-context';
import { runSyncCycle } from './sync-cycle';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
/** At most 240 of the 600 requests that the server allows per minute. */
const FAST_POLL_INTERVAL_MS = 250;
const SLOW_POLL_INTERVAL_MS = 3000;
/** 45 seconds, which exceeds two model calls at their timeout. */
const FAST_POLL_COUNT = 180;

export interface SyncEngine {
  /** Resolves when no work remains or a cycle fails. A failure schedules a retry. */
  requestSync(): Promise<void>;
  /** Resolves after one cycle that starts after this call, whether or not it succeeds. */
  waitForNextCycle(): Promise<void>;
  /** Pulls repeatedly until every caller has unsubscribed. */
  startPolling(): Unsubscribe;
  /** Clears the timer and starts no further cycle. */
  stopSync(): void;
}

/** Runs one cycle at a time. onCycleEnd receives null after a successful cycle. */
export function createSyncEngine(
  context: SyncContext,
  onCycleEnd: (failure: ApiFailure | null) => void,
): SyncEngine {
  const nextCycleListeners: (() => void)[] = [];
  let currentRun: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isCycleRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let pollerCount = 0;
  let pollCount = 0;

  async function runCycle(): Promise<ApiFailure | null> {
    try {
      if (await runSyncCycle(context)) isCycleRequested = true;
      failureCount = 0;
      return null;
    } catch (error) {
      failureCount += 1;
      return classifyError(error);
    }
  }

  async function runRequestedCycles(): Promise<void> {
    while (isCycleRequested && !isStopped) {
      isCycleRequested = false;
      const listeners = nextCycleListeners.splice(0);
      const failure = await runCycle();
      if (!isStopped) onCycleEnd(failure);
      for (const listener of listeners) listener();
    }
    currentRun = undefined;
    scheduleNextRun();
  }

  function scheduleNextRun(): void {
    if (isStopped) return;
    if (failureCount > 0) {
      const retryDelayMs = INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1);
      timer = setTimeout(() => void requestSync(), Math.min(retryDelayMs, MAX_RETRY_DELAY_MS));
    } else if (pollerCount > 0) {
      pollCount += 1;
      const intervalMs =
        pollCount > FAST_POLL_COUNT ? SLOW_POLL_INTERVAL_MS : FAST_POLL_INTERVAL_MS;
      timer = setTimeout(() => void requestSync(), intervalMs);
    }
  }

  function requestSync(): Promise<void> {
    clearTimeout(timer);
    isCycleRequested = true;
    // Starting in a microtask lets the caller finish its other writes first.
    currentRun ??= Promise.resolve().then(runRequestedCycles);
    return currentRun;
  }

  return {
    requestSync,
    waitForNextCycle() {
      const cycleEnd = new Promise<void>((resolve) => nextCycleListeners.push(resolve));
      return Promise.race([cycleEnd, requestSync()]);
    },
    startPolling() {
      pollerCount += 1;
      pollCount = 0;
      void requestSync();
      return () => {
        pollerCount -= 1;
        if (pollerCount === 0 && failureCount === 0) clearTimeout(timer);
      };
    },
    stopSync() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
