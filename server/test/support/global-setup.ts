import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import {
  createDatabaseIfMissing,
  getDatabaseUrl,
  MIGRATIONS_DIRECTORY,
} from '../../dev/database-server';
import { migrateDatabase, runWithClient } from '../../src/database/migrate-database';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

function dropDatabases(namePrefix: string) {
  return runWithClient(getDatabaseUrl('postgres'), async (client) => {
    const { rows } = await client.query(
      'select datname from pg_database where starts_with(datname, $1)',
      [namePrefix],
    );
    for (const { datname } of rows) await client.query(`drop database ${datname} with (force)`);
  });
}

/** Migrates one template for the run. Its clones share its name as a prefix, and end with it. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateName = `journal_test_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(templateName);
  await migrateDatabase(getDatabaseUrl(templateName), MIGRATIONS_DIRECTORY);
  project.provide('templateDatabaseName', templateName);
  return () => dropDatabases(templateName);
}
