import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppDependencies } from '../ports/app-dependencies';
import type { AppleCredential, AuthProvider } from '../ports/auth-provider';
import type { NotificationScheduler } from '../ports/notification-scheduler';
import type { Unsubscribe } from '../ports/subscription';
import { NewerFormatError } from '../storage/format-version';
import { deleteSavedSession, readSavedSession, writeSavedSession } from '../storage/saved-session';
import { classifyError, type ApiFailure } from '../sync/api-failure';
import { createSignInServer, exchangeCredential, revokeToken } from '../sync/auth-requests';
import { openAccount, type Account, type AccountPorts } from './account';
import { openUserStore } from './open-user-store';
import { sendRequest } from './send-request';

export interface SessionPorts
  extends AccountPorts, Pick<AppDependencies, 'accountStores' | 'dialogs' | 'secretStore'> {
  authProvider: Omit<AuthProvider, 'SignInButton'>;
  notificationScheduler: Pick<NotificationScheduler, 'cancelAllReminders'>;
}

export type SessionState =
  /** `expired` keeps the store, and the same account continues after signing in. */
  | { status: 'loading' | 'expired' }
  | { status: 'signedOut'; isAccountDeleted?: boolean }
  | { status: 'signedIn'; account: Account }
  /** The keychain or the store failed, or the store needs a later app version. */
  | { status: 'unreadable'; requiresAppUpdate: boolean };

/** A cancelled sign-in returns to `idle`. */
export type SignInStatus = 'idle' | 'inProgress' | 'offline' | 'failed';

export interface Session {
  store: StoreApi<{ sessionState: SessionState; signInStatus: SignInStatus }>;
  /** Restores the saved session. The returned function closes the account. */
  startSession: () => Unsubscribe;
  /** Also the retry for `unreadable`. */
  restoreSession: () => Promise<void>;
  signIn: () => Promise<void>;
  /** Erases the store, including unsynced records and drafts. */
  signOut: () => Promise<void>;
  /** Resolves null once the account is deleted. After a failure nothing is erased. */
  deleteAccount: (account: Account) => Promise<ApiFailure | null>;
}

export function createSession(ports: SessionPorts): Session {
  const { accountStores, authProvider, network, secretStore } = ports;
  const store: Session['store'] = createStore(() => ({
    sessionState: { status: 'loading' },
    signInStatus: 'idle',
  }));
  let closeCallbacks: (() => void)[] = [];
  let lastTransition = Promise.resolve();

  function closeCurrentAccount(): void {
    for (const close of closeCallbacks) close();
    closeCallbacks = [];
  }

  /** Transitions run one at a time, each with the account closed. */
  function runTransition(getNextState: () => Promise<SessionState>): Promise<void> {
    lastTransition = lastTransition.then(async () => {
      closeCurrentAccount();
      store.setState({ sessionState: { status: 'loading' } });
      try {
        store.setState({ sessionState: await getNextState() });
      } catch (error) {
        const requiresAppUpdate = error instanceof NewerFormatError;
        store.setState({ sessionState: { status: 'unreadable', requiresAppUpdate } });
      }
    });
    return lastTransition;
  }

  async function openSavedAccount(): Promise<SessionState> {
    const savedSession = await readSavedSession(secretStore);
    if (!savedSession) return { status: 'signedOut' };
    const { token, user } = savedSession;
    if (token === null) return { status: 'expired' };
    const keyValueStore = await openUserStore(ports, user);
    const account = openAccount(ports, {
      keyValueStore,
      token,
      user,
      onSyncFailure: handleSyncFailure,
    });
    closeCallbacks = [
      account.closeAccount,
      authProvider.subscribeToRevocation(user.id, () => void runTransition(endRevokedSession)),
    ];
    return { status: 'signedIn', account };
  }

  function handleSyncFailure(failure: ApiFailure): void {
    if (failure === 'sessionExpired') void runTransition(expireSession);
    if (failure === 'accountDeleted') void runTransition(eraseDeletedAccount);
  }

  /** Account deletion also revokes the credential, and only the server can tell the two apart. */
  async function endRevokedSession(): Promise<SessionState> {
    const token = (await readSavedSession(secretStore))?.token;
    const failure = token ? await revokeToken(network, token) : null;
    return failure === 'accountDeleted' ? eraseDeletedAccount() : expireSession();
  }

  /** Does not wait for the server, so that it works offline. */
  async function endSession(): Promise<SessionState> {
    const token = (await readSavedSession(secretStore))?.token;
    if (token) void revokeToken(network, token);
    return eraseAccount();
  }

  async function expireSession(): Promise<SessionState> {
    const savedSession = await readSavedSession(secretStore);
    if (savedSession) await writeSavedSession(secretStore, { ...savedSession, token: null });
    return { status: savedSession ? 'expired' : 'signedOut' };
  }

  async function eraseAccount(): Promise<SessionState> {
    const savedSession = await readSavedSession(secretStore);
    // The saved session is deleted last, so that a crash leaves no store without an owner.
    if (savedSession) await accountStores.deleteStore(savedSession.user.id);
    await ports.notificationScheduler.cancelAllReminders();
    await deleteSavedSession(secretStore);
    return { status: 'signedOut' };
  }

  async function eraseDeletedAccount(): Promise<SessionState> {
    await eraseAccount();
    return { status: 'signedOut', isAccountDeleted: true };
  }

  async function completeSignIn(credentialRequest: Promise<AppleCredential | null>): Promise<void> {
    store.setState({ signInStatus: 'inProgress' });
    try {
      const credential = await credentialRequest;
      if (credential) {
        const { timeZone } = ports.deviceLocale.getLocaleSettings();
        await writeSavedSession(
          secretStore,
          await exchangeCredential(network, credential, timeZone),
        );
        await runTransition(openSavedAccount);
      }
      store.setState({ signInStatus: 'idle' });
    } catch (error) {
      store.setState({ signInStatus: classifyError(error) === 'offline' ? 'offline' : 'failed' });
    }
  }

  return {
    store,
    startSession() {
      void runTransition(openSavedAccount);
      const unsubscribeFromRedirect = authProvider.subscribeToRedirect(
        (credential) => void completeSignIn(Promise.resolve(credential)),
      );
      return () => {
        unsubscribeFromRedirect();
        closeCurrentAccount();
        // Also closes an account that is still being opened.
        void runTransition(() => Promise.resolve({ status: 'loading' }));
      };
    },
    restoreSession: () => runTransition(openSavedAccount),
    async signIn() {
      if (store.getState().signInStatus === 'inProgress') return;
      await completeSignIn(authProvider.requestCredential(createSignInServer(network)));
    },
    signOut: () => runTransition(endSession),
    async deleteAccount(account) {
      const { failure } = await sendRequest(account, () =>
        account.api.users.deleteAccount.mutate(),
      );
      // accountDeleted answers the repeat of a request whose response was lost.
      if (failure && failure !== 'accountDeleted') return failure;
      await runTransition(eraseDeletedAccount);
      return null;
    },
  };
}
