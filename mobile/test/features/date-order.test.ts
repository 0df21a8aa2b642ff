import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { screen } from '@testing-library/react-native';
import { createTestApp, pressControl } from '../app/render-app';
import { openSettingsPage } from '../app/settings-steps';

async function startDayFirstApp() {
  const app = createTestApp({ entries: [buildEntry({ localDate: '2026-12-28' })] });
  app.server.seedSavedVerse({ ref: parseRefKey('PSA 23:1'), savedAt: '2027-01-04T18:00:00.000Z' });
  app.deviceLocale.updateLocaleSettings({ usesDayFirstDates: true });
  await app.startApp();
  return app;
}

it.each([
  ['Home', 'Saturday 9 January'],
  ['Journal', 'Monday 28 December 2026'],
  ['Bible Study', '4 Jan'],
])('puts the day first on the %s tab', async (tabName, expectedDate) => {
  await startDayFirstApp();

  await pressControl(tabName, 'tab');

  expect(screen.getByText(expectedDate)).toBeOnTheScreen();
});

it('puts the day first in the PDF export', async () => {
  const app = await startDayFirstApp();
  await openSettingsPage('Export journal');
  await pressControl(/PDF/, 'radio');

  await pressControl('Export as PDF');

  expect(app.fileTransfer.sharePdf.mock.lastCall).toContainEqual(
    expect.stringContaining('Monday 28 December 2026'),
  );
});
