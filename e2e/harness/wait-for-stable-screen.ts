import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 8;
/** Bounds the wait on a screen with an endless animation, such as a skeleton. */
const TIMEOUT_MS = 1500;

/** Reanimated writes styles on every frame, so consecutive frames without a mutation mean idle. */
export async function waitForStableScreen(page: Page): Promise<void> {
  await page.evaluate(
    async ({ stableFrameCount, timeoutMs }) => {
      await document.fonts.ready;
      let unchangedFrameCount = 0;
      const observer = new MutationObserver(() => {
        unchangedFrameCount = 0;
      });
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      const deadlineMs = performance.now() + timeoutMs;
      while (unchangedFrameCount < stableFrameCount && performance.now() < deadlineMs) {
        await new Promise(requestAnimationFrame);
        unchangedFrameCount += 1;
      }
      observer.disconnect();
    },
    { stableFrameCount: STABLE_FRAME_COUNT, timeoutMs: TIMEOUT_MS },
  );
}
