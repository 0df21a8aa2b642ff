import { describe, expect, it, onTestFinished } from 'vitest';
import { createServer } from '../src/create-server';
import { setUpTestServer } from './support/test-server';

const { createTestUser, dependencies } = await setUpTestServer();

/** Sends requests in order to a new server with the default limits. Returns their statuses. */
async function sendRequests(requests, options = {}) {
  const server = await createServer(dependencies, options);
  onTestFinished(() => server.close());
  const statuses = [];
  for (const request of requests) statuses.push((await server.inject(request)).statusCode);
  return statuses;
}

function buildUserRequest({ token }, path = 'verses.listTranslations') {
  return { url: `/trpc/${path}`, headers: { authorization: `Bearer ${token}` } };
}

function buildSignInRequest(forwardedAddress) {
  const headers = { 'content-type': 'application/json', 'x-forwarded-for': forwardedAddress };
  return { method: 'POST', url: '/trpc/auth.createNonce', headers };
}

describe('the user limit', () => {
  it('refuses request 601 of a minute, from any device of the user', async () => {
    const phone = await createTestUser();
    const tablet = await createTestUser({ id: phone.id });

    const statuses = await sendRequests([
      ...Array(600).fill(buildUserRequest(phone)),
      buildUserRequest(tablet),
    ]);

    expect(statuses.slice(-2)).toEqual([200, 429]);
  });

  it('does not count the requests of another user', async () => {
    const users = [await createTestUser(), await createTestUser()];
    const requests = users.map((user) => buildUserRequest(user));

    expect(await sendRequests(requests, { rateLimits: { userRequestsPerMinute: 1 } })).toEqual([
      200, 200,
    ]);
  });

  it('cannot be bypassed with a batch', async () => {
    const request = buildUserRequest(await createTestUser(), 'sync.getEpoch,sync.getEpoch?batch=1');

    expect(await sendRequests([request])).toEqual([400]);
  });
});

describe('the sign-in limit', () => {
  const requestsAtLimit = Array(30).fill(buildSignInRequest('192.0.2.1'));

  it('refuses sign-in 31 of a minute from one address', async () => {
    const statuses = await sendRequests([...requestsAtLimit, buildSignInRequest('192.0.2.1')]);

    expect(statuses.slice(-2)).toEqual([200, 429]);
  });

  it('ignores X-Forwarded-For without trustProxy', async () => {
    const statuses = await sendRequests([...requestsAtLimit, buildSignInRequest('192.0.2.2')]);

    expect(statuses.at(-1)).toBe(429);
  });

  it('counts each client of a trusted proxy separately', async () => {
    const requests = [...requestsAtLimit, buildSignInRequest('192.0.2.2')];

    const statuses = await sendRequests(requests, { trustProxy: 'loopback' });

    expect(statuses.at(-1)).toBe(200);
  });
});
