import { describe, expect, it } from 'vitest';
import denylist from '../../data/denylist.json';
import { parseRefKey } from '../../src/bible/verse-ref';
import type { Reflection } from '../../src/entries/entry';
import { SEARCHABLE_TOPICS } from '../../src/passages/catalog';
import { createPassageFilter } from '../../src/passages/denylist';

function isAllowed(refKey: string, overrides: Partial<Reflection> = {}) {
  return createPassageFilter({ mood: 6, tags: [], text: '', ...overrides })(parseRefKey(refKey));
}

describe('denylist data', () => {
  it('names only existing passages', () => {
    const refKeys = [...denylist.always, ...denylist.conditional].flatMap((rule) => rule.passages);

    expect(() => refKeys.map(parseRefKey)).not.toThrow();
  });

  it('names only existing topics', () => {
    const topicIds = denylist.conditional.flatMap((rule) => rule.topics);

    expect(SEARCHABLE_TOPICS.map(({ id }) => id)).toEqual(expect.arrayContaining(topicIds));
  });
});

describe('createPassageFilter', () => {
  it.each(['1CO 3:16-17', 'REV 21:8', 'MAT 5:29', 'PHP 1:21', 'JOB 3:11', 'EPH 5:22', 'MAL 2:16'])(
    'denies %s for every entry',
    (refKey) => {
      expect(isAllowed(refKey)).toBe(false);
    },
  );

  it('denies a range that shares one verse with a denied passage', () => {
    expect(isAllowed('REV 21:5-8')).toBe(false);
  });

  it('allows the verses next to a denied passage', () => {
    expect(isAllowed('REV 21:5-7')).toBe(true);
  });

  describe.each([
    ['PSA 127:3', 'I miscarried on Sunday.'],
    ['GEN 1:28', 'Another round of IVF.'],
    ['ROM 8:28', 'The funeral is on Friday.'],
    ['PSA 37:25', 'I was made redundant.'],
    ['GEN 2:24', 'The divorce is final.'],
    ['EPH 4:32', 'The flashbacks are back.'],
    ['PRO 22:6', 'Our son has left the faith.'],
  ])('%s', (refKey, text) => {
    it(`is denied for "${text}"`, () => {
      expect(isAllowed(refKey, { text })).toBe(false);
    });

    it('is allowed for unrelated text', () => {
      expect(isAllowed(refKey, { text: 'A lovely sunset.' })).toBe(true);
    });
  });

  it('denies for a situation that is not the best match', () => {
    const text = 'A hike to the waterfall at sunrise, my first since the miscarriage.';

    expect(isAllowed('PSA 127:3', { mood: 9, text })).toBe(false);
  });

  it('denies for a negated mention of a situation', () => {
    expect(isAllowed('GEN 2:24', { text: 'We are not divorced yet.' })).toBe(false);
  });

  it('denies for a selected tag', () => {
    expect(isAllowed('JOB 1:21', { tags: ['grieving'] })).toBe(false);
  });

  it('denies a passage about heaven at a very low mood', () => {
    expect(isAllowed('REV 21:4', { mood: 2 })).toBe(false);
  });

  describe.each(['I want to kill myself.', 'My husband hit me again.'])('for "%s"', (text) => {
    it('allows a passage chosen for the crisis', () => {
      expect(isAllowed('PSA 34:18', { text })).toBe(true);
    });

    it.each(['JHN 3:16', 'PSA 34:18-21'])('denies %s, which was not chosen for it', (refKey) => {
      expect(isAllowed(refKey, { text })).toBe(false);
    });
  });
});
