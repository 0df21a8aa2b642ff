import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LifecycleState } from '../../ports/app-lifecycle';
import type { Unsubscribe } from '../../ports/subscription';
import type { Account } from '../../state/account';
import { getDevicePreferences } from '../../state/device-preferences';
import type { SystemPromptTracker } from './track-system-prompts';

/** Android reports no further change when the user leaves the app from one of its prompts. */
const MAX_PROMPT_DURATION_MS = 60_000;

export interface AppLockState {
  /** `locked` prompts once the app is active. `failed` waits for the user to ask again. */
  status: 'unlocked' | 'locked' | 'authenticating' | 'failed';
  /** True while the app is not active, whether or not the lock is enabled. */
  isCovered: boolean;
}

export interface AppLock {
  store: StoreApi<AppLockState>;
  /** Follows the app's lifecycle until the returned function is called. */
  startLock: () => Unsubscribe;
  requestUnlock: () => Promise<void>;
}

export function createAppLock(account: Account, promptTracker: SystemPromptTracker): AppLock {
  const { appLifecycle, clock, deviceLock } = promptTracker.dependencies;
  const isLockEnabled = (): boolean => getDevicePreferences(account).isAppLockEnabled;
  const store = createStore<AppLockState>(() => ({
    status: isLockEnabled() ? 'locked' : 'unlocked',
    isCovered: false,
  }));
  let lockDeadlineMs = Infinity;

  async function verifyUser(): Promise<boolean> {
    // Without a screen lock, authentication can never succeed.
    if ((await deviceLock.getUnlockMethod()) === null) return true;
    return deviceLock.authenticateUser('Unlock your journal');
  }

  async function requestUnlock(): Promise<void> {
    if (store.getState().status === 'authenticating') return;
    store.setState({ status: 'authenticating' });
    const isVerified = await verifyUser().catch(() => false);
    // Leaving the app during the prompt locks it again, whatever the result.
    if (store.getState().status === 'locked') return;
    store.setState({ status: isVerified ? 'unlocked' : 'failed' });
  }

  function handleLifecycleState(state: LifecycleState): void {
    const nowMs = clock.getCurrentTime().getTime();
    const { status } = store.getState();
    if (promptTracker.isCausedByPrompt(state)) {
      if (status === 'unlocked') lockDeadlineMs = nowMs + MAX_PROMPT_DURATION_MS;
      return;
    }
    const shouldLock = isLockEnabled() && (state === 'background' || nowMs > lockDeadlineMs);
    lockDeadlineMs = Infinity;
    store.setState({ status: shouldLock ? 'locked' : status, isCovered: state !== 'active' });
    requestUnlockIfDue();
  }

  function requestUnlockIfDue(): void {
    const isDue = store.getState().status === 'locked' && appLifecycle.getState() === 'active';
    if (isDue) void requestUnlock();
  }

  function startLock(): Unsubscribe {
    requestUnlockIfDue();
    return appLifecycle.subscribeToState(handleLifecycleState);
  }

  return { store, startLock, requestUnlock };
}
