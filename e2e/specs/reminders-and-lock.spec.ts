import { buildEntry } from '@faith-journal/domain/test/build-entry';
import type { Page } from '@playwright/test';
import { expect, test } from '../harness/fixtures';
import { getLocalDate } from '../harness/time-zone';

async function enableLock(page: Page): Promise<void> {
  const lockSwitch = page.getByRole('switch', { name: 'Lock with Face ID' });
  await page.getByRole('button', { name: 'Settings' }).click();
  await lockSwitch.click();
  await expect(lockSwitch).toBeEnabled();
}

test('draws the cover above the journal', async ({ page, device, openApp }) => {
  await openApp({ entries: [buildEntry({ text: 'A private thought' })] });
  const entryText = page.getByText('A private thought');
  await entryText.hover();

  await device.setState({ lifecycleState: 'inactive' });

  const isEntryTopmost = () =>
    entryText.evaluate((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return document.elementFromPoint(x + width / 2, y + height / 2) === element;
    });
  await expect.poll(isEntryTopmost).toBe(false);
});

test('opens a pressed reminder after the unlock at launch', async ({ page, device, openApp }) => {
  await openApp();
  await enableLock(page);
  await device.setState({ isUnlockFailing: true });
  await device.restartApp();
  await device.setState({ pressedReminderDate: getLocalDate() });
  await page.getByText('Your journal is still locked').first().waitFor();
  await device.setState({ isUnlockFailing: false });

  await page.getByRole('button', { name: 'Unlock' }).click();

  await expect(page.getByRole('slider', { name: 'Mood' })).toBeVisible();
});
