import { buildEntry } from '@faith-journal/domain/test/build-entry';
import type { Page } from '@playwright/test';
import { test } from '../harness/screenshot-fixtures';
import { getLocalDate } from '../harness/time-zone';

const SELF_HARM_TEXT = 'I can’t see a way through. I want to end my life.';
const ABUSE_TEXT = 'My husband hit me again last night.';

async function openCountryList(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Change country', exact: true }).click();
  await page.getByRole('button', { name: 'Change country, United States' }).click();
}

test('self-harm in the United States', async ({ page, openApp, captureScreen }) => {
  await openApp({ entries: [buildEntry({ localDate: getLocalDate(), text: SELF_HARM_TEXT })] });
  await page.getByText(SELF_HARM_TEXT).click();
  await captureScreen('card-self-harm', { scrollTarget: page.getByText('Call 988') });

  await openCountryList(page);
  await captureScreen('helplines-countries');
});

for (const { name, text, countryName } of [
  { name: 'abuse', text: ABUSE_TEXT, countryName: 'Somewhere else' },
  { name: 'both', text: `${ABUSE_TEXT} ${SELF_HARM_TEXT}`, countryName: 'United Kingdom' },
]) {
  test(`${name}, ${countryName}`, async ({ page, openApp, captureScreen }) => {
    await openApp({ entries: [buildEntry({ localDate: getLocalDate(), text })] });
    await page.getByText(ABUSE_TEXT).click();
    await openCountryList(page);
    await page.getByRole('radio', { name: countryName }).click();
    await captureScreen(`helplines-${countryName.toLowerCase().replace(' ', '-')}`);

    await page.getByRole('button', { name: 'Back' }).click();
    await captureScreen(`card-${name}`, { scrollTarget: page.getByText(/not your fault\. You/) });
  });
}
