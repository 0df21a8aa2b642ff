import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Apple from 'expo-apple-authentication';
import { nativeAuthProvider } from '../../src/adapters/sign-in/native-auth-provider';
import { flushPromises } from './flush-promises';
import { createEmitter } from './native-mocks/create-emitter';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
  getCredentialStateAsync: jest.fn(),
  addRevokeListener: (listener) => mockEvents.addListener('revoked', listener),
}));

const mockEvents = createEmitter();
const server = { createNonce: async () => 'server-nonce' };
const { AUTHORIZED, NOT_FOUND, REVOKED } = Apple.AppleAuthenticationCredentialState;

describe('requestCredential', () => {
  beforeEach(() => {
    Apple.signInAsync.mockResolvedValue({ identityToken: 'jwt', authorizationCode: 'code' });
  });

  it("resolves Apple's token with the server's nonce", async () => {
    const credential = await nativeAuthProvider.requestCredential(server);

    expect(credential).toEqual({
      flow: 'native',
      identityToken: 'jwt',
      authorizationCode: 'code',
      nonce: 'server-nonce',
    });
  });

  it('sends Apple only the unhashed nonce', async () => {
    await nativeAuthProvider.requestCredential(server);

    expect(Apple.signInAsync).toHaveBeenLastCalledWith({ nonce: 'server-nonce' });
  });

  it('resolves null when the user cancels', async () => {
    Apple.signInAsync.mockRejectedValue(
      Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }),
    );

    expect(await nativeAuthProvider.requestCredential(server)).toBeNull();
  });

  it('rejects with any other error', async () => {
    const error = Object.assign(new Error(), { code: 'ERR_REQUEST_UNKNOWN' });
    Apple.signInAsync.mockRejectedValue(error);

    await expect(nativeAuthProvider.requestCredential(server)).rejects.toBe(error);
  });
});

describe('subscribeToRevocation', () => {
  async function subscribeInState(credentialState) {
    Apple.getCredentialStateAsync.mockResolvedValue(credentialState);
    const listener = jest.fn();
    nativeAuthProvider.subscribeToRevocation('user', listener);
    await flushPromises();
    return listener;
  }

  it('reports a credential that was revoked before launch', async () => {
    expect(await subscribeInState(REVOKED)).toHaveBeenCalledTimes(1);
  });

  it('reports a revocation while the app runs', async () => {
    const listener = await subscribeInState(AUTHORIZED);

    mockEvents.emit('revoked');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not treat NOT_FOUND as a revocation', async () => {
    expect(await subscribeInState(NOT_FOUND)).not.toHaveBeenCalled();
  });
});

describe('SignInButton', () => {
  it('has the explicit size that makes the native view visible', () => {
    render(<nativeAuthProvider.SignInButton onPress={jest.fn()} />);

    expect(screen.root).toHaveStyle({ width: '100%', height: 54 });
  });

  it('calls onPress for the native press event', () => {
    const onPress = jest.fn();
    render(<nativeAuthProvider.SignInButton onPress={onPress} />);

    fireEvent(screen.root, 'buttonPress');

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
