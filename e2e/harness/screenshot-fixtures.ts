import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import type { Device } from './device';
import { test as baseTest } from './fixtures';
import { DEFAULT_VARIANT, listSelectedVariants, type Variant } from './screenshot-variants';
import { waitForStableScreen } from './wait-for-stable-screen';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

interface ScreenshotFixtures {
  /**
   * Writes screenshots/<scenario file>/<name>/<variant>.png for each variant, and <name>.png with
   * all of them side by side. scrollTarget is scrolled into view in each variant.
   */
  captureScreen: (name: string, options?: { scrollTarget?: Locator }) => Promise<void>;
}

async function applyVariant(device: Device, variant: Variant): Promise<void> {
  await device.page.setViewportSize(variant.size);
  await device.page.emulateMedia({ colorScheme: variant.colorScheme });
  await device.setState({ fontScale: variant.fontScale });
  await waitForStableScreen(device.page);
}

async function writeOverview(page: Page, images: Buffer[], filePath: string): Promise<void> {
  const imageTags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await page.setContent(`
    <!doctype html>
    <body style="display: flex; align-items: start; gap: 12px; width: max-content; margin: 0; padding: 12px; background: gray">
      ${imageTags.join('')}
    </body>`);
  await page.locator('body').screenshot({ path: filePath, scale: 'css' });
}

export const test = baseTest.extend<ScreenshotFixtures>({
  captureScreen: async ({ device, browser }, use, testInfo) => {
    const directory = path.join(OUTPUT_DIRECTORY, path.basename(testInfo.file, '.ts'));
    const overviewPage = await browser.newPage();
    await device.setClock({ localTime: '09:41' });

    await use(async (name, { scrollTarget } = {}) => {
      const images = [];
      for (const variant of listSelectedVariants()) {
        await applyVariant(device, variant);
        if (scrollTarget) {
          await scrollTarget.evaluate((element) => element.scrollIntoView({ block: 'center' }));
          await waitForStableScreen(device.page);
        }
        const filePath = path.join(directory, name, `${variant.name}.png`);
        images.push(await device.page.screenshot({ path: filePath, animations: 'disabled' }));
      }
      await applyVariant(device, DEFAULT_VARIANT);
      await writeOverview(overviewPage, images, path.join(directory, `${name}.png`));
    });

    await overviewPage.close();
  },
});
