import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { DAY_MS } from '@faith-journal/domain/calendar/local-date';
import { describe, expect, it } from 'vitest';
import { evictVerseTextsTask } from '../src/jobs/evict-verse-texts-task';
import { FIXED_PASSAGE } from './fake-verse-source';
import { setUpTestServer } from './support/test-server';

const { anonymousApi, clock, createTestUser, database, dependencies, verseSources } =
  await setUpTestServer();
const { fetchPassage } = verseSources.ESV;

const REQUEST = { ref: parseRefKey('PHP 4:6-7'), translation: 'ESV' } as const;

async function createUserWithCachedText(ageMs = 0) {
  const user = await createTestUser();
  await user.api.verses.getText.query(REQUEST);
  clock.advanceTime(ageMs);
  return user;
}

async function listCachedRefKeys() {
  const { rows } = await database.pool.query('select ref_key from verse_texts order by fetched_at');
  return rows.map((row) => row.ref_key);
}

describe('verses.getText', () => {
  it("returns the source's passage", async () => {
    const { api } = await createTestUser();

    const licensedText = await api.verses.getText.query(REQUEST);

    const fetchedAt = '2027-01-09T15:00:00.000Z';
    expect(licensedText).toEqual({ ...REQUEST, ...FIXED_PASSAGE, fetchedAt });
  });

  it('stores only the start of the UTC date as fetched_at', async () => {
    await createUserWithCachedText();

    const { rows } = await database.pool.query('select fetched_at from verse_texts');

    expect(rows).toEqual([{ fetched_at: new Date('2027-01-09T00:00:00.000Z') }]);
  });

  it('never reports a cached text as newer than it is', async () => {
    const { api } = await createUserWithCachedText(DAY_MS);

    const licensedText = await api.verses.getText.query(REQUEST);

    expect(licensedText?.fetchedAt).toBe('2027-01-09T00:00:00.000Z');
  });

  it('serves a second user from the cache', async () => {
    await createUserWithCachedText(13 * DAY_MS);
    const otherUser = await createTestUser();

    await otherUser.api.verses.getText.query(REQUEST);

    expect(fetchPassage).toHaveBeenCalledOnce();
  });

  it('does not serve the cached text of another translation', async () => {
    const { api } = await createUserWithCachedText();
    verseSources.NIV.fetchPassage.mockResolvedValue({ ...FIXED_PASSAGE, text: 'NIV sample.' });

    const licensedText = await api.verses.getText.query({ ...REQUEST, translation: 'NIV' });

    expect(licensedText?.text).toBe('NIV sample.');
  });

  it('fetches a text again after 14 days', async () => {
    const { api } = await createUserWithCachedText(14 * DAY_MS);

    await api.verses.getText.query(REQUEST);

    expect(fetchPassage).toHaveBeenCalledTimes(2);
  });

  it('returns null for a translation without a source', async () => {
    const { api } = await createTestUser();

    expect(await api.verses.getText.query({ ...REQUEST, translation: 'NLT' })).toBeNull();
  });

  it.each([
    ['omits the passage', async () => null],
    ['fails', () => Promise.reject(new Error('provider error'))],
  ])('returns null when the provider %s', async (_description, implementation) => {
    const { api } = await createTestUser();
    fetchPassage.mockImplementation(implementation);

    expect(await api.verses.getText.query(REQUEST)).toBeNull();
  });

  it.each([
    ['half of a book', ['JUD 1:1-6', 'JUD 1:7-12', 'JUD 1:24']],
    [
      '500 verses',
      ['GEN 1:1-8', 'PSA 119:1-176', 'NUM 7:1-89', 'LUK 1:1-80', 'MAT 26:1-75', 'PSA 78:1-72'],
    ],
  ])('evicts the oldest text when the cache reaches %s', async (_description, refKeys) => {
    const { api } = await createTestUser();

    for (const refKey of refKeys) {
      await api.verses.getText.query({ ...REQUEST, ref: parseRefKey(refKey) });
      clock.advanceTime(DAY_MS);
    }

    expect(await listCachedRefKeys()).toEqual(refKeys.slice(1));
  });

  it('retains the new text when the texts of one date exceed a limit', async () => {
    const { api } = await createTestUser();
    await api.verses.getText.query({ ...REQUEST, ref: parseRefKey('JUD 1:1-12') });

    await api.verses.getText.query({ ...REQUEST, ref: parseRefKey('JUD 1:24') });

    expect(await listCachedRefKeys()).toEqual(['JUD 1:24']);
  });

  it('requires a session', async () => {
    const response = anonymousApi.verses.getText.query(REQUEST);

    await expect(response).rejects.toMatchObject({ data: { code: 'UNAUTHORIZED' } });
  });
});

describe('verses.listTranslations', () => {
  it('lists the translations that have a source', async () => {
    const { api } = await createTestUser();

    expect(await api.verses.listTranslations.query()).toEqual(['NIV', 'ESV']);
  });
});

describe('evictVerseTexts task', () => {
  it('deletes a text that is 14 days old', async () => {
    await createUserWithCachedText(14 * DAY_MS);

    await evictVerseTextsTask.run(dependencies, {});

    expect(await listCachedRefKeys()).toEqual([]);
  });
});
