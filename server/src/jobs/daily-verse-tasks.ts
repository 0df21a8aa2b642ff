import { LocalDateSchema } from '@faith-journal/domain/calendar/local-date';
import * as v from 'valibot';
import {
  BUILD_SCHEDULED_DAILY_VERSE_TASK,
  enqueueDueDailyVerses,
} from '../services/daily-verse-batch';
import { BUILD_DAILY_VERSE_TASK, buildDailyVerse } from '../services/daily-verses';
import type { Task } from './task';

const PayloadSchema = v.object({ userId: v.string(), localDate: LocalDateSchema });

export const buildDailyVerseTask: Task = {
  name: BUILD_DAILY_VERSE_TASK,
  runner: 'interactive',
  run(dependencies, payload) {
    const { userId, localDate } = v.parse(PayloadSchema, payload);
    return buildDailyVerse(dependencies, userId, localDate);
  },
};

export const buildScheduledDailyVerseTask: Task = {
  name: BUILD_SCHEDULED_DAILY_VERSE_TASK,
  runner: 'batch',
  minStartIntervalMs: 20,
  run: buildDailyVerseTask.run,
};

export const enqueueDailyVersesTask: Task = {
  name: 'enqueueDailyVerses',
  runner: 'batch',
  // Every UTC offset in use is a multiple of 15 minutes.
  schedule: '*/15 * * * *',
  run: enqueueDueDailyVerses,
};
