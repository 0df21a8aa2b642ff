import { randomUUID } from 'node:crypto';
import { MAX_PULL_ROW_COUNT } from '@faith-journal/domain/sync/api-limits';
import { isTombstone } from '@faith-journal/domain/sync/tombstone';
import {
  runReadTransaction,
  runWriteTransaction,
} from '../../server/src/database/user-transaction';
import { recommendVersesTask } from '../../server/src/jobs/recommend-verses-task';
import { resetSyncEpoch } from '../../server/src/repositories/sync-state';
import { updateSettings } from '../../server/src/repositories/users';
import { pullChanges } from '../../server/src/services/pull-changes';
import { createSession } from '../../server/src/services/sessions';
import { createBackup } from '../../server/test/support/database-backup';
import type { TestServer } from '../../server/test/support/test-server';
import type { HttpRequest } from './manual-network';

export type ServerAccount = Awaited<ReturnType<typeof createServerAccount>>;

/** Empties the database, then creates one consenting user and a first backup. */
export async function createServerAccount(server: TestServer) {
  const { database, dependencies, httpServer } = server;
  await server.clearDatabase();
  const userId = randomUUID();
  const signIn = { userId, timezone: 'America/Chicago', grant: null };
  const { token } = await createSession(dependencies, signIn);
  const user = await runWriteTransaction(database, userId, (transaction) =>
    updateSettings(transaction, { aiConsent: 'granted' }),
  );
  let restoreTables = await createBackup(database);

  return {
    session: { token, user },
    async sendRequest({ url, init: { method, headers, body } }: HttpRequest) {
      const response = await httpServer.inject({ url, method, headers, body });
      return { ok: response.statusCode === 200, json: async () => response.json() };
    },
    /** Calls the task directly, because a graphile-worker runner needs real timers. */
    async runJobs() {
      const { rows } = await database.pool.query(
        'delete from graphile_worker._private_jobs returning payload',
      );
      for (const { payload } of rows) await recommendVersesTask.run(dependencies, payload);
    },
    async createBackup() {
      restoreTables = await createBackup(database);
    },
    async restoreBackup() {
      await restoreTables();
      await resetSyncEpoch(database.connection);
    },
    async readJournal() {
      const { entries, savedVerses } = await runReadTransaction(database, userId, (transaction) =>
        pullChanges(transaction, 0, MAX_PULL_ROW_COUNT),
      );
      return {
        entries: entries.filter((record) => !isTombstone(record)),
        savedVerses: savedVerses.filter((record) => !isTombstone(record)),
      };
    },
  };
}
