import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { pressButton } from '../harness/check-in-steps';
import { test } from '../harness/screenshot-fixtures';
import { confirmAccountDeletion, openSettingsPage } from '../harness/settings-steps';

test('first launch', async ({ page, device, captureScreen }) => {
  await device.openSignedOut();
  await page.getByRole('button', { name: 'Sign in with Apple' }).waitFor();
  await captureScreen('first-launch');
});

test('in progress', async ({ page, device, captureScreen }) => {
  await device.pauseRequests('auth.createNonce');
  await device.openSignedOut();
  await page.getByRole('button', { name: 'Sign in with Apple' }).click();
  await page.getByRole('button', { name: 'Signing in' }).waitFor();
  await captureScreen('in-progress');
});

test('offline', async ({ page, device, captureScreen }) => {
  await device.setState({ isOffline: true });
  await device.openSignedOut();
  await page.getByRole('button', { name: 'Sign in with Apple' }).click();
  await captureScreen('offline', { scrollTarget: page.getByRole('alert') });
});

test('after a session ends', async ({ page, openApp, device, userId, captureScreen }) => {
  await openApp();
  await device.setState({ userId: 'another-apple-account' });
  await page.getByText('Please sign in again').waitFor();
  await captureScreen('session-expired');

  await device.setState({ userId });
  await device.signIn();
  await openSettingsPage(page, 'Delete account');
  await confirmAccountDeletion(page);
  await page.getByText('Your account was deleted').waitFor();
  await captureScreen('account-deleted');
});

test('earlier journal', async ({ page, api, openApp, device, userId, captureScreen }) => {
  await openApp({ entries: [buildEntry({ text: 'A quiet day.' })] });
  await page.getByText('A quiet day.').waitFor();
  // The session ends first, so that the phone misses the deletion and keeps its store.
  await device.setState({ userId: 'another-apple-account' });
  await page.getByText('Please sign in again').waitFor();
  await api.users.deleteAccount.mutate();

  await device.setState({ userId });
  await pressButton(page, 'Sign in with Apple');
  await page.getByText('An earlier journal is still on this phone').waitFor();
  await captureScreen('earlier-journal');
});
