import { parseRefKey, type VerseRef } from '@faith-journal/domain/bible/verse-ref';
import { addDays, type LocalDate, type LocalTime } from '@faith-journal/domain/calendar/local-date';
import { getInstant, type LocalDateTime } from '@faith-journal/domain/calendar/time-zone';
import {
  EntrySchema,
  hasTextOrTags,
  type Entry,
  type Reflection,
} from '@faith-journal/domain/entries/entry';
import { REPEAT_WINDOW_DAYS } from '@faith-journal/domain/entries/recommendation';
import { matchPassages } from '@faith-journal/domain/passages/match-passages';
import type { SavedVerse } from '@faith-journal/domain/verses/saved-verse';
import * as v from 'valibot';
import type { Journal } from '../api/api-session';
import reflections from './reflections.json';
import savedVerses from './saved-verses.json';

const JOURNAL_DAY_COUNT = 400;
const STREAK_DAY_COUNT = 12;
const CHECK_IN_TIMES: LocalTime[][] = [
  ['07:42'],
  ['21:15'],
  ['16:30'],
  ['22:48'],
  ['23:55', '06:50'],
  ['20:05'],
  ['19:37'],
  ['13:20'],
  ['21:52'],
];

const ReflectionSchema = v.pick(EntrySchema, ['mood', 'tags', 'text']);

/** IDs are deterministic, so the server treats a second upload as a repeat. */
function formatSampleUuid(digits: string): string {
  return `00000000-0000-4000-8000-${digits.padStart(12, '0')}`;
}

function isMissedDay(ageDays: number): boolean {
  const daysBeforeStreak = ageDays - STREAK_DAY_COUNT;
  return daysBeforeStreak >= 0 && [0, 9, 10, 22].includes(daysBeforeStreak % 37);
}

/** Returns the time of each entry, newest first. None is later than now. */
function listCheckInTimes(now: LocalDateTime): LocalDateTime[] {
  return Array.from({ length: JOURNAL_DAY_COUNT }, (_, ageDays) => ageDays)
    .filter((ageDays) => !isMissedDay(ageDays))
    .flatMap((ageDays) =>
      (CHECK_IN_TIMES[ageDays % CHECK_IN_TIMES.length] ?? []).map((localTime) => ({
        localDate: addDays(now.localDate, -ageDays),
        localTime: ageDays === 0 && localTime > now.localTime ? now.localTime : localTime,
      })),
    );
}

/** The newest entries follow reflections.json in order. Older moods rise and fall over months. */
function chooseReflection(index: number): Reflection {
  const seasonalMood = 6 + 2.5 * Math.sin(index / 25);
  const candidates = reflections.filter(
    ({ mood }) => index < reflections.length || Math.abs(mood - seasonalMood) <= 2,
  );
  return v.parse(ReflectionSchema, candidates[index % candidates.length]);
}

function listRecentRefs(entries: Entry[], localDate: LocalDate): VerseRef[] {
  const startDate = addDays(localDate, -REPEAT_WINDOW_DAYS);
  return entries
    .filter((entry) => entry.localDate >= startDate)
    .flatMap((entry) => entry.recommendations.map(({ ref }) => ref));
}

function buildEntries(now: LocalDateTime, timeZone: string): Entry[] {
  const checkIns = listCheckInTimes(now).map((dateTime, index) => ({
    ...dateTime,
    ...chooseReflection(index),
  }));

  const entries: Entry[] = [];
  for (const checkIn of checkIns.reverse()) {
    const sameDateCount = entries.filter((entry) => entry.localDate === checkIn.localDate).length;
    const id = formatSampleUuid(`${checkIn.localDate.replaceAll('-', '')}${sameDateCount}`);
    const createdAt = getInstant(checkIn, timeZone).toISOString();
    const recentRefs = listRecentRefs(entries, checkIn.localDate);
    entries.unshift({
      ...checkIn,
      id,
      writeIds: [id],
      createdAt,
      updatedAt: createdAt,
      isModelEligible: false,
      recState: 'ready',
      recommendations: hasTextOrTags(checkIn) ? matchPassages(checkIn, recentRefs) : [],
    });
  }
  return entries;
}

function buildSavedVerses(today: LocalDate, timeZone: string): SavedVerse[] {
  return savedVerses.map(({ refKey, ageDays, note }, index) => {
    const dateTime = { localDate: addDays(today, -ageDays), localTime: '21:00' };
    return {
      ref: parseRefKey(refKey),
      writeIds: [formatSampleUuid(String(index))],
      note,
      savedAt: getInstant(dateTime, timeZone).toISOString(),
    };
  });
}

/** An invented journal of 400 days that ends today with a 12-day streak. Newest entry first. */
export function buildSampleJournal(now: LocalDateTime, timeZone: string): Journal {
  return {
    entries: buildEntries(now, timeZone),
    savedVerses: buildSavedVerses(now.localDate, timeZone),
  };
}
