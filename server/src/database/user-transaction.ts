import type { KeyObject } from 'node:crypto';
import type { User } from '@faith-journal/domain/users/user';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { escapeLiteral, type PoolClient } from 'pg';
import { createConnection, type Connection, type Database } from './database';
import { decryptDataKey } from './encryption';
import { memoize } from './memoize';
import { syncState, users } from './schema';

/** A transaction that row-level security limits to the rows of one user. */
export interface UserTransaction {
  connection: Connection;
  /** The user as of the start of the transaction. */
  user: User;
  dataKey: KeyObject;
  syncEpoch: string;
  /** The user's highest sync version as of the start of the transaction. */
  initialSyncVersion: number;
}

export interface WriteTransaction extends UserTransaction {
  /** Call once for each changed row: a version is unique, so no pull page ends inside one. */
  allocateSyncVersion: () => number;
}

export class UserNotFoundError extends Error {}

const getConnection = memoize((client: PoolClient) => createConnection(client));

const getUserStatement = memoize((connection: Connection) => {
  const { lastActiveAt, encryptedAppleGrant, ...columns } = getTableColumns(users);
  return connection
    .select({ ...columns, syncEpoch: sql<string>`(select ${syncState.epoch} from ${syncState})` })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_transaction_user');
});

/** Runs callback on one read-only snapshot. Throws UserNotFoundError for a deleted user. */
export function runReadTransaction<Result>(
  database: Database,
  userId: string,
  callback: (transaction: UserTransaction) => Promise<Result>,
): Promise<Result> {
  const beginSql = 'begin isolation level repeatable read read only';
  return runTransaction(database, userId, beginSql, async (transaction, client) => {
    const result = await callback(transaction);
    await client.query('commit');
    return result;
  });
}

/**
 * Runs callback under the user's row lock, so sync versions commit in increasing order. Throws
 * UserNotFoundError for a deleted user.
 */
export function runWriteTransaction<Result>(
  database: Database,
  userId: string,
  callback: (transaction: WriteTransaction) => Promise<Result>,
): Promise<Result> {
  const userFilter = `id = ${escapeLiteral(userId)}`;
  const beginSql = `begin; select from users where ${userFilter} for no key update`;
  return runTransaction(database, userId, beginSql, async (transaction, client) => {
    let syncVersion = transaction.initialSyncVersion;
    const result = await callback({ ...transaction, allocateSyncVersion: () => ++syncVersion });
    const updateSql = `update users set sync_version = ${syncVersion} where ${userFilter}`;
    const hasChangedRows = syncVersion > transaction.initialSyncVersion;
    await client.query(hasChangedRows ? `${updateSql}; commit` : 'commit');
    return result;
  });
}

async function runTransaction<Result>(
  database: Database,
  userId: string,
  beginSql: string,
  runAndCommit: (transaction: UserTransaction, client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await database.pool.connect();
  try {
    const connection = getConnection(client);
    // A query with several statements takes no parameters, so userId is escaped.
    const [, [row]] = await Promise.all([
      client.query(
        `${beginSql}; set local role journal_user; set local app.user_id = ${escapeLiteral(userId)}`,
      ),
      getUserStatement(connection).execute({ userId }),
    ]);
    if (!row) throw new UserNotFoundError('userId names no user');

    const { encryptedDataKey, syncEpoch, syncVersion, createdAt, ...userFields } = row;
    const user = { ...userFields, createdAt: createdAt.toISOString() };
    const dataKey = decryptDataKey(database.masterKey, encryptedDataKey);
    const transaction = { connection, user, dataKey, syncEpoch, initialSyncVersion: syncVersion };
    const result = await runAndCommit(transaction, client);
    client.release();
    return result;
  } catch (error) {
    // A client that cannot roll back is destroyed, so that no later query inherits its role.
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}
