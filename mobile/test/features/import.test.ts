import { addDays } from '@faith-journal/domain/calendar/local-date';
import { parseImportFile } from '@faith-journal/domain/import/parse-import-file';
import { planImport } from '@faith-journal/domain/import/plan-import';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { fireEvent, screen } from '@testing-library/react-native';
import { createImportReport } from '../../src/features/import/import-report';
import { advanceTime, createTestApp, pressControl, renderApp, runAction } from '../app/render-app';
import { chooseImportFile, importFile, openSettingsPage } from '../app/settings-steps';

function buildCsv(rows: string[]) {
  return ['full_date,time,mood,note', ...rows].join('\n');
}

const SHORT_CSV = buildCsv(['2027-01-08,20:15,good,Second', '2023-05-01,08:00,bad,First']);
const CUSTOM_MOOD_CSV = buildCsv(['2024-01-01,20:15,blessed,A', '2024-01-02,20:15,drained,B']);
const LONG_CSV_ROW_COUNT = 500;
const LONG_CSV = buildCsv(
  Array.from(
    { length: LONG_CSV_ROW_COUNT },
    (_, index) => `${addDays('2020-01-01', index)},20:15,good,`,
  ),
);

async function previewFile(text: string, overrides?) {
  const app = await renderApp();
  await openSettingsPage('Import entries');
  await chooseImportFile(app, text, overrides);
  return app;
}

describe('choosing a file', () => {
  it('stays on the first step when the picker is cancelled', async () => {
    await renderApp();
    await openSettingsPage('Import entries');

    await pressControl('Choose a file');

    expect(screen.getByRole('button', { name: 'Choose a file', busy: false })).toBeOnTheScreen();
  });

  it('renders the reading state before it reads the file', async () => {
    let readingHeading = null;
    async function readText() {
      readingHeading = screen.queryByText('Reading your file');
      return SHORT_CSV;
    }

    await previewFile('', { readText });

    expect(readingHeading).not.toBeNull();
  });

  it.each([
    ['an unrelated file', {}, /doesn’t have Daylio’s/],
    ['an oversized file', { sizeBytes: 60 * 1024 * 1024 }, /larger than 50 MB/],
    ['an unreadable file', { readText: () => Promise.reject(new Error()) }, /couldn’t be opened/],
  ])('refuses %s with the cause', async (_, overrides, expectedCause) => {
    await previewFile('name,price', overrides);

    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  });

  it('previews the file without adding it', async () => {
    const app = await previewFile(SHORT_CSV);

    expect(screen.getByText('2 entries to add')).toBeOnTheScreen();
    expect(screen.getByText('May 1, 2023 to January 8, 2027')).toBeOnTheScreen();
    expect(app.server.listEntries()).toEqual([]);
  });

  it('is offered only after the first download', async () => {
    const app = createTestApp();
    app.network.setOffline(true);
    await app.startApp();
    await openSettingsPage('Import entries');
    expect(screen.queryByRole('button', { name: 'Choose a file' })).toBeNull();

    await runAction(() => app.network.setOffline(false));

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });
});

describe('unknown mood names', () => {
  let app;

  beforeEach(async () => {
    app = await previewFile(CUSTOM_MOOD_CSV);
    await pressControl('Continue');
    await pressControl('Wonderful, 9 of 10', 'radio');
    await pressControl('Continue');
  });

  it('blocks the import until each has a mood', () => {
    expect(screen.getByRole('button', { name: 'Add to my journal' })).toBeDisabled();
  });

  it('stores the chosen moods', async () => {
    await pressControl('Very low, 2 of 10', 'radio');

    await pressControl('Add to my journal');

    const moodsByText = app.server.listEntries().map(({ text, mood }) => [text, mood]);
    expect(Object.fromEntries(moodsByText)).toEqual({ A: 9, B: 2 });
  });

  it('goes back to the previous choice', async () => {
    await pressControl('Back');

    expect(screen.getByRole('radio', { name: 'Wonderful, 9 of 10' })).toBeChecked();
  });
});

describe('result', () => {
  it('shows an offline import in the journal', async () => {
    const app = await renderApp();
    app.network.setOffline(true);
    await importFile(app, SHORT_CSV);

    await pressControl('Open my journal');

    expect(screen.getByText('Monday, May 1, 2023')).toBeOnTheScreen();
  });

  it('keeps imported entries from the model under consent', async () => {
    const app = await renderApp({ user: { aiConsent: 'granted' } });

    await importFile(app, SHORT_CSV);

    const expectedEntry = { isModelEligible: false, recState: 'ready', recommendations: [] };
    expect(app.server.listEntries()).toMatchObject([expectedEntry, expectedEntry]);
  });

  it('finds nothing new in a second import', async () => {
    const app = await renderApp();
    app.network.setOffline(true);
    await importFile(app, SHORT_CSV);
    await pressControl('Back');
    await pressControl('Import entries');

    await chooseImportFile(app, SHORT_CSV);

    expect(screen.getByText('Nothing new')).toBeOnTheScreen();
  });

  it('omits an entry that synced in after the preview', async () => {
    const app = await previewFile(SHORT_CSV);
    const fields = {
      localDate: '2023-05-01',
      localTime: '08:00',
      mood: 3,
      tags: [],
      text: 'First',
    };
    app.server.seedEntries([buildEntry(fields)]);
    await runAction(() => app.network.setOffline(false));

    await pressControl('Add to my journal');

    expect(app.server.listEntries()).toHaveLength(2);
  });

  it('lists a skipped row with its cause', async () => {
    const app = await renderApp();

    await importFile(app, `${SHORT_CSV}\n2024-01-01,20:15,,Third`);

    expect(screen.getByText('Line 4')).toBeOnTheScreen();
    expect(screen.getByText('It has no mood.')).toBeOnTheScreen();
  });

  it('reports an entry that failed validation as skipped', () => {
    const plan = planImport(parseImportFile(SHORT_CSV), { entries: [], savedVerses: [] });

    const report = createImportReport(plan, false, { entries: [plan.entries[1]], savedVerses: [] });

    expect(report).toMatchObject({
      title: '1 entry added',
      skippedRows: [{ location: 'May 1, 2023' }],
    });
  });

  it('virtualizes thousands of skipped rows', async () => {
    await previewFile(buildCsv(Array(3000).fill('2024-01-01,20:15,,')));

    expect(screen.getByText('3,000 rows couldn’t be imported.')).toBeOnTheScreen();
    expect(screen.getAllByText('It has no mood.').length).toBeLessThan(50);
  });
});

describe('interruption', () => {
  async function startLongImport() {
    const app = await previewFile(LONG_CSV);
    await runAction(() => fireEvent.press(screen.getByText('Add to my journal')), 0);
    while (screen.queryByRole('progressbar', { value: { now: 0 } })) await advanceTime(1);
    expect(screen.getByRole('progressbar', { name: 'Import progress' })).toBeOnTheScreen();
    return app;
  }

  it('reaches the result when Back is pressed partway', async () => {
    await startLongImport();

    await pressControl('Back');

    expect(screen.getByText(`${LONG_CSV_ROW_COUNT} entries added`)).toBeOnTheScreen();
  });

  it('adds only the rest after the app closed partway', async () => {
    const app = await startLongImport();
    await app.restartApp();

    await importFile(app, LONG_CSV);

    expect(screen.getByText(/^Your journal already had/)).toBeOnTheScreen();
    expect(app.server.listEntries()).toHaveLength(LONG_CSV_ROW_COUNT);
  });

  it('adds only the rest on a retry after a failed write', async () => {
    const app = await previewFile(SHORT_CSV);
    const store = app.accountStores.getStore(app.server.getUser().id);
    store.setWriteLimit(1);
    await pressControl('Add to my journal');
    store.setWriteLimit(Infinity);

    await pressControl('Try again');

    expect(screen.getByText('1 entry added')).toBeOnTheScreen();
    expect(app.server.listEntries()).toHaveLength(2);
  });
});
