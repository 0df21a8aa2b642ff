import * as v from 'valibot';
import { auditReminders } from '../services/audit-reminders';
import type { Task } from './task';

const CronPayloadSchema = v.object({ _cron: v.object({ ts: v.string() }) });

export const auditRemindersTask: Task = {
  name: 'auditReminders',
  runner: 'batch',
  schedule: '* * * * *',
  run(dependencies, payload) {
    // The scheduled minute, not the current one, so that a delayed job skips no user.
    const scheduledTime = new Date(v.parse(CronPayloadSchema, payload)._cron.ts);
    return auditReminders(dependencies, scheduledTime);
  },
};
