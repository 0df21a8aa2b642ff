import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { waitFor } from '@testing-library/react-native';
import { openDraft } from '../../src/state/drafts';
import { saveDraft } from '../../src/state/entry-actions';
import { createSession } from '../../src/state/session';
import { createFakeDataPorts } from '../fakes/data-ports';

const WEB_CREDENTIAL = { flow: 'web', code: 'code', codeVerifier: 'verifier' };

let ports,
  server,
  session,
  stopSession,
  authProvider,
  cancelAllReminders,
  requestConfirmation,
  userId;

const getSessionState = () => session.store.getState().sessionState;
const runSync = () => getSessionState().account.syncEngine.requestSync();
const waitForStatus = (status: string) =>
  waitFor(() => expect(getSessionState().status).toBe(status));

beforeEach(async () => {
  ({ ports, server } = createFakeDataPorts());
  userId = server.getUser().id;
  cancelAllReminders = jest.fn();
  requestConfirmation = jest.fn();
  authProvider = {
    requestCredential: jest.fn(async (signInServer) => ({
      flow: 'native',
      identityToken: 'token',
      authorizationCode: null,
      nonce: await signInServer.createNonce(),
    })),
    subscribeToRedirect: jest.fn(() => jest.fn()),
    subscribeToRevocation: jest.fn(() => jest.fn()),
  };
  session = createSession({
    ...ports,
    authProvider,
    dialogs: { requestConfirmation },
    notificationScheduler: { cancelAllReminders },
  });
  stopSession = session.startSession();
  await session.restoreSession();
});

afterEach(() => stopSession());

describe('signed out', () => {
  it('signs in with a native credential', async () => {
    await session.signIn();

    expect(getSessionState().account.initialUser).toEqual(server.getUser());
  });

  it('redeems a web credential from a redirect', async () => {
    authProvider.subscribeToRedirect.mock.lastCall[0](WEB_CREDENTIAL);
    await waitForStatus('signedIn');

    expect(server.listInputs('auth.redeemWebSignIn')).toEqual([
      { code: 'code', codeVerifier: 'verifier', timezone: 'America/Chicago' },
    ]);
  });

  it.each([
    ['idle', 'a cancellation', () => authProvider.requestCredential.mockResolvedValue(null)],
    ['offline', 'a network error', () => ports.network.setOffline(true)],
    [
      'failed',
      'a provider error',
      () => authProvider.requestCredential.mockRejectedValue(new Error()),
    ],
  ])('has sign-in status %s after %s', async (signInStatus, _, arrangeFailure) => {
    arrangeFailure();

    await session.signIn();

    expect(session.store.getState()).toEqual({
      sessionState: { status: 'signedOut' },
      signInStatus,
    });
  });
});

describe('signed in', () => {
  beforeEach(() => session.signIn());

  it('restores the session offline', async () => {
    ports.network.setOffline(true);

    await session.restoreSession();

    expect(getSessionState().status).toBe('signedIn');
  });

  it.each(['secretStore', 'accountStores'])('recovers from a locked %s on retry', async (port) => {
    ports[port].setLocked(true);
    await session.restoreSession();
    expect(getSessionState()).toEqual({ status: 'unreadable', requiresAppUpdate: false });

    ports[port].setLocked(false);
    await session.restoreSession();

    expect(getSessionState().status).toBe('signedIn');
  });

  it('restores the session in a new time zone when storage is full', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    ports.deviceLocale.updateLocaleSettings({ timeZone: 'Europe/London' });
    ports.accountStores.getStore(userId).setWriteLimit(0);

    await session.restoreSession();

    expect(getSessionState().status).toBe('signedIn');
  });

  it('requires an app update for a store with a newer format', async () => {
    ports.accountStores.getStore(userId).setString('formatVersion', '2');

    await session.restoreSession();

    expect(getSessionState()).toEqual({ status: 'unreadable', requiresAppUpdate: true });
  });

  it('uploads the queue of an expired session after the next sign-in', async () => {
    const { account } = getSessionState();
    server.expireSessions();
    const entry = saveDraft(account, openDraft(account));
    await waitForStatus('expired');

    await session.signIn();
    await runSync();

    expect(server.listEntries()).toEqual([entry]);
  });

  it('reopens the store of the same account without a confirmation', async () => {
    await runSync();

    await session.restoreSession();

    expect(requestConfirmation).not.toHaveBeenCalled();
  });

  it('keeps the store when the credential is revoked', async () => {
    authProvider.subscribeToRevocation.mock.lastCall[1]();
    await waitForStatus('expired');

    expect(ports.accountStores.hasStore(userId)).toBe(true);
  });

  it('keeps the store when account deletion fails', async () => {
    ports.network.setOffline(true);

    const failure = await session.deleteAccount(getSessionState().account);

    expect(failure).toBe('offline');
    expect(ports.accountStores.hasStore(userId)).toBe(true);
  });

  function signOutOffline() {
    ports.network.setOffline(true);
    return session.signOut();
  }

  function deleteAccountElsewhere() {
    server.deleteAccount();
    return runSync();
  }

  async function deleteAccountAndRevokeCredential() {
    await runSync();
    server.deleteAccount();
    authProvider.subscribeToRevocation.mock.lastCall[1]();
  }

  describe.each([
    ['sign-out while offline', signOutOffline],
    ['account deletion', () => session.deleteAccount(getSessionState().account)],
    ['account deletion on another device', deleteAccountElsewhere],
    ['a credential revoked by account deletion', deleteAccountAndRevokeCredential],
  ])('%s', (_, endSession) => {
    beforeEach(async () => {
      await endSession();
      await waitForStatus('signedOut');
    });

    it('erases the store', () => {
      expect(ports.accountStores.hasStore(userId)).toBe(false);
    });

    it('cancels the reminders', () => {
      expect(cancelAllReminders).toHaveBeenCalled();
    });

    it('lasts through a restart', async () => {
      await session.restoreSession();

      expect(getSessionState().status).toBe('signedOut');
    });
  });
});

describe('signing in after an account deletion that this phone missed', () => {
  const oldEntry = buildEntry({ text: 'From the deleted account' });
  const getEntry = (id: string) => getSessionState().account.storage.entries.getEntryById(id);

  beforeEach(async () => {
    server.seedEntries([oldEntry]);
    await session.signIn();
    await runSync();
    server.expireSessions();
    await runSync();
    await waitForStatus('expired');
    ports.clock.advanceTime(1);
    server.deleteAccount();
  });

  it('erases the old journal when the user confirms', async () => {
    requestConfirmation.mockResolvedValue(true);

    await session.signIn();

    expect(getEntry(oldEntry.id)).toBeUndefined();
  });

  it('uploads the old journal when the user keeps it', async () => {
    requestConfirmation.mockResolvedValue(false);

    await session.signIn();
    await runSync();

    expect(server.listEntries()).toEqual([oldEntry]);
  });

  it('pulls the new account from its first row when the user keeps the old journal', async () => {
    const newEntry = buildEntry({ text: 'From the new account' });
    server.seedEntries([newEntry]);
    requestConfirmation.mockResolvedValue(false);

    await session.signIn();
    await runSync();

    expect(getEntry(newEntry.id)).toEqual(newEntry);
  });
});
