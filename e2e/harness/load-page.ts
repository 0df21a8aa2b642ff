import type { Page } from '@playwright/test';

/** Waits for the first render. Rejects at once when the bundle fails to build or to run. */
export async function loadPage(page: Page, url: string, timeoutMs = 120_000): Promise<void> {
  async function waitForRender(): Promise<void> {
    await page.goto(url, { timeout: timeoutMs });
    await page.locator('#root > *').first().waitFor({ timeout: timeoutMs });
  }

  const error = await Promise.race([
    waitForRender(),
    page.waitForEvent('pageerror', { timeout: 0 }),
  ]);
  if (error) throw error;
}
