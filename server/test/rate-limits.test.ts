import { describe, expect, it, onTestFinished } from 'vitest';
import { createServer } from '../src/create-server';
import { setUpTestServer } from './support/test-server';

const { createTestUser, dependencies } = await setUpTestServer();

/** Sends requests in order to a new server with the default limits. */
async function collectResponses(requests, options = {}) {
  const server = await createServer(dependencies, options);
  onTestFinished(() => server.close());
  const responses = [];
  for (const request of requests) responses.push(await server.inject(request));
  return responses;
}

/** Returns the status of each response. */
async function sendRequests(requests, options = {}) {
  return (await collectResponses(requests, options)).map(({ statusCode }) => statusCode);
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

describe('the limit of /apple/callback', () => {
  const buildCancellation = (remoteAddress) => ({
    method: 'POST',
    url: '/apple/callback',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: 'error=user_cancelled_authorize',
    remoteAddress,
  });
  const requestsAtLimit = Array(30).fill(buildCancellation('192.0.2.1'));

  it('redirects callback 31 of a minute from one address to the app as a failure', async () => {
    const responses = await collectResponses([...requestsAtLimit, buildCancellation('192.0.2.1')]);

    expect(responses.slice(-2).map(({ headers }) => headers.location)).toEqual([
      'faithmoodjournal://sign-in?error=cancelled',
      'faithmoodjournal://sign-in?error=failed',
    ]);
  });

  it('does not count the callbacks of another address', async () => {
    const responses = await collectResponses([...requestsAtLimit, buildCancellation('192.0.2.2')]);

    expect(responses.at(-1).headers.location).toBe('faithmoodjournal://sign-in?error=cancelled');
  });
});

describe('the limit of /apple/notifications', () => {
  const buildEmptyNotification = (remoteAddress) => ({
    method: 'POST',
    url: '/apple/notifications',
    body: {},
    remoteAddress,
  });

  it('refuses notification 3,001 of a minute from one address', async () => {
    const statuses = await sendRequests(Array(3001).fill(buildEmptyNotification('192.0.2.1')));

    expect(statuses.slice(-2)).toEqual([400, 429]);
  });

  it('does not count the notifications of another address', async () => {
    const requests = ['192.0.2.1', '192.0.2.2'].map(buildEmptyNotification);

    const statuses = await sendRequests(requests, { rateLimits: { notificationsPerMinute: 1 } });

    expect(statuses).toEqual([400, 400]);
  });
});
