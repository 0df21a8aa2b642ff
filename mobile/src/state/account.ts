import type { User } from '@faith-journal/domain/users/user';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppDependencies } from '../ports/app-dependencies';
import type { KeyValueStore } from '../ports/key-value-store';
import { openAccountStorage } from '../storage/account-storage';
import { createApiClient } from '../sync/api-client';
import type { ApiFailure } from '../sync/api-failure';
import { createSyncState, type SyncContext } from '../sync/sync-context';
import { createSyncEngine, type SyncEngine } from '../sync/sync-engine';
import { readDeviceState, subscribeToDeviceState, type DeviceState } from './device-state';
import { evictLicensedTexts } from './licensed-texts';
import { runOptionalWrite } from './run-optional-write';
import { getSettings, updateSettings } from './settings';

export type AccountPorts = Pick<
  AppDependencies,
  'appLifecycle' | 'clock' | 'deviceLocale' | 'idGenerator' | 'network'
>;

export interface AccountState extends DeviceState {
  /** Increments when a failed request is worth repeating: on foreground and when sync recovers. */
  recoveryCount: number;
  /** Whether every entry has been parsed, as search and other whole-journal queries need. */
  journalCacheState: 'empty' | 'loading' | 'loaded';
}

/** The signed-in user's data. Actions take it as their first argument; screens read hooks. */
export interface Account extends SyncContext {
  ports: AccountPorts;
  /** The user as of sign-in. getSettings returns the current values. */
  initialUser: User;
  /** Also notifies its subscribers when storage or syncState changes. */
  store: StoreApi<AccountState>;
  syncEngine: SyncEngine;
  /** Aborts when the account closes. */
  stopSignal: AbortSignal;
  /** Aborts requests, and clears every timer and subscription. */
  closeAccount: () => void;
}

interface AccountOptions {
  keyValueStore: KeyValueStore;
  token: string;
  user: User;
  onSyncFailure: (failure: ApiFailure) => void;
}

/** Opens the account's storage and starts syncing. */
export function openAccount(ports: AccountPorts, options: AccountOptions): Account {
  const store = createStore<AccountState>(() => ({
    ...readDeviceState(ports),
    recoveryCount: 0,
    journalCacheState: 'empty',
  }));
  const notifyChange = (): void => store.setState({});
  const stopController = new AbortController();
  const stopSignal = stopController.signal;
  const context: SyncContext = {
    api: createApiClient(ports.network, { token: options.token, stopSignal }),
    // Deferred because an unreadable value can be found during a render.
    storage: openAccountStorage(options.keyValueStore, () => queueMicrotask(handleUnreadableValue)),
    syncState: createSyncState(),
    notifyChange,
  };
  const syncEngine = createSyncEngine(context, handleCycleEnd);
  const account = {
    ...context,
    ports,
    initialUser: options.user,
    store,
    syncEngine,
    stopSignal,
    closeAccount,
  };
  const subscriptions = [
    subscribeToDeviceState(ports, handleDeviceState),
    ports.network.subscribeToReconnect(() => void syncEngine.requestSync()),
  ];

  function handleUnreadableValue(): void {
    notifyChange();
    void syncEngine.requestSync();
  }

  function incrementRecoveryCount(): void {
    store.setState((state) => ({ recoveryCount: state.recoveryCount + 1 }));
  }

  function handleCycleEnd(failure: ApiFailure | null): void {
    if (failure === context.syncState.failure) return;
    context.syncState.failure = failure;
    notifyChange();
    if (failure) options.onSyncFailure(failure);
    else incrementRecoveryCount();
  }

  function handleDeviceState(deviceState: DeviceState): void {
    const wasForeground = store.getState().isForeground;
    store.setState(deviceState);
    if (deviceState.isForeground === wasForeground) return;
    if (deviceState.isForeground) {
      syncWithTimeZone();
      incrementRecoveryCount();
    } else {
      evictLicensedTexts(account);
    }
  }

  function syncWithTimeZone(): void {
    const { timeZone } = store.getState().localeSettings;
    if (timeZone !== getSettings(account).timezone) {
      runOptionalWrite(() => updateSettings(account, { timezone: timeZone }));
    }
    void syncEngine.requestSync();
  }

  function closeAccount(): void {
    syncEngine.stopSync();
    stopController.abort();
    for (const unsubscribe of subscriptions) unsubscribe();
  }

  try {
    syncWithTimeZone();
  } catch (error) {
    closeAccount();
    throw error;
  }
  return account;
}
