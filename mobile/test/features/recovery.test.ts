import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { screen } from '@testing-library/react-native';
import { createTestApp, pressControl, renderApp } from '../app/render-app';

describe('unreadable store', () => {
  it('opens the journal on retry once the keychain is unlocked', async () => {
    const app = await renderApp({ entries: [buildEntry({ text: 'Written earlier' })] });
    app.network.setOffline(true);
    app.accountStores.setLocked(true);
    await app.restartApp();
    app.accountStores.setLocked(false);

    await pressControl('Try again');

    expect(screen.getByText('Written earlier')).toBeOnTheScreen();
  });

  it('asks for an update when a later version wrote the store', async () => {
    const app = createTestApp();
    app.accountStores.getStore('test-user').setString('formatVersion', '2');

    await app.startApp();

    expect(screen.getByRole('heading', { name: 'This app needs an update' })).toBeOnTheScreen();
  });
});

describe('unreadable draft', () => {
  async function renderWithTruncatedDraft() {
    const app = createTestApp();
    app.accountStores.getStore('test-user').setString('draft/1', '{"text":"Half a thou');
    await app.startApp();
    return app;
  }

  it('shares the raw text', async () => {
    const app = await renderWithTruncatedDraft();

    await pressControl('Save a copy');

    expect(app.fileTransfer.shareJson.mock.lastCall[1]).toContain('Half a thou');
  });

  it('removes the notice after confirmation', async () => {
    await renderWithTruncatedDraft();

    await pressControl('Remove');

    expect(screen.queryByRole('button', { name: 'Save a copy' })).toBeNull();
  });
});

describe('unexpected error', () => {
  it('renders the app again on retry', async () => {
    const app = createTestApp({ isSignedIn: false });
    const failingRender = jest.spyOn(app.authProvider, 'SignInButton').mockImplementation(() => {
      throw new Error('render failed');
    });
    // React logs the error that the boundary catches.
    console.error.mockImplementationOnce(() => undefined);
    await app.startApp();
    console.error.mockClear();
    failingRender.mockRestore();

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Sign in with Apple' })).toBeOnTheScreen();
  });
});
