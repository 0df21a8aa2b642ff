import { getTableName } from 'drizzle-orm';
import type { Database } from '../../src/database/database';
import * as schema from '../../src/database/schema';

const TABLE_NAMES = Object.values(schema).map(getTableName);

const SELECT_SQL = `select ${TABLE_NAMES.map(
  (name) => `(select json_agg(item)::text from ${name} as item) as ${name}`,
).join()}`;
const DELETE_SQL = TABLE_NAMES.map((name) => `delete from ${name}`).join(';');
// Foreign keys are checked at the end of a statement, so one statement needs no table order.
const INSERT_SQL = `with ${TABLE_NAMES.map(
  (name, index) => `restored_${name} as (
    insert into ${name} select * from json_populate_recordset(null::${name}, $${index + 1}))`,
).join()} select`;

/**
 * Copies every table of the schema, and returns a function that restores the copy. It uses only
 * SQL, because a contributor may have no pg_dump.
 */
export async function createBackup({ pool }: Database) {
  const { rows } = await pool.query({ name: 'select_backup', text: SELECT_SQL });
  return async function restoreBackup() {
    await pool.query(DELETE_SQL);
    await pool.query({ name: 'insert_backup', text: INSERT_SQL }, Object.values(rows[0]));
  };
}
