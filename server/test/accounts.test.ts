import { describe, expect, it, vi } from 'vitest';
import { createPopulatedUser, listUserTables } from './support/populate-account';
import { listTablesContaining } from './support/test-database';
import { setUpTestServer } from './support/test-server';

const server = await setUpTestServer();
const { apple, createTestUser, database, identityProvider, serverUrl } = server;

const ACCOUNT_DELETED = { data: { code: 'UNAUTHORIZED', reason: 'ACCOUNT_DELETED' } };

describe('users.updateSettings', () => {
  it('merges the changes of two devices field by field', async () => {
    const phone = await createTestUser({ theme: 'dark', translation: 'NIV' });
    const tablet = await createTestUser({ id: phone.id });

    await tablet.api.users.updateSettings.mutate({ translation: 'WEB' });

    expect((await phone.pullChanges()).user).toMatchObject({ theme: 'dark', translation: 'WEB' });
  });

  it('returns the stored user', async () => {
    const { api, pullChanges } = await createTestUser();

    const user = await api.users.updateSettings.mutate({ reminderTime: '07:30' });

    expect(user).toEqual((await pullChanges()).user);
  });
});

describe('users.deleteAccount', () => {
  it('starts from a fixture that has a row in every table of user data', async () => {
    const user = await createPopulatedUser(server);
    const userTables = (await listUserTables(database.pool)).map((name) => `public.${name}`);

    expect(await listTablesContaining(database.pool, user.id)).toEqual(
      expect.arrayContaining([...userTables, 'graphile_worker._private_jobs']),
    );
  });

  it('leaves no row of the user in any table', async () => {
    const user = await createPopulatedUser(server);

    await user.api.users.deleteAccount.mutate();

    expect(await listTablesContaining(database.pool, user.id)).toEqual([]);
  });

  it('deletes the account when revocation fails', async () => {
    const user = await createTestUser();
    vi.spyOn(identityProvider, 'revokeGrant').mockRejectedValueOnce(new Error('Unreachable'));

    await user.api.users.deleteAccount.mutate();

    await expect(user.pullChanges()).rejects.toMatchObject(ACCOUNT_DELETED);
  });

  it('answers ACCOUNT_DELETED to another device, even after a new sign-up', async () => {
    const user = await createTestUser();
    const otherDevice = await createTestUser({ id: user.id });
    await user.api.users.deleteAccount.mutate();

    await createTestUser({ id: user.id });

    await expect(otherDevice.pullChanges()).rejects.toMatchObject(ACCOUNT_DELETED);
  });
});

describe('POST /apple/notifications', () => {
  async function postNotification(claims) {
    const response = await fetch(`${serverUrl}/apple/notifications`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ payload: await apple.signToken(claims) }),
    });
    return response.status;
  }
  const formatEvents = (type, user) => JSON.stringify({ type, sub: user.id });

  it.each(['account-deleted', 'account-delete'])('deletes the account on %s', async (type) => {
    const user = await createTestUser();

    await postNotification({ events: formatEvents(type, user) });

    await expect(user.pullChanges()).rejects.toMatchObject(ACCOUNT_DELETED);
  });

  it('accepts events as an object', async () => {
    const user = await createTestUser();

    await postNotification({ events: { type: 'account-deleted', sub: user.id } });

    await expect(user.pullChanges()).rejects.toMatchObject(ACCOUNT_DELETED);
  });

  it('ends the sessions on consent-revoked', async () => {
    const user = await createTestUser();

    await postNotification({ events: formatEvents('consent-revoked', user) });

    await expect(user.pullChanges()).rejects.toThrow(
      'session token is missing, unknown or expired',
    );
  });

  it('keeps the journal on consent-revoked', async () => {
    const user = await createPopulatedUser(server);

    await postNotification({ events: formatEvents('consent-revoked', user) });

    const { pullChanges } = await createTestUser({ id: user.id });
    expect((await pullChanges()).entries).toEqual([user.entry]);
  });

  it('acknowledges an email event', async () => {
    const events = formatEvents('email-disabled', await createTestUser());

    expect(await postNotification({ events })).toBe(200);
  });

  it.each([
    { aud: 'com.example.other' },
    { iss: 'https://issuer.example' },
    { exp: 1 },
    { events: '{' },
  ])('refuses a payload with %o', async (claims) => {
    const events = formatEvents('account-deleted', await createTestUser());

    expect(await postNotification({ events, ...claims })).toBe(401);
  });
});
