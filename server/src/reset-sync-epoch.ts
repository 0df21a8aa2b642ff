import { createConnection } from './database/database';
import { runWithClient } from './database/migrate-database';
import { exitWithError } from './exit-with-error';
import { resetSyncEpoch } from './repositories/sync-state';

/** Run after restoring a backup. Each phone then resends its journal, which fills the gap. */
async function main(): Promise<void> {
  const { DATABASE_URL } = process.env;
  if (!DATABASE_URL) throw new Error('DATABASE_URL is required');
  const epoch = await runWithClient(DATABASE_URL, (client) =>
    resetSyncEpoch(createConnection(client)),
  );
  console.log(`syncEpoch is now ${epoch}`);
}

main().catch(exitWithError);
