import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { screen } from '@testing-library/react-native';
import { createTestApp, enterText, pressControl, renderApp } from '../app/render-app';
import { openSettingsPage } from '../app/settings-steps';

describe('Sign-in', () => {
  it('shows the app name', async () => {
    await renderApp({ isSignedIn: false });

    expect(screen.getByRole('heading', { name: 'Faith Mood Journal' })).toBeOnTheScreen();
  });

  it('acceptance check 1: opens Onboarding for a new account', async () => {
    await renderApp({ isSignedIn: false });

    await pressControl('Sign in with Apple');

    expect(screen.getByRole('heading', { name: 'Choose your Bible' })).toBeOnTheScreen();
  });

  it('opens Home for an account that is onboarded', async () => {
    await renderApp({ isSignedIn: false, user: { onboarded: true } });

    await pressControl('Sign in with Apple');

    expect(screen.getByRole('heading', { name: 'Recent Journey' })).toBeOnTheScreen();
  });

  it('stays as it is when the user cancels', async () => {
    const app = await renderApp({ isSignedIn: false });
    app.authProvider.requestCredential.mockResolvedValue(null);

    await pressControl('Sign in with Apple');

    expect(screen.getByRole('button', { name: 'Sign in with Apple' })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows the network error when the server is unreachable', async () => {
    const app = await renderApp({ isSignedIn: false });
    app.network.setOffline(true);

    await pressControl('Sign in with Apple');

    expect(screen.getByRole('alert')).toHaveTextContent("Can't reach sign-in, try again");
  });

  it('explains an expired session', async () => {
    const app = await renderApp();
    app.server.expireSessions();

    await app.restartApp();

    expect(screen.getByRole('alert')).toHaveTextContent(/Everything you wrote is still here/);
  });

  it('confirms an account deletion', async () => {
    await renderApp();
    await openSettingsPage('Delete account');
    await enterText('Type DELETE to confirm', 'DELETE');

    await pressControl('Delete my account');

    expect(screen.getByRole('alert')).toHaveTextContent(/Your account was deleted/);
  });

  it('renders no view, which keeps the splash screen, until the session is restored', async () => {
    const app = createTestApp();
    jest.spyOn(app.secretStore, 'getSecret').mockReturnValue(new Promise(() => undefined));

    await app.startApp();

    expect(screen.toJSON()).toBeNull();
  });

  it('keeps the session when the app starts offline', async () => {
    const app = await renderApp({ entries: [buildEntry({ text: 'Written earlier' })] });
    app.network.setOffline(true);

    await app.restartApp();

    expect(screen.getByText('Written earlier')).toBeOnTheScreen();
  });
});
