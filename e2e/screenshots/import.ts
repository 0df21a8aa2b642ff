import { addDays } from '@faith-journal/domain/calendar/local-date';
import { pressButton } from '../harness/check-in-steps';
import { holdChunkedWork } from '../harness/hold-chunked-work';
import { test } from '../harness/screenshot-fixtures';
import { chooseImportFile, openSettingsPage } from '../harness/settings-steps';

const HEADER = 'full_date,time,mood,note';
const IRREGULAR_ROWS = [
  '2024-03-01,21:00,blessed,Baptism Sunday',
  '2024-03-02,21:00,running on empty,',
  `2024-03-03,21:00,good,${'A long day. '.repeat(500)}`,
  'last Tuesday,21:00,good,',
  '2024-03-05,evening,good,',
  ...Array<string>(3000).fill('2024-03-06,21:00,,'),
];

function buildCsv(dayCount: number, extraRows: string[] = []): string {
  const rows = Array.from(
    { length: dayCount },
    (_, index) => `${addDays('2022-01-03', index)},20:15,good,`,
  );
  return [HEADER, ...rows, ...extraRows].join('\n');
}

test('steps', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await openSettingsPage(page, 'Import entries');
  await captureScreen('choose-file');

  await chooseImportFile(page, `${HEADER}\n01/02/2024,20:15,good,`);
  await captureScreen('refused');

  await chooseImportFile(page, buildCsv(40));
  await pressButton(page, 'Add to my journal');
  await captureScreen('result');

  await pressButton(page, 'Back');
  await pressButton(page, 'Import entries');
  await chooseImportFile(page, buildCsv(40));
  await captureScreen('nothing-new');

  await chooseImportFile(page, buildCsv(160, IRREGULAR_ROWS));
  await captureScreen('preview');

  await pressButton(page, 'Continue');
  await captureScreen('mood-unselected');
  await page.getByRole('radio', { name: 'Wonderful' }).click();
  await captureScreen('mood-high');
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'In the depths' }).click();
  await captureScreen('mood-low');

  await pressButton(page, 'Add to my journal');
  await page.getByRole('button', { name: 'Open my journal' }).waitFor();
  await captureScreen('skipped-rows');
});

test('unfinished', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await openSettingsPage(page, 'Import entries');
  await page.evaluate(() => {
    File.prototype.text = () => new Promise(() => undefined);
  });
  await chooseImportFile(page, buildCsv(250));
  await captureScreen('reading');

  await page.evaluate(() => Reflect.deleteProperty(File.prototype, 'text'));
  await pressButton(page, 'Back');
  await pressButton(page, 'Import entries');
  await chooseImportFile(page, buildCsv(250));
  const setItem = await page.evaluateHandle(() => Storage.prototype.setItem);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('simulated write failure');
    };
  });
  await pressButton(page, 'Add to my journal');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await setItem.evaluate((original) => void (Storage.prototype.setItem = original));
  await captureScreen('failed');

  await holdChunkedWork(page);
  await pressButton(page, 'Try again');
  await captureScreen('progress');
});
