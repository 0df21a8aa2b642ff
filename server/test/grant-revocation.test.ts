import { DAY_MS } from '@faith-journal/domain/calendar/local-date';
import { describe, expect, it, vi } from 'vitest';
import { deleteExpiredRowsTask } from '../src/jobs/delete-expired-rows-task';
import { TASKS } from '../src/jobs/tasks';
import { listTablesContaining } from './support/test-database';
import { setUpTestServer } from './support/test-server';

const { apple, clock, createTestUser, database, dependencies, identityProvider, logs } =
  await setUpTestServer();

const revokeGrant = vi.spyOn(identityProvider, 'revokeGrant');
const runRetryTask = () =>
  TASKS.find(({ name }) => name === 'retryRevocations').run(dependencies, {});

async function deleteNewAccount() {
  const { id, api } = await createTestUser();
  await api.users.deleteAccount.mutate();
  const [{ refreshToken }] = revokeGrant.mock.lastCall;
  return { userId: id, refreshToken };
}

function failNextRevocation() {
  revokeGrant.mockImplementationOnce(({ refreshToken }) =>
    Promise.reject(new Error(`Cannot revoke ${refreshToken}`)),
  );
}

function deleteAccountDuringOutage() {
  failNextRevocation();
  return deleteNewAccount();
}

it('revokes the Apple token at account deletion', async () => {
  const { userId } = await deleteNewAccount();

  expect(apple.revokedUserIds).toContain(userId);
});

it('does not repeat a revocation that succeeded', async () => {
  await deleteNewAccount();

  await runRetryTask();

  expect(revokeGrant).toHaveBeenCalledOnce();
});

describe('a failed revocation', () => {
  it('is retried until it succeeds', async () => {
    const { userId } = await deleteAccountDuringOutage();
    failNextRevocation();
    await runRetryTask();

    await runRetryTask();

    expect(apple.revokedUserIds).toContain(userId);
  });

  it('does not block the retry of another', async () => {
    await deleteAccountDuringOutage();
    await deleteAccountDuringOutage();
    const revokedCount = apple.revokedUserIds.length;
    failNextRevocation();

    await runRetryTask();

    expect(apple.revokedUserIds).toHaveLength(revokedCount + 1);
  });

  it('is deleted after 7 days', async () => {
    await deleteAccountDuringOutage();
    clock.advanceTime(7 * DAY_MS);

    await deleteExpiredRowsTask.run(dependencies, {});

    const { rowCount } = await database.pool.query('select from pending_revocations');
    expect(rowCount).toBe(0);
  });

  it.each(['userId', 'refreshToken'])('leaves no readable %s in any table', async (field) => {
    const account = await deleteAccountDuringOutage();

    expect(await listTablesContaining(database.pool, account[field])).toEqual([]);
  });

  it('is logged without the token', async () => {
    const { refreshToken } = await deleteAccountDuringOutage();

    expect(logs).toMatchObject([{ msg: 'Grant revocation failed' }]);
    expect(JSON.stringify(logs)).not.toContain(refreshToken);
  });
});
