import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { fillCheckIn } from '../app/check-in-steps';
import { pressControl, renderApp } from '../app/render-app';

/** Within the matcher's 14 days, and too old for Home to read. */
const OLDER_ENTRY = buildEntry({ localDate: '2026-12-28' });
const RECENT_ENTRIES = ['2027-01-05', '2027-01-06', '2027-01-07'].map((localDate) =>
  buildEntry({ localDate, text: `Written on ${localDate}` }),
);
const OLDER_ENTRY_KEY = expect.stringContaining(OLDER_ENTRY.id);

let app;

beforeEach(async () => {
  app = await renderApp({ entries: [OLDER_ENTRY, ...RECENT_ENTRIES] });
});

/** Restarts the app, which empties its cache of parsed entries. Returns a spy on storage reads. */
async function restartWithReadSpy() {
  const readSpy = jest.spyOn(app.accountStores.getStore('test-user'), 'getString');
  await app.restartApp();
  return readSpy;
}

it('leaves an older entry unread until the editor opens', async () => {
  const readSpy = await restartWithReadSpy();

  await pressControl(/Written on 2027-01-07/);

  expect(readSpy).not.toHaveBeenCalledWith(OLDER_ENTRY_KEY);
});

it('reads the last 14 days when a new check-in opens', async () => {
  const readSpy = await restartWithReadSpy();

  await pressControl('Check in');

  expect(readSpy).toHaveBeenCalledWith(OLDER_ENTRY_KEY);
});

it('reads the last 14 days when a draft is resumed', async () => {
  await fillCheckIn('Half a thought');
  const readSpy = await restartWithReadSpy();

  await pressControl(/Half a thought/);

  expect(readSpy).toHaveBeenCalledWith(OLDER_ENTRY_KEY);
});

it('reads the last 14 days when an edit opens', async () => {
  const readSpy = await restartWithReadSpy();
  await pressControl(/Written on 2027-01-07/);

  await pressControl(/^Edit/);

  expect(readSpy).toHaveBeenCalledWith(OLDER_ENTRY_KEY);
});
