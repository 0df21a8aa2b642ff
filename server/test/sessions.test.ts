import { DAY_MS } from '@faith-journal/domain/calendar/local-date';
import { describe, expect, it } from 'vitest';
import { deleteExpiredRowsTask } from '../src/jobs/delete-expired-rows-task';
import { setUpTestServer } from './support/test-server';

const { anonymousApi, clock, createTestUser, database, dependencies } = await setUpTestServer();

const UNAUTHORIZED_DATA = { code: 'UNAUTHORIZED', httpStatus: 401 };
const getErrorData = (user) =>
  user.pullChanges().then(
    () => null,
    (error) => error.data,
  );
const selectRows = async (query) => (await database.pool.query(query)).rows;

describe('a session', () => {
  it('expires after 90 days without use', async () => {
    const user = await createTestUser();
    clock.advanceTime(90 * DAY_MS);

    expect(await getErrorData(user)).toEqual(UNAUTHORIZED_DATA);
  });

  it('is extended by use', async () => {
    const user = await createTestUser();
    clock.advanceTime(89 * DAY_MS);
    await user.pullChanges();
    clock.advanceTime(89 * DAY_MS);

    expect(await getErrorData(user)).toBeNull();
  });

  it('is not written again within a day', async () => {
    const user = await createTestUser();
    const expectedRows = await selectRows('select xmin, expires_at from sessions');
    clock.advanceTime(DAY_MS - 1);

    await user.pullChanges();

    expect(await selectRows('select xmin, expires_at from sessions')).toEqual(expectedRows);
  });

  it('marks its user as active when it is extended', async () => {
    const user = await createTestUser();
    clock.advanceTime(DAY_MS);

    await user.pullChanges();

    expect(await selectRows('select last_active_at from users')).toEqual([
      { last_active_at: clock.getCurrentTime() },
    ]);
  });
});

describe('auth.signOut', () => {
  it('ends the session', async () => {
    const user = await createTestUser();

    await user.api.auth.signOut.mutate();

    expect(await getErrorData(user)).toEqual(UNAUTHORIZED_DATA);
  });

  it("keeps the session of the user's other device", async () => {
    const user = await createTestUser();
    const otherDevice = await createTestUser({ id: user.id });

    await user.api.auth.signOut.mutate();

    expect(await getErrorData(otherDevice)).toBeNull();
  });
});

describe('deleteExpiredRows', () => {
  it('deletes only the expired sessions', async () => {
    await createTestUser();
    clock.advanceTime(90 * DAY_MS);
    const activeUser = await createTestUser();

    await deleteExpiredRowsTask.run(dependencies, {});

    expect(await selectRows('select user_id from sessions')).toEqual([{ user_id: activeUser.id }]);
  });

  it('deletes an expired nonce', async () => {
    await anonymousApi.auth.createNonce.mutate();
    clock.advanceTime(DAY_MS);

    await deleteExpiredRowsTask.run(dependencies, {});

    expect(await selectRows('select from sign_in_tokens')).toEqual([]);
  });
});
