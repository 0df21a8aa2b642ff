import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { screen } from '@testing-library/react-native';
import { createTestApp, enterText, pressControl, runAction } from '../app/render-app';
import { openSettingsPage } from '../app/settings-steps';

const USER_ID = 'test-user';

describe('account deletion', () => {
  let app;

  beforeEach(async () => {
    app = createTestApp({ user: { reminderEnabled: true }, entries: [buildEntry()] });
    app.notificationScheduler.setPermission('granted');
    await app.startApp();
    await openSettingsPage('Delete account');
  });

  async function confirmDeletion(confirmationText = 'DELETE') {
    await enterText('Type DELETE to confirm', confirmationText);
    await pressControl('Delete my account');
  }

  it.each(['', 'DELET'])('keeps the account with the confirmation "%s"', async (text) => {
    await confirmDeletion(text);

    expect(app.server.listEntries()).toHaveLength(1);
  });

  it.each(['DELETE', 'delete '])('deletes the account with the confirmation "%s"', async (text) => {
    await confirmDeletion(text);

    expect(app.server.listEntries()).toEqual([]);
  });

  it('signs out', async () => {
    await confirmDeletion();

    expect(screen.getByRole('button', { name: 'Sign in with Apple' })).toBeOnTheScreen();
  });

  it('erases the store', async () => {
    await confirmDeletion();

    expect(app.accountStores.hasStore(USER_ID)).toBe(false);
  });

  it('cancels the reminders', async () => {
    expect(await app.notificationScheduler.listReminders()).not.toEqual([]);

    await confirmDeletion();

    expect(await app.notificationScheduler.listReminders()).toEqual([]);
  });

  it('erases the store when the response is lost', async () => {
    app.network.dropNextResponse('users.deleteAccount');

    await confirmDeletion();

    expect(app.accountStores.hasStore(USER_ID)).toBe(false);
  });

  it('erases nothing while offline', async () => {
    app.network.setOffline(true);

    await confirmDeletion();

    expect(app.accountStores.hasStore(USER_ID)).toBe(true);
  });

  it('asks for a connection while offline', async () => {
    app.network.setOffline(true);

    await confirmDeletion();

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });

  it('succeeds on a retry after reconnecting', async () => {
    app.network.setOffline(true);
    await confirmDeletion();
    await runAction(() => app.network.setOffline(false));

    await pressControl('Delete my account');

    expect(app.server.listEntries()).toEqual([]);
  });

  it('reports a server failure', async () => {
    const error = { code: -32603, message: '', data: { code: 'INTERNAL_SERVER_ERROR' } };
    jest.spyOn(app.server, 'handleRequest').mockReturnValue({ error });

    await confirmDeletion();

    expect(screen.getByText(/couldn’t finish deleting/)).toBeOnTheScreen();
  });

  it('offers an export first', async () => {
    await pressControl('Export your journal first');

    expect(screen.getByRole('button', { name: 'Export as JSON' })).toBeOnTheScreen();
  });
});
