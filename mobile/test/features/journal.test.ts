import { randomUUID } from 'node:crypto';
import { addDays } from '@faith-journal/domain/calendar/local-date';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { fireEvent, screen } from '@testing-library/react-native';
import { continueToTextStep } from '../app/check-in-steps';
import { createTestApp, enterText, pressControl, renderApp, runAction } from '../app/render-app';

const SEARCH_LABEL = 'Search your entries';

function buildDailyEntries(entryCount) {
  return Array.from({ length: entryCount }, (_, ageDays) =>
    buildEntry({ localDate: addDays('2027-01-09', -ageDays), text: `Entry ${ageDays}` }),
  );
}

async function openJournal(entries) {
  const app = await renderApp({ entries, user: { aiConsent: 'declined' } });
  await pressControl('Journal', 'tab');
  return app;
}

function listRows() {
  return screen.queryAllByHintText('Opens the entry');
}

/** A row's label ends with its excerpt. */
function listExcerpts() {
  return listRows().map((row) => row.props.accessibilityLabel.split('. ').at(-1));
}

describe('list', () => {
  it('lists entries newest first', async () => {
    await openJournal(buildDailyEntries(3).reverse());

    expect(listExcerpts()).toEqual(['Entry 0', 'Entry 1', 'Entry 2']);
  });

  it('shows one heading per day', async () => {
    const dates = ['2027-01-09', '2027-01-08', '2027-01-08', '2026-12-25'];

    await openJournal(dates.map((localDate) => buildEntry({ localDate })));

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual(['Journal', 'Today', 'Yesterday', 'Friday, December 25, 2026']);
  });

  it('mounts as many rows for 10,000 entries as for 50', async () => {
    await openJournal(buildDailyEntries(50));
    const expectedExcerpts = listExcerpts();
    screen.unmount();

    await openJournal(buildDailyEntries(10_000));

    expect(expectedExcerpts).toContain('Entry 0');
    expect(listExcerpts()).toEqual(expectedExcerpts);
  });

  it('does not read an old entry from storage', async () => {
    const entries = buildDailyEntries(200);
    const app = await renderApp({ entries });
    const getString = jest.spyOn(app.accountStores.getStore('test-user'), 'getString');
    await app.restartApp();

    await pressControl('Journal', 'tab');

    expect(getString).toHaveBeenCalledWith(expect.stringContaining(entries[0].id));
    expect(getString).not.toHaveBeenCalledWith(expect.stringContaining(entries[150].id));
  });

  it('starts a check-in from an empty journal', async () => {
    await openJournal([]);

    await pressControl('Check in');

    expect(screen.getByRole('adjustable', { name: 'Mood' })).toBeOnTheScreen();
  });

  it('does not claim an empty journal before the first download', async () => {
    const app = createTestApp({ entries: buildDailyEntries(1) });
    app.network.setOffline(true);
    await app.startApp();

    await pressControl('Journal', 'tab');

    expect(screen.queryByText('Your first page is waiting.')).toBeNull();
    expect(screen.getByRole('progressbar', { name: 'Journal download' })).toBeOnTheScreen();
  });
});

describe('status marks', () => {
  it.each([
    ['Waiting to sync', (app) => app.network.setOffline(true)],
    ['Saved only on this phone', (app) => app.server.rejectEntryText('New words')],
  ])('marks an entry that the server lacks as "%s"', async (mark, arrangeFailure) => {
    arrangeFailure(await openJournal([]));

    await pressControl('New check-in');
    await continueToTextStep();
    await enterText('Journal entry', 'New words');
    await pressControl('Save');
    await pressControl('Done');
    await pressControl('Journal', 'tab');

    expect(listRows()[0]).toHaveTextContent(mark, { exact: false });
  });

  it('marks only the second copy of a conflict', async () => {
    const entry = buildEntry();
    const id = randomUUID();
    const original = { ...entry, writeIds: [entry.id, randomUUID()] };

    await openJournal([original, { ...entry, id, writeIds: [entry.id, id], text: 'Tablet' }]);

    expect(screen.getByRole('button', { name: /Second copy/ })).toHaveTextContent(/Tablet/);
  });
});

describe('search', () => {
  const entries = [
    buildEntry({ localDate: '2027-01-03', text: 'Couldn’t sleep after the café', tags: ['tired'] }),
    buildEntry({ localDate: '2027-01-02', text: 'No sleep', tags: ['tired', 'sad'] }),
    buildEntry({ localDate: '2027-01-01', text: 'A gift', tags: ['grateful'] }),
  ];

  it('matches several words in any case, accent or apostrophe style', async () => {
    await openJournal(entries);

    await enterText(SEARCH_LABEL, "CAFE couldn't");

    expect(listExcerpts()).toEqual(['Couldn’t sleep after the café']);
  });

  it('announces the number of matches', async () => {
    const app = await openJournal(entries);

    await enterText(SEARCH_LABEL, 'sleep');

    expect(app.accessibility.announceMessage).toHaveBeenLastCalledWith('2 entries found');
  });

  it('starts the excerpt near a match that is deep in the text', async () => {
    await openJournal([buildEntry({ text: `${'word '.repeat(300)}then we reached the sea` })]);

    await enterText(SEARCH_LABEL, 'sea');

    expect(listExcerpts()).toEqual(['…then we reached the sea']);
  });

  it('says that it is searching while the journal is parsed', async () => {
    await openJournal(buildDailyEntries(200));

    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), 'Entry 199');

    expect(screen.getByText('Searching your journal')).toBeOnTheScreen();
  });

  it.each([
    ['the field gets focus', SEARCH_LABEL, 'focus'],
    ['the tags are scrolled', 'All', 'scrollBeginDrag'],
  ])('answers the first search at once after %s', async (_, label, eventName) => {
    await openJournal(buildDailyEntries(200));
    await runAction(() => fireEvent(screen.getByLabelText(label), eventName));

    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), 'Entry 199');

    expect(listExcerpts()).toEqual(['Entry 199']);
  });

  it('says when no entry matches', async () => {
    await openJournal(entries);

    await enterText(SEARCH_LABEL, 'lighthouse');

    expect(screen.getByRole('heading', { name: 'No entries match' })).toBeOnTheScreen();
  });

  it('clears every filter with "Show all entries"', async () => {
    await openJournal(entries);
    await enterText(SEARCH_LABEL, 'sleep');
    await pressControl('Grateful', 'checkbox');

    await pressControl('Show all entries');

    expect(listRows()).toHaveLength(3);
  });

  it('lists the entries that have any selected tag', async () => {
    await openJournal(entries);

    await pressControl('Sad', 'checkbox');
    await pressControl('Grateful', 'checkbox');

    expect(listExcerpts()).toEqual(['No sleep', 'A gift']);
  });

  it('offers the most used tags first', async () => {
    await openJournal(entries);

    const labels = screen.getAllByRole('checkbox').map((chip) => chip.props.accessibilityLabel);

    expect(labels.slice(0, 4)).toEqual(['All', 'Tired', 'Grateful', 'Sad']);
  });
});
