import { fireEvent, screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { Linking } from 'react-native';
import { createBrowserAuthProvider } from '../../src/adapters/sign-in/browser-auth-provider';
import { openInstallationStore } from '../../src/adapters/stores/mmkv-store';
import { createSecretStore } from '../../src/adapters/stores/secret-store';
import { renderWithTheme } from './render-with-theme';
import { flushPromises } from './flush-promises';
import { createEmitter } from './native-mocks/create-emitter';
import { keychain } from './native-mocks/expo-secure-store';

jest.mock('expo-crypto', () => jest.requireActual('./native-mocks/expo-crypto'));
jest.mock('expo-secure-store', () => jest.requireActual('./native-mocks/expo-secure-store'));
jest.mock('react-native-mmkv', () => jest.requireActual('./native-mocks/react-native-mmkv'));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const REDIRECT_URL = 'faithmoodjournal://sign-in?code=one-time-code';
const server = { startWebSignIn: jest.fn(async () => 'https://apple.invalid/authorize') };
const linkingEvents = createEmitter();

const createProvider = () => createBrowserAuthProvider(createSecretStore(openInstallationStore()));

function setSessionRedirect(url) {
  openAuthSessionAsync.mockImplementation(async () => {
    linkingEvents.emit('url', { url });
    return { type: 'success', url };
  });
}

beforeEach(() => {
  Linking.addEventListener.mockImplementation(linkingEvents.addListener);
  Linking.getInitialURL.mockResolvedValue(null);
  setSessionRedirect(REDIRECT_URL);
});

describe('requestCredential', () => {
  it("resolves the redirect's code", async () => {
    const credential = await createProvider().requestCredential(server);

    expect(credential).toMatchObject({ flow: 'web', code: 'one-time-code' });
  });

  it('generates a verifier of 43 URL-safe characters', async () => {
    const { codeVerifier } = await createProvider().requestCredential(server);

    expect(codeVerifier).toMatch(/^[\w-]{43}$/);
  });

  it("sends the server the verifier's S256 challenge", async () => {
    const { codeVerifier } = await createProvider().requestCredential(server);

    const expectedChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
    expect(server.startWebSignIn).toHaveBeenLastCalledWith(expectedChallenge);
  });

  it('deletes the verifier after use', async () => {
    await createProvider().requestCredential(server);

    expect(keychain.items.size).toBe(0);
  });

  it("resolves null when the user cancels on Apple's page", async () => {
    setSessionRedirect('faithmoodjournal://sign-in?error=cancelled');

    expect(await createProvider().requestCredential(server)).toBeNull();
  });

  it('resolves null when the user closes the browser', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });

    expect(await createProvider().requestCredential(server)).toBeNull();
  });

  it('rejects when the server reports a failure', async () => {
    setSessionRedirect('faithmoodjournal://sign-in?error=failed');

    await expect(createProvider().requestCredential(server)).rejects.toThrow('error=failed');
  });
});

describe('subscribeToRedirect', () => {
  const expectedCredential = {
    flow: 'web',
    code: 'one-time-code',
    codeVerifier: expect.any(String),
  };

  async function subscribeToRedirect(provider) {
    const listener = jest.fn();
    provider.subscribeToRedirect(listener);
    await flushPromises();
    return listener;
  }

  async function dismissSession(provider) {
    openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
    await provider.requestCredential(server);
  }

  it('emits a redirect that arrives after the dismissal', async () => {
    const provider = createProvider();
    const listener = await subscribeToRedirect(provider);
    await dismissSession(provider);

    linkingEvents.emit('url', { url: REDIRECT_URL });
    await flushPromises();

    expect(listener.mock.calls).toEqual([[expectedCredential]]);
  });

  it('emits a redirect that launches a new process', async () => {
    await dismissSession(createProvider());
    Linking.getInitialURL.mockResolvedValue(REDIRECT_URL);

    const listener = await subscribeToRedirect(createProvider());

    expect(listener.mock.calls).toEqual([[expectedCredential]]);
  });

  it('does not emit a redirect that requestCredential resolves', async () => {
    const provider = createProvider();
    const listener = await subscribeToRedirect(provider);

    await provider.requestCredential(server);
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });

  it('ignores a redirect when no sign-in was started', async () => {
    Linking.getInitialURL.mockResolvedValue(REDIRECT_URL);

    expect(await subscribeToRedirect(createProvider())).not.toHaveBeenCalled();
  });
});

it('calls onPress from a button named "Sign in with Apple"', () => {
  const { SignInButton } = createProvider();
  const onPress = jest.fn();
  renderWithTheme(<SignInButton onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Sign in with Apple' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
