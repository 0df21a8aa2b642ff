import type { Grant } from '../ports/identity-provider';
import { consumeSignInToken, insertSignInToken } from '../repositories/sign-in-tokens';
import { ApiError } from './api-error';
import type { ServerDependencies } from './server-dependencies';
import { createSession, type Session } from './sessions';

interface NativeSignInRequest {
  identityToken: string;
  authorizationCode: string | null;
  nonce: string;
  timezone: string;
}

export async function createNonce({
  database,
  clock,
}: ServerDependencies): Promise<{ nonce: string }> {
  return { nonce: await insertSignInToken(database, { type: 'nonce' }, clock.getCurrentTime()) };
}

export async function signInWithApple(
  dependencies: ServerDependencies,
  { identityToken, authorizationCode, nonce, timezone }: NativeSignInRequest,
): Promise<Session> {
  const { database, clock, identityProvider } = dependencies;
  const identity = await identityProvider.verifyIdentityToken(identityToken, 'native');
  if (identity?.nonce !== nonce) {
    throw new ApiError('UNAUTHORIZED', 'identityToken is invalid or was issued for another nonce');
  }
  const payload = await consumeSignInToken(database, nonce, clock.getCurrentTime());
  if (payload?.type !== 'nonce') {
    throw new ApiError('UNAUTHORIZED', 'nonce is unknown, already used or expired');
  }
  const { userId } = identity;
  const grant = authorizationCode
    ? await fetchGrant(dependencies, authorizationCode, userId)
    : null;
  return createSession(dependencies, { userId, timezone, grant });
}

/** Returns null on failure: only revocation needs the grant, so sign-in continues without it. */
async function fetchGrant(
  { identityProvider, logger }: ServerDependencies,
  authorizationCode: string,
  userId: string,
): Promise<Grant | null> {
  try {
    const { identityToken, grant } = await identityProvider.exchangeCode(
      authorizationCode,
      'native',
    );
    const identity = await identityProvider.verifyIdentityToken(identityToken, 'native');
    return identity?.userId === userId ? grant : null;
  } catch (error) {
    logger.warn({ error }, 'Authorization code exchange failed');
    return null;
  }
}
