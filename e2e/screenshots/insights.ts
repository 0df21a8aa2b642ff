import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { openTab } from '../harness/open-tab';
import { test } from '../harness/screenshot-fixtures';
import { getLocalDate } from '../harness/time-zone';

test('no entries', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await openTab(page, 'Insights');
  await page.getByText('Check in a few more days').waitFor();
  await captureScreen('empty');
});

test('few entries', async ({ page, openApp, device, captureScreen }) => {
  const restorePull = await device.pauseRequests('sync.pullChanges');
  await device.pauseRequests('insights.range');
  const entries = [1, 4, 9].map((ageDays) =>
    buildEntry({ localDate: getLocalDate(-ageDays), mood: ageDays, tags: [] }),
  );
  await openApp({ entries });
  await openTab(page, 'Insights');
  await captureScreen('loading');

  await restorePull();
  await page.getByRole('progressbar', { name: 'Journal download' }).waitFor({ state: 'detached' });
  await captureScreen('three-entries');

  await openTab(page, '7 days');
  await captureScreen('too-few-entries');
});

test('sample journal', async ({ page, openApp, captureScreen }) => {
  await openApp({ hasSampleJournal: true });
  await page.getByRole('progressbar', { name: 'Journal download' }).waitFor({ state: 'detached' });
  await openTab(page, 'Insights');
  await captureScreen('30-days');
  await captureScreen('feelings', { scrollTarget: page.getByLabel(/most often|equally often/) });
  await captureScreen('weekdays', { scrollTarget: page.getByText('Wed', { exact: true }) });
  await captureScreen('year', { scrollTarget: page.getByText('Jul', { exact: true }) });
  await captureScreen('hard-days', { scrollTarget: page.getByText(/^You saved this/) });

  const chart = page.getByRole('slider');
  for (const days of [7, 90]) {
    await openTab(page, `${days} days`);
    await chart.click({ position: { x: 170, y: 60 } });
    await captureScreen(`${days}-days`, { scrollTarget: chart });
  }
});
