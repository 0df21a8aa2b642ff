import type { KeyObject } from 'node:crypto';
import { createRemoteJWKSet, errors, jwtVerify, SignJWT } from 'jose';
import * as v from 'valibot';
import type { Clock } from '../ports/clock';
import type { IdentityEvent, IdentityProvider, SignInFlow } from '../ports/identity-provider';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 5000;
const CLIENT_SECRET_LIFETIME_MS = 300_000;

/** jose errors that mean that Apple's keys are unavailable, not that the token is invalid. */
const KEY_FETCH_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

const EVENT_TYPES = new Map<string, IdentityEvent['type']>([
  ['consent-revoked', 'consentRevoked'],
  ['account-deleted', 'accountDeleted'],
  ['account-delete', 'accountDeleted'],
]);

const IdentityClaimsSchema = v.object({ sub: v.string(), nonce: v.string(), exp: v.number() });
const EventSchema = v.object({ type: v.string(), sub: v.string() });
// Apple documents `events` as an object, and sends it as a JSON string.
const NotificationClaimsSchema = v.object({
  events: v.union([EventSchema, v.pipe(v.string(), v.parseJson(), EventSchema)]),
});
const TokenResponseSchema = v.object({ id_token: v.string(), refresh_token: v.string() });

export interface AppleOptions {
  /** The bundle ID for the native flow, and the Services ID for the web flow. */
  clientIds: Record<SignInFlow, string>;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  /** The public URL of POST /apple/callback. */
  redirectUri: string;
  clock: Clock;
  baseUrl?: string;
}

function createClientSecret(options: AppleOptions, clientId: string): Promise<string> {
  const currentTime = options.clock.getCurrentTime();
  return new SignJWT({ iss: options.teamId, sub: clientId, aud: APPLE_ISSUER })
    .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
    .setIssuedAt(currentTime)
    .setExpirationTime(new Date(currentTime.getTime() + CLIENT_SECRET_LIFETIME_MS))
    .sign(options.privateKey);
}

export function createAppleIdentityProvider(options: AppleOptions): IdentityProvider {
  const { clientIds, redirectUri, clock, baseUrl = APPLE_ISSUER } = options;
  const keySet = createRemoteJWKSet(new URL(`${baseUrl}/auth/keys`));

  async function verifyClaims<Claims>(
    token: string,
    audience: string[],
    schema: v.GenericSchema<unknown, Claims>,
  ): Promise<Claims | null> {
    try {
      const { payload } = await jwtVerify(token, keySet, {
        algorithms: ['RS256'],
        issuer: APPLE_ISSUER,
        audience,
        currentDate: clock.getCurrentTime(),
      });
      const result = v.safeParse(schema, payload);
      return result.success ? result.output : null;
    } catch (error) {
      if (error instanceof errors.JOSEError && !KEY_FETCH_ERROR_CODES.includes(error.code))
        return null;
      throw error;
    }
  }

  async function postForm(
    path: string,
    clientId: string,
    fields: Record<string, string>,
  ): Promise<string> {
    const clientSecret = await createClientSecret(options, clientId);
    const response = await fetch(`${baseUrl}${path}`, {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (response.ok) return body;
    const { status } = response;
    throw Object.assign(new Error(`Apple responded to ${path} with status ${status}`), { status });
  }

  return {
    async verifyIdentityToken(identityToken, flow) {
      const claims = await verifyClaims(identityToken, [clientIds[flow]], IdentityClaimsSchema);
      return claims && { userId: claims.sub, nonce: claims.nonce };
    },

    async verifyNotification(payload) {
      const claims = await verifyClaims(
        payload,
        Object.values(clientIds),
        NotificationClaimsSchema,
      );
      if (!claims) return null;
      return { type: EVENT_TYPES.get(claims.events.type) ?? 'other', userId: claims.events.sub };
    },

    createAuthorizeUrl({ state, nonce }) {
      const query = new URLSearchParams({
        client_id: clientIds.web,
        redirect_uri: redirectUri,
        response_type: 'code',
        response_mode: 'form_post',
        state,
        nonce,
      });
      return `${baseUrl}/auth/authorize?${query.toString()}`;
    },

    async exchangeCode(code, flow) {
      const clientId = clientIds[flow];
      const body = await postForm('/auth/token', clientId, {
        code,
        grant_type: 'authorization_code',
        ...(flow === 'web' && { redirect_uri: redirectUri }),
      });
      const tokens = v.parse(TokenResponseSchema, JSON.parse(body));
      return {
        identityToken: tokens.id_token,
        grant: { clientId, refreshToken: tokens.refresh_token },
      };
    },

    async revokeGrant({ clientId, refreshToken }) {
      await postForm('/auth/revoke', clientId, {
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
    },
  };
}
