import { auditRemindersTask } from './audit-reminders-task';
import {
  buildDailyVerseTask,
  buildScheduledDailyVerseTask,
  enqueueDailyVersesTask,
} from './daily-verse-tasks';
import { deleteExpiredRowsTask } from './delete-expired-rows-task';
import { evictVerseTextsTask } from './evict-verse-texts-task';
import { generateTextTask } from './generate-text-task';
import { recommendVersesTask } from './recommend-verses-task';
import { retryRevocationsTask } from './retry-revocations-task';
import type { Task } from './task';

export const TASKS: readonly Task[] = [
  recommendVersesTask,
  generateTextTask,
  buildDailyVerseTask,
  buildScheduledDailyVerseTask,
  enqueueDailyVersesTask,
  evictVerseTextsTask,
  auditRemindersTask,
  deleteExpiredRowsTask,
  retryRevocationsTask,
];
