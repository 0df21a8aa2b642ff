import { randomUUID } from 'node:crypto';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { screen } from '@testing-library/react-native';
import { saveCheckIn } from '../app/check-in-steps';
import { createTestApp, enterText, pressControl, renderApp, runAction } from '../app/render-app';
import { MODEL_RECOMMENDATIONS } from '../fakes/server-jobs';

async function openEntry(overrides = {}) {
  const entry = buildEntry({
    localDate: '2027-01-06',
    localTime: '22:48',
    recommendations: MODEL_RECOMMENDATIONS,
    ...overrides,
  });
  const app = await renderApp({ entries: [entry] });
  await pressControl('Journal', 'tab');
  await pressControl(/^Struggling,/);
  return { ...app, entry };
}

async function editText(text, exitLabel = 'Save') {
  await pressControl('Edit entry');
  await enterText('Journal entry', text);
  await pressControl(exitLabel);
}

function returnToForeground(app) {
  return runAction(() => {
    app.appLifecycle.setState('background');
    app.appLifecycle.setState('active');
  });
}

describe('content', () => {
  it('shows every part of the entry', async () => {
    await openEntry();

    for (const text of [
      'Struggling',
      'Wednesday, January 6',
      /10:48 PM/,
      /Mood 3 of 10/,
      'Anxious',
      MODEL_RECOMMENDATIONS[0].reason,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('makes the text selectable', async () => {
    const { entry } = await openEntry();

    expect(screen.getByText(entry.text)).toHaveProp('selectable', true);
  });

  it('shows the safety card above the verses', async () => {
    await openEntry({ text: 'I want to end my life.' });

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

    expect(headings.slice(1, 3)).toEqual(['You are not alone', 'Verses for this entry']);
  });

  it('keeps the date of an entry saved at 23:30 in Chicago after a move to London', async () => {
    const app = createTestApp({ user: { aiConsent: 'declined' } });
    app.clock.setCurrentTime('2027-01-10T05:30:00Z');
    await app.startApp();
    await saveCheckIn('At the gate');
    await pressControl('Done');

    app.deviceLocale.updateLocaleSettings({ timeZone: 'Europe/London', uses24HourClock: true });
    await app.restartApp();
    await pressControl(/Yesterday\. At the gate/);

    expect(screen.getByText('Saturday, January 9')).toBeOnTheScreen();
    expect(screen.getByText(/^23:30/)).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('shows the saved text', async () => {
    await openEntry();

    await editText('The results were clear.');

    expect(screen.getByText('The results were clear.')).toBeOnTheScreen();
  });

  it('updates the row in the Journal', async () => {
    await openEntry();
    await editText('The results were clear.');

    await pressControl('Back');

    expect(screen.getByRole('button', { name: /The results were clear/ })).toBeOnTheScreen();
  });

  it('does not ask for words during an edit of a written entry without verses', async () => {
    await openEntry({ recommendations: [] });

    await editText('Half a thought', 'Close');

    expect(screen.getByRole('heading', { name: 'This entry has no verses yet' })).toBeOnTheScreen();
  });

  it('resumes an unsaved edit', async () => {
    await openEntry();
    await editText('Half a thought', 'Close');

    await pressControl('Continue your edit');

    expect(screen.getByLabelText('Journal entry')).toHaveDisplayValue('Half a thought');
  });
});

describe('sync notices', () => {
  it('says that an offline edit is queued', async () => {
    const app = await openEntry();
    app.network.setOffline(true);

    await editText('On the train');

    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  });

  it('removes the notice of a queued edit after reconnecting', async () => {
    const app = await openEntry();
    app.network.setOffline(true);
    await editText('On the train');

    await runAction(() => app.network.setOffline(false));

    expect(screen.queryByText('Waiting to sync')).toBeNull();
  });

  it('shows one connection notice for an entry written offline', async () => {
    const app = await renderApp({ user: { aiConsent: 'granted' } });
    app.network.setOffline(true);
    await saveCheckIn('At the cabin');
    await pressControl('Done');

    await pressControl(/At the cabin/);

    expect(screen.getAllByText(/^(Waiting to sync|Verses will appear)/)).toHaveLength(1);
  });

  it('shows why the server rejected an edit', async () => {
    const app = await openEntry();
    app.server.rejectEntryText('Refused');

    await editText('Refused');

    expect(screen.getByText(/couldn’t accept this entry’s text/)).toBeOnTheScreen();
  });

  it('leads from a conflict copy to the other version', async () => {
    const { server, entry } = await openEntry();
    server.seedEntries([{ ...entry, writeIds: [entry.id, randomUUID()], text: 'From the tablet' }]);
    await editText('From the phone');

    await pressControl('See the other version');

    expect(screen.getByText('From the tablet')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('deletes the entry on the server after confirmation', async () => {
    const app = await openEntry();

    await pressControl('Delete entry');

    expect(app.server.listEntries()).toEqual([]);
  });

  it('returns to a Journal without the entry', async () => {
    await openEntry();

    await pressControl('Delete entry');

    expect(screen.getByText('Your first page is waiting.')).toBeOnTheScreen();
  });

  it('keeps the entry when the confirmation is cancelled', async () => {
    const app = await openEntry();
    app.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressControl('Delete entry');

    expect(app.server.listEntries()).toHaveLength(1);
  });

  it('reports a failed storage write', async () => {
    const app = await openEntry();
    app.accountStores.getStore('test-user').setWriteLimit(0);

    await pressControl('Delete entry');

    expect(screen.getByText(/couldn’t be deleted/)).toBeOnTheScreen();
  });

  it('reports that another device deleted the open entry', async () => {
    const app = await openEntry();
    const { id } = app.entry;
    app.server.seedEntries([{ id, writeIds: [id, randomUUID()], isDeleted: true }]);

    await returnToForeground(app);

    expect(screen.getByRole('heading', { name: 'This entry was deleted' })).toBeOnTheScreen();
  });
});
