import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { FIXED_TEXTS } from './fake-text-model';
import { createPopulatedUser } from './support/populate-account';
import { setUpTestServer } from './support/test-server';

const server = await setUpTestServer();

const SCRIPT_PATH = path.join(__dirname, '../src/list-reports.ts');

/** Returns the parsed lines of standard output. */
async function runListReports(overrides: NodeJS.ProcessEnv = {}) {
  const env = {
    ...process.env,
    DATABASE_URL: server.databaseUrl,
    DATA_ENCRYPTION_KEY: server.encryptionKey.toString('base64'),
    ...overrides,
  };
  const nodeArguments = ['--import', 'tsx', SCRIPT_PATH];
  const { stdout } = await promisify(execFile)(process.execPath, nodeArguments, { env });
  return stdout
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
}

describe('list-reports', () => {
  it("prints every user's reports, oldest first, without a user ID", async () => {
    server.clock.setTime('2027-01-09T17:00:00.000Z');
    await createPopulatedUser(server);
    server.clock.setTime('2027-01-09T16:00:00.000Z');
    await createPopulatedUser(server);

    const reports = await runListReports();

    const content = { kind: 'prayer', reference: 'Psalm 23:1', text: FIXED_TEXTS.prayer };
    expect(reports).toEqual([
      { reportedAt: '2027-01-09T16:00:00.000Z', ...content },
      { reportedAt: '2027-01-09T17:00:00.000Z', ...content },
    ]);
  });

  it('omits the reports of a deleted account', async () => {
    const { api } = await createPopulatedUser(server);
    await api.users.deleteAccount.mutate();

    expect(await runListReports()).toEqual([]);
  });

  it.each([
    ['is required', ''],
    ['is not the key that encrypted this database', randomBytes(32).toString('base64')],
  ])('fails with "DATA_ENCRYPTION_KEY %s"', async (message, encryptionKey) => {
    await server.createTestUser();

    const result = runListReports({ DATA_ENCRYPTION_KEY: encryptionKey });

    await expect(result).rejects.toThrow(`DATA_ENCRYPTION_KEY ${message}`);
  });
});
