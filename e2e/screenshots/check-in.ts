import { fillCheckIn, pressButton, selectMood } from '../harness/check-in-steps';
import { test } from '../harness/screenshot-fixtures';

const TEXT =
  'Still waiting on the results. I keep checking my phone and imagining the worst. I want to trust God with this. ';

test('mood and tags', async ({ page, openApp, device, captureScreen }) => {
  await openApp();
  await pressButton(page, 'Check in');
  for (const mood of [5, 10, 3]) {
    await selectMood(page, mood);
    await captureScreen(`mood-${mood}`);
  }

  await device.setClock({ localTime: '01:15' });
  await device.setState({ lifecycleState: 'background' });
  await device.setState({ lifecycleState: 'active' });
  await page.getByRole('checkbox', { name: 'Yesterday' }).click();
  await selectMood(page, 1);
  await captureScreen('after-midnight');

  await pressButton(page, 'Continue');
  for (const name of ['Anxious', 'Tired']) await page.getByRole('checkbox', { name }).click();
  await captureScreen('tags');

  for (const name of ['Sad', 'Overwhelmed', 'Numb'])
    await page.getByRole('checkbox', { name }).click();
  await captureScreen('tags-at-limit');

  await pressButton(page, 'Continue');
  await captureScreen('text-empty');
});

test('text and dictation', async ({ page, openApp, device, captureScreen }) => {
  await device.setState({ microphonePermission: 'granted' });
  await openApp();
  await fillCheckIn(page, { tagLabels: ['Anxious', 'Tired'], text: TEXT });
  await pressButton(page, 'Dictate');
  await captureScreen('listening');

  await device.setState({ dictationFailure: 'interrupted' });
  await page.getByText('Dictation was interrupted').waitFor();
  await captureScreen('dictation-interrupted');

  await device.setState({ microphonePermission: 'denied' });
  await pressButton(page, 'Dictate');
  await page.getByText('Allow in Settings').waitFor();
  await captureScreen('microphone-denied');

  await page.getByLabel('Journal entry').fill(TEXT.repeat(43));
  await captureScreen('near-limit');

  await page.getByLabel('Journal entry').fill(TEXT.repeat(46));
  await pressButton(page, 'Save');
  await captureScreen('over-limit');
});
