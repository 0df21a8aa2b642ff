import { expect, type Page } from '@playwright/test';

/** Runs in the page. */
function isFullyOpaque(element: Element): boolean {
  for (let node: Element | null = element; node; node = node.parentElement) {
    if (getComputedStyle(node).opacity !== '1') return false;
  }
  return true;
}

/** Selects a tab of the tab bar or of a segmented control, and waits until its transition ends. */
export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
  await page.getByRole('tab', { name, exact: true, selected: true }).waitFor();
  // Only the selected screen is in the accessibility tree, and it fades in while it shifts.
  const heading = page.getByRole('heading').first();
  await expect.poll(() => heading.evaluate(isFullyOpaque)).toBe(true);
}
