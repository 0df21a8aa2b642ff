import type { User } from '@faith-journal/domain/users/user';
import type { AppleCredential, SignInServer } from '../ports/auth-provider';
import type { Network } from '../ports/network';
import { createApiClient } from './api-client';
import { classifyError, type ApiFailure } from './api-failure';

export function createSignInServer(network: Network): SignInServer {
  const { auth } = createApiClient(network);
  return {
    createNonce: async () => (await auth.createNonce.mutate()).nonce,
    startWebSignIn: async (codeChallenge) =>
      (await auth.startWebSignIn.mutate({ codeChallenge })).authorizeUrl,
  };
}

export function exchangeCredential(
  network: Network,
  credential: AppleCredential,
  timezone: string,
): Promise<{ token: string; user: User }> {
  const { auth } = createApiClient(network);
  if (credential.flow === 'web') {
    const { code, codeVerifier } = credential;
    return auth.redeemWebSignIn.mutate({ code, codeVerifier, timezone });
  }
  const { identityToken, authorizationCode, nonce } = credential;
  return auth.signInWithApple.mutate({ identityToken, authorizationCode, nonce, timezone });
}

/** Resolves null on success. A failure needs no retry, because an unused token expires. */
export function revokeToken(network: Network, token: string): Promise<ApiFailure | null> {
  const { auth } = createApiClient(network, { token });
  return auth.signOut.mutate().then(() => null, classifyError);
}
