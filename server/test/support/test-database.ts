import type { Pool } from 'pg';
import { inject } from 'vitest';
import { createDatabaseIfMissing, getDatabaseUrl } from '../../dev/database-server';

/** Returns the URL of this worker's clone of the migrated template. The global teardown drops it. */
export async function ensureTestDatabase() {
  const templateName = inject('templateDatabaseName');
  const databaseName = `${templateName}_${process.env.VITEST_POOL_ID}`;
  await createDatabaseIfMissing(databaseName, templateName);
  const url = new URL(getDatabaseUrl(databaseName));
  // No test crashes PostgreSQL itself, so no commit needs to wait for the disk.
  url.searchParams.set('options', '--synchronous_commit=off');
  return url.href;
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
