import { randomUUID } from 'node:crypto';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { describe, expect, it } from 'vitest';
import { auditRemindersTask } from '../src/jobs/audit-reminders-task';
import { buildEntryTombstone } from './support/build-records';
import { setUpTestServer } from './support/test-server';

const { createTestUser, dependencies, logs } = await setUpTestServer();

/** 20:00 on 9 January in Chicago. */
const DUE_TIME = '2027-01-10T02:00:00.000Z';

const createReminderUser = (settings = {}) =>
  createTestUser({ reminderEnabled: true, reminderTime: '20:00', ...settings });

async function listFailedUserIds(scheduledTimes = [DUE_TIME]) {
  for (const ts of scheduledTimes) await auditRemindersTask.run(dependencies, { _cron: { ts } });
  return logs.map((log) => log.userId);
}

describe('auditReminders', () => {
  it('logs a failure after the only device disables notifications', async () => {
    const { id, api } = await createReminderUser();
    const deviceId = randomUUID();
    await api.pushDevices.update.mutate({ deviceId, enabled: true });
    await api.pushDevices.update.mutate({ deviceId, enabled: false });

    expect(await listFailedUserIds()).toEqual([id]);
  });

  it('logs nothing when one of two devices has notifications enabled', async () => {
    const { api } = await createReminderUser();
    await api.pushDevices.update.mutate({ deviceId: randomUUID(), enabled: true });
    await api.pushDevices.update.mutate({ deviceId: randomUUID(), enabled: false });

    expect(await listFailedUserIds()).toEqual([]);
  });

  it('skips a user who checked in on their local date', async () => {
    const { api, syncEpoch } = await createReminderUser();
    await api.entries.create.mutate({ syncEpoch, entry: buildEntry({ localDate: '2027-01-09' }) });

    expect(await listFailedUserIds()).toEqual([]);
  });

  it('does not count a deleted check-in', async () => {
    const { id, api, syncEpoch } = await createReminderUser();
    const entry = buildEntry({ localDate: '2027-01-09' });
    await api.entries.createMany.mutate({
      syncEpoch,
      records: [entry, buildEntryTombstone(entry)],
    });

    expect(await listFailedUserIds()).toEqual([id]);
  });

  it.each([{ reminderEnabled: false }, { reminderTime: '20:01' }, { timezone: 'Europe/London' }])(
    'skips a user with %o',
    async (settings) => {
      const dueUser = await createReminderUser();
      await createReminderUser(settings);

      expect(await listFailedUserIds()).toEqual([dueUser.id]);
    },
  );

  it.each([
    ['skips', '02:30', ['2027-03-14T07:30:00.000Z', '2027-03-14T08:30:00.000Z']],
    ['repeats', '01:30', ['2027-11-07T06:30:00.000Z', '2027-11-07T07:30:00.000Z']],
  ])(
    'audits once a time that daylight saving %s',
    async (_description, reminderTime, scheduledTimes) => {
      const { id } = await createReminderUser({ reminderTime });

      expect(await listFailedUserIds(scheduledTimes)).toEqual([id]);
    },
  );
});
