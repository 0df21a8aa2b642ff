import { createSecretKey } from 'node:crypto';
import { formatRef } from '@faith-journal/domain/bible/verse-ref';
import { parseDatabaseConfiguration } from './configuration';
import { createConnection } from './database/database';
import { runWithClient } from './database/migrate-database';
import { exitWithError } from './exit-with-error';
import { listGeneratedTextReports } from './repositories/generated-text-reports';
import { verifyMasterKey } from './repositories/users';

/** Prints each reported story, study or prayer as one line of JSON, for the operator to review. */
async function main(): Promise<void> {
  const { DATABASE_URL, DATA_ENCRYPTION_KEY } = parseDatabaseConfiguration(process.env);
  const masterKey = createSecretKey(DATA_ENCRYPTION_KEY);
  const reports = await runWithClient(DATABASE_URL, async (client) => {
    const database = { connection: createConnection(client), masterKey };
    await verifyMasterKey(database);
    return listGeneratedTextReports(database);
  });
  for (const { reportedAt, kind, ref, text } of reports) {
    console.log(JSON.stringify({ reportedAt, kind, reference: formatRef(ref), text }));
  }
}

main().catch(exitWithError);
