import { randomUUID } from 'node:crypto';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { describe, expect, it } from 'vitest';
import { buildSavedVerse, RECOMMENDATIONS } from './support/build-records';
import { setUpTestServer } from './support/test-server';

const { createTestUser } = await setUpTestServer();

const createEntry =
  (fields) =>
  ({ api, syncEpoch }) =>
    api.entries.create.mutate({ syncEpoch, entry: { ...buildEntry(), ...fields } });
const createEntries =
  (records) =>
  ({ api, syncEpoch }) =>
    api.entries.createMany.mutate({ syncEpoch, records });
const saveVerse =
  (fields) =>
  ({ api, syncEpoch }) =>
    api.saved.toggle.mutate({ syncEpoch, record: buildSavedVerse(fields) });
const updateSettings =
  (fields) =>
  ({ api }) =>
    api.users.updateSettings.mutate({ theme: 'dark', ...fields });

const SIX_TAGS = ['sad', 'lonely', 'angry', 'tired', 'numb', 'hurt'];
const NONEXISTENT_REF = { book: 'John', chapter: 3, verseStart: 99, verseEnd: null };

describe.each([
  ['entry.mood must be an integer from 1 to 10, received 11', createEntry({ mood: 11 })],
  ['entry.mood is required', createEntry({ mood: undefined })],
  [
    'entry.text must have at most 5000 characters, received 5001',
    createEntry({ text: '🙏'.repeat(5001) }),
  ],
  [
    'entry.recommendations.0.reason must have at most 140 characters, received 141',
    createEntry({ recommendations: [{ ...RECOMMENDATIONS[0], reason: 'a'.repeat(141) }] }),
  ],
  ['entry.tags must have at most 5 items', createEntry({ tags: SIX_TAGS })],
  ['entry.tags.0 must be one of the 24 emotion tags', createEntry({ tags: ['unknown'] })],
  ['entry.localDate must be a calendar date', createEntry({ localDate: '2027-02-30' })],
  ['entry must have its id among its writeIds', createEntry({ id: randomUUID() })],
  ['records.1.mood must be an integer', createEntries([buildEntry(), buildEntry({ mood: 0 })])],
  ['records must have at most 200 items', createEntries(Array(201).fill(buildEntry()))],
  ['record.note must have at most 1000 characters', saveVerse({ note: 'a'.repeat(1001) })],
  ['record.ref must name a chapter and verses that exist', saveVerse({ ref: NONEXISTENT_REF })],
  [
    'record.ref.book must be one of the 66',
    saveVerse({ ref: { ...NONEXISTENT_REF, book: 'Enoch' } }),
  ],
  ['timezone must be an IANA time zone name', updateSettings({ timezone: 'Mars/Olympus' })],
  ['reminderTime must be a time formatted as HH:mm', updateSettings({ reminderTime: '25:00' })],
])('a write refused with "%s"', (expectedMessage, call) => {
  it('gets BAD_REQUEST', async () => {
    await expect(call(await createTestUser())).rejects.toMatchObject({
      message: expect.stringContaining(expectedMessage),
      data: { code: 'BAD_REQUEST' },
    });
  });

  it('stores nothing', async () => {
    const user = await createTestUser();
    const expectedChanges = await user.pullChanges();

    await Promise.allSettled([call(user)]);

    expect(await user.pullChanges()).toEqual(expectedChanges);
  });
});

it.each([
  ['id must be a lowercase UUID', ({ api }) => api.entries.get.query({ id: '1' })],
  ['limit must be an integer from 1 to 50', ({ api }) => api.entries.recent.query({ limit: 51 })],
  ['limit must be an integer from 1 to 500', ({ pullChanges }) => pullChanges(0, 501)],
  ['cursor must be an integer from 0', ({ pullChanges }) => pullChanges(-1)],
  [
    'days must be one of 7, 30, 90',
    ({ api }) => api.insights.range.query({ days: 8, today: '2027-01-09' }),
  ],
  ['deviceId is required', ({ api }) => api.pushDevices.update.mutate({ enabled: true })],
  [
    'codeChallenge must be a SHA-256 hash',
    ({ api }) => api.auth.startWebSignIn.mutate({ codeChallenge: 'short' }),
  ],
])('refuses a request with "%s"', async (expectedMessage, call) => {
  await expect(call(await createTestUser())).rejects.toThrow(expectedMessage);
});

it('accepts 5,000 characters outside the Basic Multilingual Plane', async () => {
  const text = '🙏'.repeat(5000);

  expect(await createEntry({ text })(await createTestUser())).toMatchObject({
    records: [{ text }],
  });
});

it('accepts a note of 1,000 characters outside the Basic Multilingual Plane', async () => {
  const note = '🙏'.repeat(1000);

  expect(await saveVerse({ note })(await createTestUser())).toMatchObject({ record: { note } });
});

it('refuses a body over 1 MiB with PAYLOAD_TOO_LARGE', async () => {
  const response = createEntry({ text: 'a'.repeat(1024 * 1024) })(await createTestUser());

  await expect(response).rejects.toMatchObject({
    message: 'body must have at most 1048576 bytes',
    data: { code: 'PAYLOAD_TOO_LARGE' },
  });
});
