import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { describe, expect, it } from 'vitest';
import { getInstant, getLocalDateTime } from '../../src/calendar/time-zone';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 300 };
const TIME_ZONES = [
  'America/Chicago',
  'America/Santiago',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/London',
  'Pacific/Apia',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** A zone's next offset transition after a random instant, or that instant when none follows. */
const transitionArbitrary = fc
  .tuple(
    fc.date({ min: new Date('2005-01-01'), max: new Date('2035-01-01'), noInvalidDate: true }),
    fc.constantFrom(...TIME_ZONES),
  )
  .map(([date, timeZone]) => {
    const dateTime = Temporal.Instant.from(date.toISOString()).toZonedDateTimeISO(timeZone);
    return dateTime.getTimeZoneTransition('next') ?? dateTime.round('minute');
  });
const offsetMinutesArbitrary = fc.oneof(
  fc.integer({ min: -120, max: 120 }),
  fc.integer({ min: -200_000, max: 200_000 }),
);

function toLocalDateTime(dateTime: Temporal.PlainDateTime | Temporal.ZonedDateTime) {
  return {
    localDate: dateTime.toPlainDate().toString(),
    localTime: dateTime.toPlainTime().toString({ smallestUnit: 'minute' }),
  };
}

describe('getLocalDateTime', () => {
  it('agrees with Temporal', () => {
    fc.assert(
      fc.property(transitionArbitrary, offsetMinutesArbitrary, (transition, minutes) => {
        const expected = transition.add({ minutes });

        const actual = getLocalDateTime(new Date(expected.epochMilliseconds), expected.timeZoneId);

        expect(actual).toEqual(toLocalDateTime(expected));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns midnight as 00:00', () => {
    expect(getLocalDateTime(new Date('2027-01-09T06:00:00Z'), 'America/Chicago')).toEqual({
      localDate: '2027-01-09',
      localTime: '00:00',
    });
  });
});

describe('getInstant', () => {
  it('agrees with Temporal', () => {
    fc.assert(
      fc.property(transitionArbitrary, offsetMinutesArbitrary, (transition, minutes) => {
        const wallClock = transition.toPlainDateTime().add({ minutes });
        const expected = wallClock.toZonedDateTime(transition.timeZoneId);

        const actual = getInstant(toLocalDateTime(wallClock), transition.timeZoneId);

        expect(actual.getTime()).toBe(expected.epochMilliseconds);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ['a skipped time past the gap', '2027-03-14', '02:30', '2027-03-14T08:30:00Z'],
    ['a repeated time to its first occurrence', '2027-11-07', '01:30', '2027-11-07T06:30:00Z'],
  ])('resolves %s', (_, localDate, localTime, expected) => {
    expect(getInstant({ localDate, localTime }, 'America/Chicago')).toEqual(new Date(expected));
  });
});
