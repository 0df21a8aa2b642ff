import { randomUUID } from 'node:crypto';
import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { beforeEach } from 'vitest';
import { buildSavedVerse, RECOMMENDATIONS } from './build-records';
import { createBackup } from './database-backup';

/** Creates a user with a row in every table of user data, and with one waiting job. */
export async function createPopulatedUser({ createTestUser, runJobs }, text = 'Private text') {
  const user = await createTestUser({ aiConsent: 'granted' });
  const { api, syncEpoch } = user;
  const recommendations = RECOMMENDATIONS.map(({ ref }) => ({ ref, reason: text }));
  const entry = buildEntry({ text, recommendations, isModelEligible: true, recState: 'failed' });
  const savedVerse = buildSavedVerse({ ref: parseRefKey('PSA 23:1'), note: text });
  const textKey = { localDate: entry.localDate, ref: savedVerse.ref, kind: 'prayer' };

  await api.entries.create.mutate({ syncEpoch, entry });
  await api.saved.toggle.mutate({ syncEpoch, record: savedVerse });
  const deviceId = randomUUID();
  await api.pushDevices.update.mutate({ deviceId, enabled: true });
  await api.dailyVerses.ensure.mutate({ localDate: entry.localDate });
  await api.generatedTexts.ensure.mutate(textKey);
  await runJobs();
  await api.generatedTexts.report.mutate(textKey);
  return { ...user, entry, savedVerse, textKey, deviceId };
}

/** Creates one populated user for a test file, and restores their rows before each test. */
export async function setUpPopulatedUser(server, text?: string) {
  const user = await createPopulatedUser(server, text);
  beforeEach(await createBackup(server.database));
  return user;
}

/** Returns the name of every table that has a user_id column, including tables added later. */
export async function listUserTables(pool): Promise<string[]> {
  const { rows } = await pool.query(`
    select table_name from information_schema.columns
    where table_schema = 'public' and column_name = 'user_id' order by table_name`);
  return rows.map((row) => row.table_name);
}
