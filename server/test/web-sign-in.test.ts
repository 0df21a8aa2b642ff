import { describe, expect, it } from 'vitest';
import { createApiClient } from './support/api-client';
import { setUpTestServer } from './support/test-server';

const { anonymousApi, apple, clock, serverUrl } = await setUpTestServer();

// The example of RFC 7636, appendix B.
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';
const UNAUTHORIZED = { data: { code: 'UNAUTHORIZED' } };
const FAILURE_URL = 'faithmoodjournal://sign-in?error=failed';

async function getAuthorizeParameters() {
  const { authorizeUrl } = await anonymousApi.auth.startWebSignIn.mutate({
    codeChallenge: CODE_CHALLENGE,
  });
  return Object.fromEntries(new URL(authorizeUrl).searchParams);
}

/** Returns the form that Apple posts after the user authorizes. */
async function buildCallbackForm(claims = {}) {
  const { state, nonce, client_id: aud } = await getAuthorizeParameters();
  return {
    state,
    code: apple.createAuthorizationCode({ sub: 'web-subject', aud, nonce, ...claims }),
  };
}

function sendCallbackRequest(form) {
  return fetch(`${serverUrl}/apple/callback`, {
    method: 'POST',
    body: new URLSearchParams(form),
    redirect: 'manual',
  });
}

/** Returns the URL that the response redirects to. */
async function postCallback(form) {
  return (await sendCallbackRequest(form)).headers.get('location');
}

async function createWebCode() {
  return new URL(await postCallback(await buildCallbackForm())).searchParams.get('code');
}

function redeemCode(code, codeVerifier = CODE_VERIFIER) {
  return anonymousApi.auth.redeemWebSignIn.mutate({ code, codeVerifier, timezone: 'Africa/Lagos' });
}

describe('auth.startWebSignIn', () => {
  it('asks Apple to post a code to the callback', async () => {
    expect(await getAuthorizeParameters()).toEqual({
      client_id: apple.adapterOptions.clientIds.web,
      redirect_uri: apple.adapterOptions.redirectUri,
      response_type: 'code',
      response_mode: 'form_post',
      state: expect.stringMatching(/^[\w-]{43}$/),
      nonce: expect.stringMatching(/^[\w-]{43}$/),
    });
  });
});

describe('POST /apple/callback', () => {
  it('redirects with status 303', async () => {
    const response = await sendCallbackRequest(await buildCallbackForm());

    expect(response.status).toBe(303);
  });

  it('reports a cancellation to the app', async () => {
    const { state } = await getAuthorizeParameters();

    const location = await postCallback({ state, error: 'user_cancelled_authorize' });

    expect(location).toBe('faithmoodjournal://sign-in?error=cancelled');
  });

  it.each([{ state: 'unknown' }, { code: 'unknown' }, { code: '' }])(
    'reports a failure for %o',
    async (fields) => {
      expect(await postCallback({ ...(await buildCallbackForm()), ...fields })).toBe(FAILURE_URL);
    },
  );

  it.each(['state', 'code'])('reports a failure for a repeated %s field', async (name) => {
    const form = await buildCallbackForm();

    expect(await postCallback([...Object.entries(form), [name, form[name]]])).toBe(FAILURE_URL);
  });

  it.each(['__proto__', 'constructor', 'state[0]', ''])(
    'ignores a field named "%s"',
    async (name) => {
      const fields = [...Object.entries(await buildCallbackForm()), [name, 'other']];

      expect(await postCallback(fields)).toContain('faithmoodjournal://sign-in?code=');
    },
  );

  it('reports a failure for a code with another nonce', async () => {
    expect(await postCallback(await buildCallbackForm({ nonce: 'other' }))).toBe(FAILURE_URL);
  });

  it('reports a failure for a repeated callback', async () => {
    const form = await buildCallbackForm();
    await postCallback(form);

    expect(await postCallback(form)).toBe(FAILURE_URL);
  });
});

describe('auth.redeemWebSignIn', () => {
  it('signs in the user that Apple authorized', async () => {
    const { user } = await redeemCode(await createWebCode());

    expect(user).toMatchObject({ id: 'web-subject', timezone: 'Africa/Lagos' });
  });

  it('stores a grant that account deletion revokes', async () => {
    const { token } = await redeemCode(await createWebCode());

    await createApiClient(serverUrl, token).users.deleteAccount.mutate();

    expect(apple.revokedUserIds).toContain('web-subject');
  });

  it('refuses a wrong codeVerifier', async () => {
    await expect(redeemCode(await createWebCode(), 'other')).rejects.toMatchObject(UNAUTHORIZED);
  });

  it('refuses a code that was already redeemed', async () => {
    const code = await createWebCode();
    await redeemCode(code);

    await expect(redeemCode(code)).rejects.toMatchObject(UNAUTHORIZED);
  });

  it('refuses a code after 60 seconds', async () => {
    const code = await createWebCode();
    clock.advanceTime(60_000);

    await expect(redeemCode(code)).rejects.toMatchObject(UNAUTHORIZED);
  });

  it('refuses a state passed as the code', async () => {
    const { state } = await getAuthorizeParameters();

    await expect(redeemCode(state)).rejects.toMatchObject(UNAUTHORIZED);
  });
});
