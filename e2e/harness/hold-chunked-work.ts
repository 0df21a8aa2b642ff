import type { Page } from '@playwright/test';

/** Drops zero-delay timers, which holds an import or export after its first chunk. */
export async function holdChunkedWork(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.setTimeout = new Proxy(setTimeout, {
      apply: (original, _, args) => (args[1] === 0 ? 0 : Reflect.apply(original, window, args)),
    });
  });
}
