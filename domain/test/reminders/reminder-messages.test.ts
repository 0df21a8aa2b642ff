import { describe, expect, it } from 'vitest';
import { listMonthDates } from '../../src/calendar/local-month';
import { chooseReminderMessage } from '../../src/reminders/reminder-messages';

const messages = listMonthDates('2027-01').map(chooseReminderMessage);

describe('chooseReminderMessage', () => {
  it('repeats no title within 13 days', () => {
    expect(new Set(messages.slice(0, 13).map((message) => message.title)).size).toBe(13);
  });

  it.each([
    ['faith', /god|jesus|lord|pray|bible|verse|scripture/i],
    ['a time of day', /morning|evening|night/i],
    ['a missed day', /streak|miss|forg[eo]t/i],
  ])('never mentions %s', (_, pattern) => {
    expect(JSON.stringify(messages)).not.toMatch(pattern);
  });
});
