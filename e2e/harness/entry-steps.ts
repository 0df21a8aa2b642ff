import type { Page } from '@playwright/test';
import { pressButton } from './check-in-steps';

/** Opens Entry Detail from the row whose label includes labelPart. */
export async function openEntry(page: Page, labelPart: string): Promise<void> {
  await page.getByRole('button', { name: labelPart }).click();
}

/** Starts and ends on Entry Detail. */
export async function editEntryText(page: Page, text: string): Promise<void> {
  await pressButton(page, 'Edit entry');
  await page.getByLabel('Journal entry').fill(text);
  await pressButton(page, 'Save');
}
