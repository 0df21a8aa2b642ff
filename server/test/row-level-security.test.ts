import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { runReadTransaction, runWriteTransaction } from '../src/database/user-transaction';
import { setUpPopulatedUser, listUserTables } from './support/populate-account';
import { setUpTestServer } from './support/test-server';

const server = await setUpTestServer();
const { createTestUser, database } = server;
const owner = await setUpPopulatedUser(server);

const INSUFFICIENT_PRIVILEGE = { cause: { code: '42501' } };
const userTables = (await listUserTables(database.pool)).filter((name) => name !== 'sessions');

async function executeAs(user, query) {
  const { rowCount } = await runWriteTransaction(database, user.id, ({ connection }) =>
    connection.execute(query),
  );
  return rowCount;
}

describe.each(userTables)('%s', (tableName) => {
  const table = sql.identifier(tableName);

  it('shows a row to its owner', async () => {
    expect(await executeAs(owner, sql`select from ${table}`)).toBe(1);
  });

  it.each([
    ['select', sql`select from ${table}`],
    ['update', sql`update ${table} set user_id = current_setting('app.user_id')`],
    ['delete', sql`delete from ${table}`],
  ])('hides the row from an unfiltered %s of another user', async (_command, query) => {
    expect(await executeAs(await createTestUser(), query)).toBe(0);
  });
});

describe('a user transaction', () => {
  it('sees only its own row of users', async () => {
    expect(await executeAs(await createTestUser(), sql`select from users`)).toBe(1);
  });

  it('cannot insert a row for another user', async () => {
    const query = sql`insert into push_devices values (${owner.id}, 'device', true)`;

    await expect(executeAs(await createTestUser(), query)).rejects.toMatchObject(
      INSUFFICIENT_PRIVILEGE,
    );
  });

  it.each(['sessions', 'sign_in_tokens', 'pending_revocations', 'graphile_worker.jobs'])(
    'cannot read %s',
    async (tableName) => {
      const result = executeAs(await createTestUser(), sql.raw(`select from ${tableName}`));

      await expect(result).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
    },
  );

  it('accepts a user ID with SQL syntax', async () => {
    const { id, pullChanges } = await createTestUser({ id: "\\'; reset role; --" });

    expect((await pullChanges()).user.id).toBe(id);
  });

  it('limits a read transaction to the rows of its user', async () => {
    const { id } = await createTestUser();

    const { rows } = await runReadTransaction(database, id, ({ connection }) =>
      connection.execute(sql`select id from users`),
    );

    expect(rows).toEqual([{ id }]);
  });

  it.each([
    ['read', runReadTransaction],
    ['write', runWriteTransaction],
  ])('rejects with the error of a failed %s', async (_, runTransaction) => {
    const user = await createTestUser();

    const result = runTransaction(database, user.id, () => Promise.reject(new Error('Failed')));

    await expect(result).rejects.toThrow('Failed');
  });

  it.each([
    ['a read', runReadTransaction, () => Promise.resolve()],
    ['a failed read', runReadTransaction, () => Promise.reject(new Error('Failed'))],
    ['a write', runWriteTransaction, () => Promise.resolve()],
    ['a failed write', runWriteTransaction, () => Promise.reject(new Error('Failed'))],
  ])('resets the role of its connection after %s', async (_, runTransaction, callback) => {
    const user = await createTestUser();
    const releaseEvent = once(database.pool, 'release');
    await Promise.allSettled([runTransaction(database, user.id, callback), releaseEvent]);

    // The pool reuses the connection that was released last.
    const { rows } = await database.pool.query('select current_user = session_user as is_reset');

    expect(rows).toEqual([{ is_reset: true }]);
  });
});
