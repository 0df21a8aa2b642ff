import { describe, expect, it } from 'vitest';
import { getInstant } from '../../src/calendar/time-zone';
import {
  planReminders,
  type ReminderPlan,
  type ReminderPlanInput,
} from '../../src/reminders/plan-reminders';

const CHICAGO_MORNING = new Date('2027-01-09T09:00:00-06:00');
const CHICAGO_EVENING = new Date('2027-01-09T20:30:00-06:00');

/** Plans once per step, passing each plan to the next, and returns the last plan. */
function planInSequence(...steps: Partial<ReminderPlanInput>[]) {
  let plan: ReminderPlan = { upcoming: [], delivered: [] };
  for (const step of steps) {
    plan = planReminders({
      now: CHICAGO_MORNING,
      timeZone: 'America/Chicago',
      reminderTime: '20:00',
      entryDates: new Set(),
      previousReminders: [...plan.delivered, ...plan.upcoming],
      ...step,
    });
  }
  return plan;
}

describe('planReminders', () => {
  it('plans 60 different dates', () => {
    const { upcoming } = planInSequence({});

    expect(new Set(upcoming.map((reminder) => reminder.localDate)).size).toBe(60);
  });

  it('plans nothing while reminders are off', () => {
    expect(planInSequence({ reminderTime: null }).upcoming).toEqual([]);
  });

  it.each([
    ['the date has a check-in', [{ entryDates: new Set(['2027-01-09']) }]],
    ['the time has passed', [{ now: CHICAGO_EVENING }]],
    ['the time is now', [{ reminderTime: '09:00' }]],
    ['the time moves later after delivery', [{}, { now: CHICAGO_EVENING, reminderTime: '22:00' }]],
    [
      'the user travels west after delivery',
      [{}, { now: CHICAGO_EVENING, timeZone: 'America/Los_Angeles' }],
    ],
    [
      'reminders are enabled again after delivery',
      [
        {},
        { now: CHICAGO_EVENING, reminderTime: null },
        { now: CHICAGO_EVENING, reminderTime: '22:00' },
      ],
    ],
    [
      'the date recurs across the date line',
      [
        { now: new Date('2027-01-09T09:00:00+13:00'), timeZone: 'Pacific/Auckland' },
        { now: new Date('2027-01-10T08:00:00+13:00'), timeZone: 'Pacific/Auckland' },
        { now: new Date('2027-01-09T18:00:00-10:00'), timeZone: 'Pacific/Honolulu' },
      ],
    ],
  ])('skips today when %s', (_, steps) => {
    expect(planInSequence(...steps).upcoming[0]?.localDate).toBe('2027-01-10');
  });

  it.each([
    ['the time has not passed', [{}]],
    ['its check-in is deleted', [{ entryDates: new Set(['2027-01-09']) }, {}]],
    ['the time moves later before delivery', [{}, { reminderTime: '22:00' }]],
    ['an earlier time was never scheduled', [{ reminderTime: '08:00' }, {}]],
  ])('includes today when %s', (_, steps) => {
    expect(planInSequence(...steps).upcoming[0]?.localDate).toBe('2027-01-09');
  });

  it('keeps the wall-clock time in a new zone', () => {
    const { upcoming } = planInSequence({}, { timeZone: 'Asia/Tokyo' });

    expect(upcoming[0]).toEqual({
      localDate: '2027-01-10',
      localTime: '20:00',
      timeZone: 'Asia/Tokyo',
    });
  });

  it.each([
    ['2027-03-13', ['2027-03-13T20:00:00-06:00', '2027-03-14T20:00:00-05:00']],
    ['2027-11-06', ['2027-11-06T20:00:00-05:00', '2027-11-07T20:00:00-06:00']],
  ])('keeps the wall-clock time across the daylight saving change after %s', (date, expected) => {
    const { upcoming } = planInSequence({ now: new Date(`${date}T15:00:00Z`) });

    const instants = upcoming
      .slice(0, 2)
      .map((reminder) => getInstant(reminder, reminder.timeZone));

    expect(instants).toEqual(expected.map((timestamp) => new Date(timestamp)));
  });

  it('plans no second reminder in a repeated hour', () => {
    const { upcoming } = planInSequence(
      { now: new Date('2027-11-07T00:30:00-05:00'), reminderTime: '01:30' },
      { now: new Date('2027-11-07T01:10:00-06:00'), reminderTime: '01:30' },
    );

    expect(upcoming[0]?.localDate).toBe('2027-11-08');
  });

  it('discards delivered reminders whose date cannot recur', () => {
    const { delivered } = planInSequence({}, { now: new Date('2027-01-20T15:00:00Z') });

    expect(delivered.map((reminder) => reminder.localDate)).toEqual(['2027-01-18', '2027-01-19']);
  });
});
