/* eslint no-empty-pattern: ['error', { allowObjectPatternsAsParameters: true }] --
   Playwright reads a fixture's dependencies from its destructuring pattern. */
import { randomUUID } from 'node:crypto';
import { getLocalDateTime } from '@faith-journal/domain/calendar/time-zone';
import type { Settings } from '@faith-journal/domain/users/user';
import { test as baseTest, expect } from '@playwright/test';
import {
  createSignedInClient,
  uploadJournal,
  type ApiClient,
  type Journal,
} from '../../mobile/dev/api/api-session';
import { setModelFailing } from '../../mobile/dev/api/dev-endpoints';
import { buildSampleJournal } from '../../mobile/dev/sample-journal/build-sample-journal';
import { startApiServer } from './api-server';
import { startBundleCache } from './bundle-cache';
import { ConsoleMonitor } from './console-monitor';
import { Device } from './device';
import { TIME_ZONE } from './time-zone';

interface AccountSeed extends Partial<Journal> {
  settings?: Partial<Settings>;
  hasSampleJournal?: boolean;
}

interface TestFixtures {
  /** A new account for each test. */
  userId: string;
  /** The real API, signed in as userId. */
  api: ApiClient;
  consoleMonitor: ConsoleMonitor;
  /** The phone that `page` shows. */
  device: Device;
  /** Another phone with the same account, not yet opened. */
  secondDevice: Device;
  /** Seeds an onboarded account through the API, then opens the app and signs in. */
  openApp: (seed?: AccountSeed) => Promise<void>;
  setModelFailing: (isFailing: boolean) => Promise<void>;
}

interface WorkerFixtures {
  apiUrl: string;
  appUrl: string;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  // Model failure applies to a whole server, so each worker has its own.
  apiUrl: [
    async ({}, use) => {
      if (process.env.E2E_API_URL) return use(process.env.E2E_API_URL);
      const server = await startApiServer();
      await use(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: 90_000 },
  ],

  appUrl: [
    async ({}, use, { project }) => {
      const bundleCache = await startBundleCache(String(project.use.baseURL));
      await use(bundleCache.url);
      bundleCache.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ appUrl }, use) => use(appUrl),

  userId: ({}, use) => use(`e2e-${randomUUID()}`),

  api: async ({ apiUrl, userId }, use) =>
    use(await createSignedInClient(apiUrl, userId, TIME_ZONE)),

  consoleMonitor: async ({}, use) => {
    const consoleMonitor = new ConsoleMonitor();
    await use(consoleMonitor);
    expect(consoleMonitor.listUnexpectedMessages(), 'console errors and warnings').toEqual([]);
  },

  device: ({ page, apiUrl, userId, consoleMonitor }, use) =>
    use(new Device(page, { apiUrl, userId, consoleMonitor })),

  secondDevice: async ({ browser, apiUrl, userId, consoleMonitor }, use) => {
    const page = await browser.newPage();
    await use(new Device(page, { apiUrl, userId, consoleMonitor }));
    await page.close();
  },

  openApp: ({ api, device }, use) =>
    use(async ({ settings, entries = [], savedVerses = [], hasSampleJournal } = {}) => {
      await api.users.updateSettings.mutate({ onboarded: true, ...settings });
      if (hasSampleJournal) {
        const { clockOffsetMs } = await device.getState();
        const now = getLocalDateTime(new Date(Date.now() + clockOffsetMs), TIME_ZONE);
        await uploadJournal(api, buildSampleJournal(now, TIME_ZONE));
      }
      await uploadJournal(api, { entries, savedVerses });
      await device.openSignedOut();
      await device.signIn();
    }),

  setModelFailing: async ({ apiUrl }, use) => {
    await use((isFailing) => setModelFailing(apiUrl, isFailing));
    await setModelFailing(apiUrl, false);
  },
});

export { expect };
