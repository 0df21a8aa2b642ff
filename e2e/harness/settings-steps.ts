import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { pressButton } from './check-in-steps';

/** Goes from Home to the page behind a row of Settings. */
export async function openSettingsPage(page: Page, rowLabel: string): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, rowLabel);
}

export async function chooseImportFile(
  page: Page,
  text: string,
  name = 'daylio_export.csv',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

/** Goes from Home to Export, and returns the shared file's text. */
export async function exportJson(page: Page): Promise<string> {
  await openSettingsPage(page, 'Export journal');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export as JSON');
  return readFile(await (await download).path(), 'utf8');
}

export async function confirmAccountDeletion(page: Page): Promise<void> {
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete my account');
}
