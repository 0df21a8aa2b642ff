import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { fireEvent, screen } from '@testing-library/react-native';
import { saveCheckIn } from '../app/check-in-steps';
import { createTestApp, pressControl, renderApp, runAction } from '../app/render-app';
import { importFile, openSettingsPage } from '../app/settings-steps';

const REF = parseRefKey('1PE 5:7');

/** Goes from Home to Export, and returns the shared file's text. */
async function exportJson(app) {
  await openSettingsPage('Export journal');
  await pressControl('Export as JSON');
  return app.fileTransfer.shareJson.mock.lastCall?.[1];
}

async function exportPdf() {
  await openSettingsPage('Export journal');
  await pressControl(/PDF/, 'radio');
  await pressControl('Export as PDF');
}

it('exports an unsynced entry while offline', async () => {
  const app = await renderApp({ user: { aiConsent: 'declined' } });
  app.network.setOffline(true);
  await saveCheckIn('Written on the train');
  await pressControl('Done');

  const json = await exportJson(app);

  expect(JSON.parse(json).entries).toMatchObject([{ text: 'Written on the train' }]);
});

it('shares a dated PDF while offline', async () => {
  const app = await renderApp({ entries: [buildEntry({ text: 'A quiet day' })] });
  app.network.setOffline(true);

  await exportPdf();

  expect(app.fileTransfer.sharePdf).toHaveBeenCalledWith(
    'faith-mood-journal-2027-01-09.pdf',
    expect.stringContaining('A quiet day'),
  );
});

it('gives a new account the same journal', async () => {
  const firstApp = createTestApp({
    entries: [
      buildEntry({ recommendations: [{ ref: REF, reason: 'You are cared for.' }] }),
      buildEntry({ localDate: '2025-06-01', mood: 9, tags: [], text: '“Gracias”\n<3 祈' }),
    ],
  });
  firstApp.server.seedSavedVerse({ ref: REF, note: 'For the waiting room' });
  await firstApp.startApp();
  const originalJson = await exportJson(firstApp);
  screen.unmount();
  const secondApp = await renderApp();

  await importFile(secondApp, originalJson);
  await secondApp.restartApp();

  expect(await exportJson(secondApp)).toBe(originalJson);
});

it('restores an entry that was deleted after the export', async () => {
  const entry = buildEntry({ text: 'Deleted by mistake' });
  const app = await renderApp({ entries: [entry, buildEntry({ text: 'Kept' })] });
  const json = await exportJson(app);
  app.server.seedEntries([
    { id: entry.id, writeIds: [entry.id, app.idGenerator.createUuid()], isDeleted: true },
  ]);
  await app.restartApp();

  await importFile(app, json);

  expect(
    app.server
      .listEntries()
      .map(({ text }) => text)
      .sort(),
  ).toEqual(['Deleted by mistake', 'Kept']);
});

it('shows the empty state for an empty journal', async () => {
  await renderApp();

  await openSettingsPage('Export journal');

  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
});

it('shows progress while it reads a long journal', async () => {
  await renderApp({ entries: Array.from({ length: 400 }, () => buildEntry()) });
  await openSettingsPage('Export journal');

  await runAction(() => fireEvent.press(screen.getByText('Export as JSON')), 0);

  expect(screen.getByRole('progressbar', { name: 'Export progress' })).toBeOnTheScreen();
});

it('ignores a press while the file is being prepared', async () => {
  const app = await renderApp({ entries: [buildEntry()] });
  app.fileTransfer.sharePdf.mockReturnValue(new Promise(() => undefined));
  await exportPdf();

  await pressControl('Preparing your file');

  expect(app.fileTransfer.sharePdf).toHaveBeenCalledTimes(1);
});

it('opens no share sheet after the user has left', async () => {
  const app = await renderApp({ entries: [buildEntry()] });
  await openSettingsPage('Export journal');
  await runAction(() => fireEvent.press(screen.getByText('Export as JSON')), 0);

  await pressControl('Back');

  expect(app.fileTransfer.shareJson).not.toHaveBeenCalled();
});

it('offers JSON after a PDF fails', async () => {
  const app = await renderApp({ entries: [buildEntry()] });
  app.fileTransfer.sharePdf.mockRejectedValue(new Error('printing failed'));
  await exportPdf();

  await pressControl('Export as JSON instead');

  expect(app.fileTransfer.shareJson).toHaveBeenCalledTimes(1);
});

it('is offered only after the first download', async () => {
  const app = createTestApp({ entries: [buildEntry()] });
  const heldResponse = app.network.holdNextResponse('sync.pullChanges');
  await app.startApp();
  await openSettingsPage('Export journal');
  expect(screen.queryByRole('button', { name: 'Export as JSON' })).toBeNull();

  await runAction(await heldResponse);

  expect(screen.getByRole('button', { name: 'Export as JSON' })).toBeOnTheScreen();
});

it('shares no partial file when a stored entry is unreadable', async () => {
  const entries = Array.from({ length: 9 }, (_, index) =>
    buildEntry({ localDate: `2020-01-0${index + 1}` }),
  );
  const app = await renderApp({ entries });
  const store = app.accountStores.getStore(app.server.getUser().id);
  store.setString(
    store.getAllKeys().find((key) => key.startsWith('entry/2020-01-01')),
    '{',
  );
  app.network.setOffline(true);
  await app.restartApp();

  await exportJson(app);

  expect(app.fileTransfer.shareJson).not.toHaveBeenCalled();
  expect(screen.getByText('Your journal is still arriving')).toBeOnTheScreen();
});
