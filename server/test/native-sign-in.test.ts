import { DEFAULT_SETTINGS } from '@faith-journal/domain/users/user';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startMockAppleServer } from '../dev/mock-apple-server';
import { createAppleIdentityProvider } from '../src/adapters/apple-identity-provider';
import { startLocalHttpServer } from './local-http-server';
import { createApiClient } from './support/api-client';
import { setUpTestServer } from './support/test-server';

const { anonymousApi, apple, buildSignInRequest, clock, createTestUser, serverUrl } =
  await setUpTestServer();

const UNAUTHORIZED = { data: { code: 'UNAUTHORIZED' } };
const signIn = (request) => anonymousApi.auth.signInWithApple.mutate(request);

describe('auth.signInWithApple', () => {
  it('acceptance check 1: creates a user who is not onboarded yet', async () => {
    const { user } = await signIn(await buildSignInRequest({ sub: 'apple-subject' }));

    expect(user).toEqual({
      ...DEFAULT_SETTINGS,
      id: 'apple-subject',
      onboarded: false,
      timezone: 'America/Chicago',
      createdAt: clock.getCurrentTime().toISOString(),
    });
  });

  it('returns the stored settings at a later sign-in', async () => {
    const { id } = await createTestUser({ translation: 'ESV' });

    const { user } = await signIn(await buildSignInRequest({ sub: id }));

    expect(user.translation).toBe('ESV');
  });

  it.each([
    ['a wrong issuer', { iss: 'https://issuer.example' }],
    ['a wrong audience', { aud: 'com.example.other' }],
    ['a wrong nonce', { nonce: 'other-nonce' }],
    ['no nonce', { nonce: undefined }],
    ['a past expiry', { exp: 1 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('refuses a token with %s', async (_description, claims) => {
    await expect(signIn(await buildSignInRequest(claims))).rejects.toMatchObject(UNAUTHORIZED);
  });

  it('refuses a token with a wrong signature', async () => {
    const otherSigner = await startMockAppleServer(clock);
    onTestFinished(() => otherSigner.close());
    const request = await buildSignInRequest();
    const identityToken = await otherSigner.signToken(decodeJwt(request.identityToken));

    await expect(signIn({ ...request, identityToken })).rejects.toMatchObject(UNAUTHORIZED);
  });

  it('refuses an unsigned token', async () => {
    const request = await buildSignInRequest();
    const identityToken = new UnsecuredJWT(decodeJwt(request.identityToken)).encode();

    await expect(signIn({ ...request, identityToken })).rejects.toMatchObject(UNAUTHORIZED);
  });

  it('refuses a nonce that the server did not create', async () => {
    const request = await buildSignInRequest({ nonce: 'other-nonce' });

    await expect(signIn({ ...request, nonce: 'other-nonce' })).rejects.toMatchObject(UNAUTHORIZED);
  });

  it('refuses a nonce that was already used', async () => {
    const request = await buildSignInRequest();
    await signIn(request);

    await expect(signIn(request)).rejects.toMatchObject(UNAUTHORIZED);
  });

  it('refuses a nonce after 10 minutes', async () => {
    const request = await buildSignInRequest({ exp: Date.parse('2030-01-01') / 1000 });
    clock.advanceTime(600_000);

    await expect(signIn(request)).rejects.toMatchObject(UNAUTHORIZED);
  });

  it.each([null, 'refused-code'])(
    'succeeds with the authorizationCode %s',
    async (authorizationCode) => {
      const request = await buildSignInRequest({ sub: 'apple-subject' });

      const { user } = await signIn({ ...request, authorizationCode });

      expect(user.id).toBe('apple-subject');
    },
  );

  it('does not store the grant of another user', async () => {
    const { authorizationCode } = await buildSignInRequest({ sub: 'other-subject' });
    const { token } = await signIn({ ...(await buildSignInRequest()), authorizationCode });

    await createApiClient(serverUrl, token).users.deleteAccount.mutate();

    expect(apple.revokedUserIds).not.toContain('other-subject');
  });
});

it("rejects instead of returning null when Apple's keys are unavailable", async () => {
  const { baseUrl } = await startLocalHttpServer([{ status: 503, body: {} }]);
  const identityProvider = createAppleIdentityProvider({ ...apple.adapterOptions, baseUrl });
  const { identityToken } = await buildSignInRequest();

  await expect(identityProvider.verifyIdentityToken(identityToken, 'native')).rejects.toThrow(
    '200 OK',
  );
});
