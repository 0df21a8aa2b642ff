import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { Client } from 'pg';
import { createConnection } from './database';
import { JOB_SCHEMAS } from './job-schemas';

/** Runs callback on a dedicated connection to url, and closes the connection afterwards. */
export async function runWithClient<Result>(
  url: string,
  callback: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ connectionString: url });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const address = `${client.host}:${client.port}`;
    throw new Error(
      `Cannot connect to PostgreSQL at ${address} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL to the address of a running server.',
    );
  });
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

export function migrateDatabase(url: string, migrationsDirectory: string): Promise<void> {
  return runWithClient(url, async (client) => {
    // Instances that start together migrate one at a time. Closing the connection unlocks.
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    for (const schema of Object.values(JOB_SCHEMAS)) {
      await runMigrations({ connectionString: url, schema });
    }
    await migrate(createConnection(client), { migrationsFolder: migrationsDirectory });
  });
}
