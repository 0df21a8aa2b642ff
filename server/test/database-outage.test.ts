import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { getDatabaseUrl } from '../dev/database-server';
import { runWithClient } from '../src/database/migrate-database';
import { runWriteTransaction } from '../src/database/user-transaction';
import { startJobRunners } from '../src/jobs/start-job-runners';
import { TASKS } from '../src/jobs/tasks';
import { buildPendingEntry } from './support/build-records';
import { setUpTestServer } from './support/test-server';

const { createTestUser, database, databaseUrl, dependencies, logs, serverUrl } =
  await setUpTestServer();

const POLL_OPTIONS = { timeout: 20_000, interval: 200 };
const databaseName = new URL(databaseUrl).pathname.slice(1);
const runAdminQuery = (query) =>
  runWithClient(getDatabaseUrl('postgres'), (client) => client.query(query));
const endOutage = () => runAdminQuery(`alter database ${databaseName} allow_connections true`);
const getHealthStatus = async () => (await fetch(`${serverUrl}/health`)).status;

async function startOutage() {
  onTestFinished(endOutage);
  await runAdminQuery(`alter database ${databaseName} allow_connections false`);
  await runAdminQuery(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${databaseName}'`,
  );
}

describe('GET /health', () => {
  it('answers 200 while the database is reachable', async () => {
    expect(await getHealthStatus()).toBe(200);
  });

  it('answers 503 during an outage', async () => {
    await startOutage();

    expect(await getHealthStatus()).toBe(503);
  });
});

describe('after a database outage', () => {
  it('accepts a write of a user whose transaction was interrupted', async () => {
    const { id, api, syncEpoch } = await createTestUser();
    const interruptedWrite = runWriteTransaction(database, id, async ({ connection }) => {
      await startOutage();
      await connection.execute(sql`select 1`);
    });
    await expect(interruptedWrite).rejects.toThrow('Failed query');
    await endOutage();
    const entry = buildEntry();

    expect(await api.entries.create.mutate({ syncEpoch, entry })).toEqual({ records: [entry] });
  });

  it('restarts a job runner that failed', async () => {
    const { api, syncEpoch } = await createTestUser({ aiConsent: 'granted' });
    const entry = buildPendingEntry();
    await api.entries.create.mutate({ syncEpoch, entry });
    await startOutage();
    onTestFinished(startJobRunners(dependencies, TASKS));
    await expect
      .poll(() => logs.map((log) => log.msg), POLL_OPTIONS)
      .toContain('Job runner failed');

    await endOutage();

    await expect
      .poll(() => api.entries.get.query({ id: entry.id }), POLL_OPTIONS)
      .toMatchObject({ recState: 'ready' });
  });
});
