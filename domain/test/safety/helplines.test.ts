import { describe, expect, it } from 'vitest';
import { findHelplineRegion, HELPLINE_REGIONS } from '../../src/safety/helplines';

const helplines = HELPLINE_REGIONS.flatMap((region) => region.helplines);

describe('findHelplineRegion', () => {
  it.each(['US', 'us'])('returns 988 for %s', (regionCode) => {
    expect(findHelplineRegion(regionCode)?.helplines).toMatchObject([
      { call: { url: 'tel:988' }, text: { url: 'sms:988' } },
    ]);
  });

  it.each(['FR', null])('returns null for %s', (regionCode) => {
    expect(findHelplineRegion(regionCode)).toBeNull();
  });

  it('prefills the keyword of the UK text line', () => {
    const textLine = findHelplineRegion('GB')?.helplines.find(({ text }) => text !== null);

    expect(textLine?.text).toMatchObject({ keyword: 'SHOUT', url: 'sms:85258?&body=SHOUT' });
  });
});

describe('HELPLINE_REGIONS', () => {
  it('is sorted by name', () => {
    const names = HELPLINE_REGIONS.map(({ name }) => name);

    expect(names).toEqual([...names].sort());
  });

  it.each(HELPLINE_REGIONS)('lists a number to call first for $name', (region) => {
    expect(region.helplines[0]?.call?.url).toMatch(/^tel:\d+$/);
  });

  it.each(helplines.flatMap(({ call }) => call ?? []))(
    'calls the displayed number $displayNumber',
    ({ displayNumber, url }) => {
      expect(url).toBe(`tel:${displayNumber.replaceAll(' ', '')}`);
    },
  );

  it.each(helplines.flatMap(({ text }) => text ?? []))(
    'texts the displayed number $displayNumber',
    ({ displayNumber, url }) => {
      expect(url.split('?')[0]).toBe(`sms:${displayNumber.replaceAll(' ', '')}`);
    },
  );
});
