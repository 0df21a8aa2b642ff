import { generateKeyPairSync, randomUUID, type KeyPairKeyObjectResult } from 'node:crypto';
import formBody from '@fastify/formbody';
import { fastify } from 'fastify';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { APPLE_ISSUER, type AppleOptions } from '../src/adapters/apple-identity-provider';
import type { Clock } from '../src/ports/clock';

const SIGNING_KEY_ID = 'mock-signing-key';
const REGISTRATION = {
  clientIds: { native: 'com.example.journal', web: 'com.example.journal.web' },
  teamId: 'MOCKTEAMID',
  keyId: 'MOCKKEYID0',
  redirectUri: 'https://journal.example/apple/callback',
};

interface FormRoute {
  Body: Partial<Record<string, string>>;
}

export interface MockAppleServer {
  /** Options that point the real Apple adapter at this server. */
  adapterOptions: AppleOptions;
  /** The subject of each refresh token revoked so far. */
  revokedUserIds: unknown[];
  /** Signs claims as Apple does. The default audience is the bundle ID. */
  signToken(claims: JWTPayload): Promise<string>;
  /** Returns a single-use code that exchanges for a token with claims. */
  createAuthorizationCode(claims: JWTPayload): string;
  close(): Promise<void>;
}

export function generateSigningKeys(): KeyPairKeyObjectResult {
  return generateKeyPairSync('rsa', { modulusLength: 2048 });
}

/** Serves Apple's key, token and revocation endpoints on loopback, with keys of its own. */
export async function startMockAppleServer(
  clock: Clock,
  signingKeys = generateSigningKeys(),
): Promise<MockAppleServer> {
  const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const claimsByCode = new Map<string, JWTPayload>();
  const claimsByRefreshToken = new Map<string, JWTPayload>();
  const revokedUserIds: unknown[] = [];

  function signToken(claims: JWTPayload): Promise<string> {
    const iat = Math.floor(clock.getCurrentTime().getTime() / 1000);
    const aud = REGISTRATION.clientIds.native;
    return new SignJWT({ iss: APPLE_ISSUER, aud, iat, exp: iat + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
      .sign(signingKeys.privateKey);
  }

  async function verifyClientSecret(form: FormRoute['Body']): Promise<void> {
    const { protectedHeader } = await jwtVerify(form.client_secret ?? '', clientKeys.publicKey, {
      issuer: REGISTRATION.teamId,
      subject: form.client_id,
      audience: APPLE_ISSUER,
      requiredClaims: ['iat', 'exp'],
      currentDate: clock.getCurrentTime(),
    });
    if (protectedHeader.kid !== REGISTRATION.keyId) throw new Error('kid is not registered');
  }

  const server = fastify();
  await server.register(formBody);

  server.get('/auth/keys', () => ({
    keys: [{ ...signingKeys.publicKey.export({ format: 'jwk' }), kid: SIGNING_KEY_ID }],
  }));

  server.post<FormRoute>('/auth/token', async ({ body: form }, reply) => {
    await verifyClientSecret(form);
    const claims = claimsByCode.get(form.code ?? '');
    claimsByCode.delete(form.code ?? '');
    const isWebFlow = form.client_id === REGISTRATION.clientIds.web;
    const isValidRequest =
      form.grant_type === 'authorization_code' &&
      form.client_id === claims?.aud &&
      form.redirect_uri === (isWebFlow ? REGISTRATION.redirectUri : undefined);
    if (!claims || !isValidRequest) return reply.code(400).send({ error: 'invalid_grant' });

    const refreshToken = randomUUID();
    claimsByRefreshToken.set(refreshToken, claims);
    return { id_token: await signToken(claims), refresh_token: refreshToken };
  });

  server.post<FormRoute>('/auth/revoke', async ({ body: form }, reply) => {
    await verifyClientSecret(form);
    const claims = claimsByRefreshToken.get(form.token ?? '');
    if (claims && claims.aud === form.client_id) revokedUserIds.push(claims.sub);
    return reply.send();
  });

  const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    adapterOptions: { ...REGISTRATION, privateKey: clientKeys.privateKey, clock, baseUrl },
    revokedUserIds,
    signToken,
    createAuthorizationCode(claims) {
      const code = randomUUID();
      claimsByCode.set(code, { aud: REGISTRATION.clientIds.native, ...claims });
      return code;
    },
    close: () => server.close(),
  };
}
