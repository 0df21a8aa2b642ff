import { randomBytes } from 'node:crypto';
import type { Pool } from 'pg';
import { inject } from 'vitest';
import { createDatabaseIfMissing, getDatabaseUrl } from '../../dev/database-server';

/** Clones the migrated template, and returns the clone's URL. The global teardown drops it. */
export async function createTestDatabase() {
  const templateName = inject('templateDatabaseName');
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  await createDatabaseIfMissing(databaseName, templateName);
  return getDatabaseUrl(databaseName);
}

/** Returns the tables, in any schema, in which some column contains text, as text or as bytes. */
export async function listTablesContaining(pool: Pool, text: string) {
  const { rows: tables } = await pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by name`);
  const tableNames: string[] = [];
  for (const { name } of tables) {
    const { rowCount } = await pool.query(
      `select from ${name} as item where strpos(item::text, $1) > 0 or strpos(item::text, $2) > 0`,
      [text, Buffer.from(text).toString('hex')],
    );
    if (rowCount) tableNames.push(name);
  }
  return tableNames;
}
