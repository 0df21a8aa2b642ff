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

const BEGIN_SQL = { read: 'begin isolation level repeatable read read only', write: 'begin' };

const getConnection = memoize((client: PoolClient) => createConnection(client));

/** Each statement selects the user, and limits the rest of the transaction to that user's rows. */
const getUserStatements = memoize((connection: Connection) => {
  const { lastActiveAt, encryptedAppleGrant, ...columns } = getTableColumns(users);
  const fields = {
    ...columns,
    syncEpoch: sql<string>`(select ${syncState.epoch} from ${syncState})`,
    securitySettings: sql`
      set_config('role', 'journal_user', true) || set_config('app.user_id', ${users.id}, true)`,
  };
  const isUser = eq(users.id, sql.placeholder('userId'));
  return {
    read: connection.select(fields).from(users).where(isUser).prepare('select_user'),
    write: connection
      .select(fields)
      .from(users)
      .where(isUser)
      .for('no key update')
      .prepare('lock_user'),
  };
});

/** Runs callback on one read-only snapshot. Throws UserNotFoundError for a deleted user. */
export async function runReadTransaction<Result>(
  database: Database,
  userId: string,
  callback: (transaction: UserTransaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.pool.connect();
  try {
    return await callback(await beginTransaction(database, client, userId, 'read'));
  } finally {
    // Nothing was written, so the result need not wait for the end of the transaction.
    void abortTransaction(client);
  }
}

/**
 * Runs callback under the user's row lock, so sync versions commit in increasing order. Throws
 * UserNotFoundError for a deleted user.
 */
export async function runWriteTransaction<Result>(
  database: Database,
  userId: string,
  callback: (transaction: WriteTransaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.pool.connect();
  try {
    const transaction = await beginTransaction(database, client, userId, 'write');
    let syncVersion = transaction.initialSyncVersion;
    const result = await callback({ ...transaction, allocateSyncVersion: () => ++syncVersion });
    // A query with several statements takes no parameters, so userId is escaped.
    const updateSql = `update users set sync_version = ${syncVersion} where id = ${escapeLiteral(userId)}`;
    const hasChangedRows = syncVersion > transaction.initialSyncVersion;
    await client.query(hasChangedRows ? `${updateSql}; commit` : 'commit');
    client.release();
    return result;
  } catch (error) {
    await abortTransaction(client);
    throw error;
  }
}

async function beginTransaction(
  { masterKey }: Database,
  client: PoolClient,
  userId: string,
  mode: keyof typeof BEGIN_SQL,
): Promise<UserTransaction> {
  const connection = getConnection(client);
  const [, [row]] = await Promise.all([
    client.query(BEGIN_SQL[mode]),
    getUserStatements(connection)[mode].execute({ userId }),
  ]);
  if (!row) throw new UserNotFoundError('userId names no user');

  const { securitySettings, encryptedDataKey, syncEpoch, syncVersion, createdAt, ...fields } = row;
  return {
    connection,
    user: { ...fields, createdAt: createdAt.toISOString() },
    dataKey: decryptDataKey(masterKey, encryptedDataKey),
    syncEpoch,
    initialSyncVersion: syncVersion,
  };
}

/** Releases client. One that cannot roll back is destroyed, so that no query inherits its role. */
function abortTransaction(client: PoolClient): Promise<void> {
  return client.query('rollback').then(
    () => client.release(),
    () => client.release(true),
  );
}
