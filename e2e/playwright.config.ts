import { defineConfig } from '@playwright/test';
import { PHONE_MODELS } from '../mobile/dev/browser/phone-models';
import { CHROMIUM_ARGUMENTS } from './harness/chromium-arguments';
import { findChromium } from './harness/find-chromium';
import { TIME_ZONE } from './harness/time-zone';

const METRO_PORT = process.env.E2E_APP_PORT ?? '8181';
const runningAppUrl = process.env.E2E_APP_URL;
const baseURL = runningAppUrl ?? `http://localhost:${METRO_PORT}`;

// Playwright empties outputDir at the start, so each run that shares a Metro has its own.
// Workers evaluate this file again, and inherit the variable.
process.env.E2E_RUN_ID ??= runningAppUrl ? String(process.pid) : METRO_PORT;

export default defineConfig({
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  globalSetup: './harness/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: runningAppUrl ? 1 : 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: PHONE_MODELS.standard.size,
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'specs', testDir: 'specs' },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      testMatch: '*.ts',
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
  ],
  webServer: runningAppUrl
    ? undefined
    : {
        command: `npm start -- --port ${METRO_PORT}`,
        cwd: '../mobile/dev',
        // CI turns off Metro's file watcher.
        env: { CI: '1' },
        url: `${baseURL}/status`,
        timeout: 120_000,
      },
});
