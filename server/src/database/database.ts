import { createSecretKey, type KeyObject } from 'node:crypto';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type Client, type PoolClient } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

export type Connection = NodePgDatabase;

export interface Database {
  pool: Pool;
  /** Bypasses row-level security. Read and write a user's data in a user transaction instead. */
  connection: Connection;
  /** Encrypts each user's data key. */
  masterKey: KeyObject;
}

interface DatabaseOptions {
  url: string;
  poolSize: number;
  encryptionKey: Buffer;
  logger: Logger;
}

export function createDatabase({
  url,
  poolSize,
  encryptionKey,
  logger,
}: DatabaseOptions): Database {
  // With pipelining, statements that are awaited together share one round trip.
  const pool = new Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    pipeline: true,
  });
  // Without both listeners, a lost connection is an uncaught exception.
  const logConnectionError = (error: Error): void => {
    logger.warn({ error }, 'Database connection failed');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return { pool, connection: createConnection(pool), masterKey: createSecretKey(encryptionKey) };
}

export function createConnection(client: Pool | PoolClient | Client): Connection {
  return drizzle({ client, casing: 'snake_case' });
}
