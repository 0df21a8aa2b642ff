import { Pressable } from 'react-native';
import type { AppleCredential } from '../../src/ports/auth-provider';
import { createEmitter } from './emitter';

export function createFakeAuthProvider() {
  const redirects = createEmitter<AppleCredential>();
  const revocations = createEmitter();
  return {
    SignInButton: ({ onPress }) => (
      <Pressable role="button" aria-label="Sign in with Apple" onPress={onPress} />
    ),
    requestCredential: jest.fn(async (server) => ({
      flow: 'native',
      identityToken: 'identity-token',
      authorizationCode: null,
      nonce: await server.createNonce(),
    })),
    subscribeToRedirect: redirects.subscribe,
    subscribeToRevocation: (_userId, listener) => revocations.subscribe(listener),
    emitRedirect: redirects.emit,
    revokeCredential: revocations.emit,
  };
}
