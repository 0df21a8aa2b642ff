import type { AppleCredential, SignInServer } from '../../src/ports/auth-provider';
import { fetchIdentityToken } from './dev-endpoints';

export const DEFAULT_USER_ID = 'dev-naomi';

/** Replaces Apple's dialog. The server verifies the token as it does a real one. */
export async function requestFakeCredential(
  server: SignInServer,
  apiUrl: string,
  userId: string,
): Promise<AppleCredential> {
  const nonce = await server.createNonce();
  const identityToken = await fetchIdentityToken(apiUrl, userId, nonce);
  return { flow: 'native', identityToken, authorizationCode: null, nonce };
}
