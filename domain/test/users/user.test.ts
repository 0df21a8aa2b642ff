import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { DEFAULT_SETTINGS, SettingsSchema, UserSchema } from '../../src/users/user';

const settings = { ...DEFAULT_SETTINGS, timezone: 'America/Chicago' };

describe('SettingsSchema', () => {
  it('accepts the defaults', () => {
    expect(v.parse(SettingsSchema, settings)).toEqual(settings);
  });

  it.each([
    { translation: 'MSG' },
    { theme: 'sepia' },
    { reminderTime: '8:00' },
    { timezone: 'Mars/Olympus' },
    { timezone: '' },
    { aiConsent: true },
  ])('rejects %o', (overrides) => {
    expect(v.is(SettingsSchema, { ...settings, ...overrides })).toBe(false);
  });
});

describe('UserSchema', () => {
  it('accepts a stored zone that this engine does not know', () => {
    const user = {
      ...settings,
      id: 'user',
      createdAt: '2027-01-09T15:00:00.000Z',
      timezone: 'America/New_Zone',
    };

    expect(v.is(UserSchema, user)).toBe(true);
  });
});
