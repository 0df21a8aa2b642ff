import { consumeSignInToken, insertSignInToken } from '../repositories/sign-in-tokens';
import { generateToken, hashToken } from '../repositories/token';
import { ApiError } from './api-error';
import type { ServerDependencies } from './server-dependencies';
import { createSession, type Session } from './sessions';

// Apple has no PKCE, so this server applies it between the app and its own single-use code.

interface CallbackForm {
  state?: string;
  code?: string;
  error?: string;
}

export type CallbackResult = { code: string } | { error: 'cancelled' | 'failed' };

export async function startWebSignIn(
  { database, clock, identityProvider }: ServerDependencies,
  codeChallenge: string,
): Promise<{ authorizeUrl: string }> {
  const nonce = generateToken();
  const state = await insertSignInToken(
    database,
    { type: 'webState', codeChallenge, nonce },
    clock.getCurrentTime(),
  );
  return { authorizeUrl: identityProvider.createAuthorizeUrl({ state, nonce }) };
}

/** Never rejects, so that the browser always returns to the app. */
export async function handleWebCallback(
  dependencies: ServerDependencies,
  form: CallbackForm,
): Promise<CallbackResult> {
  if (form.error === 'user_cancelled_authorize') return { error: 'cancelled' };
  try {
    return { code: await createWebCode(dependencies, form) };
  } catch (error) {
    dependencies.logger.warn({ error }, 'Web sign-in failed');
    return { error: 'failed' };
  }
}

async function createWebCode(
  { database, clock, identityProvider }: ServerDependencies,
  { state, code }: CallbackForm,
): Promise<string> {
  if (!state || !code) throw new Error('state and code are required');
  const payload = await consumeSignInToken(database, state, clock.getCurrentTime());
  if (payload?.type !== 'webState') throw new Error('state is unknown, already used or expired');

  const { identityToken, grant } = await identityProvider.exchangeCode(code, 'web');
  const identity = await identityProvider.verifyIdentityToken(identityToken, 'web');
  if (identity?.nonce !== payload.nonce) throw new Error('code was issued for another state');

  return insertSignInToken(
    database,
    { type: 'webCode', codeChallenge: payload.codeChallenge, userId: identity.userId, grant },
    clock.getCurrentTime(),
  );
}

export async function redeemWebSignIn(
  dependencies: ServerDependencies,
  { code, codeVerifier, timezone }: { code: string; codeVerifier: string; timezone: string },
): Promise<Session> {
  const { database, clock } = dependencies;
  const payload = await consumeSignInToken(database, code, clock.getCurrentTime());
  if (payload?.type !== 'webCode') {
    throw new ApiError('UNAUTHORIZED', 'code is unknown, already used or expired');
  }
  if (hashToken(codeVerifier).toString('base64url') !== payload.codeChallenge) {
    throw new ApiError('UNAUTHORIZED', 'codeVerifier does not match codeChallenge');
  }
  return createSession(dependencies, { userId: payload.userId, grant: payload.grant, timezone });
}
