import type { Page } from '@playwright/test';
import { expect, test } from '../harness/fixtures';

function getAppFrame(page: Page) {
  return page.getByTitle('App').contentFrame();
}

test.beforeEach(async ({ page, device }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await device.openSignedOut('/');
});

test('shows the app in the phone frame', async ({ page }) => {
  await expect(getAppFrame(page).getByRole('button', { name: 'Sign in with Apple' })).toBeVisible();
});

test('disconnects the app with the Offline switch', async ({ page }) => {
  await page.getByRole('switch', { name: 'Offline' }).check();

  await getAppFrame(page).getByRole('button', { name: 'Sign in with Apple' }).click();

  await expect(getAppFrame(page).getByText("Can't reach sign-in, try again")).toBeVisible();
});

test('stores no duplicate when the sample journal is loaded again', async ({ page, api }) => {
  const loadButton = page.getByRole('button', { name: 'Load sample journal' });
  await loadButton.click();
  await expect(page.getByText(/Loaded \d+ entries/)).toBeVisible();
  const expectedEntries = await api.entries.recent.query({ limit: 50 });

  const appRestart = page.waitForEvent('frameattached');
  await loadButton.click();
  await appRestart;

  expect(await api.entries.recent.query({ limit: 50 })).toEqual(expectedEntries);
});
