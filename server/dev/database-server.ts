import path from 'node:path';
import { escapeIdentifier } from 'pg';
import { runWithClient } from '../src/database/migrate-database';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/faith_mood_journal';
export const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');

/** Returns the URL of another database on the server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export function createDatabaseIfMissing(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  return runWithClient(getDatabaseUrl('postgres'), async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (rowCount !== 0) return;
    await client.query(
      `create database ${escapeIdentifier(databaseName)} template ${escapeIdentifier(templateName)}`,
    );
  });
}
