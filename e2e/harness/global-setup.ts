import { chromium, type FullConfig } from '@playwright/test';
import { APP_PATH } from '../../mobile/dev/browser/app-path';
import { getDatabaseUrl } from '../../server/dev/database-server';
import { runWithClient } from '../../server/src/database/migrate-database';
import { loadPage } from './load-page';

const COLD_BUNDLE_TIMEOUT_MS = 300_000;

/** Checks PostgreSQL, and has Metro bundle the app so that no test's timeout covers that. */
export default async function prepareRun({ projects, webServer }: FullConfig): Promise<void> {
  await runWithClient(getDatabaseUrl('postgres'), (client) => client.query('select 1'));
  if (!webServer) return;

  const { baseURL, launchOptions } = projects[0]?.use ?? {};
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ baseURL });
    await loadPage(page, APP_PATH, COLD_BUNDLE_TIMEOUT_MS);
  } finally {
    await browser.close();
  }
}
