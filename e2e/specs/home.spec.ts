import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { pressButton } from '../harness/check-in-steps';
import { expect, test } from '../harness/fixtures';
import { getLocalDate } from '../harness/time-zone';

test('acceptance check 1: reaches an empty Home through Onboarding on the first sign-in', async ({
  page,
  device,
}) => {
  await device.openSignedOut();

  await device.signIn();
  await page.getByRole('heading', { name: 'Choose your Bible' }).waitFor();
  for (const name of ['Continue', 'Skip', 'Begin']) await pressButton(page, name);

  await expect(page.getByText('Your journey starts with your first check-in.')).toBeVisible();
});

test('acceptance check 3: lists exactly the 3 newest of 5 entries', async ({ page, openApp }) => {
  const entries = [3, 1, 5, 2, 4].map((ageDays) =>
    buildEntry({ localDate: getLocalDate(-ageDays), text: `Entry ${ageDays}` }),
  );

  await openApp({ entries });

  await expect(page.getByText(/^Entry \d$/)).toHaveText(['Entry 1', 'Entry 2', 'Entry 3']);
});
