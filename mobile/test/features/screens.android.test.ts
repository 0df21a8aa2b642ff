import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { screen } from '@testing-library/react-native';
import { fillCheckIn, getEditor, saveCheckIn } from '../app/check-in-steps';
import { pressControl, renderApp } from '../app/render-app';
import { openSettingsPage } from '../app/settings-steps';
import { createConsentingApp, openBibleStudy, openVerseDetail } from '../app/verse-steps';

const ENTRIES = ['2027-01-06', '2027-01-07', '2027-01-08'].map((localDate, index) =>
  buildEntry({ localDate, text: `Entry ${index}` }),
);

async function pressControls(labels) {
  for (const label of labels) await pressControl(label);
}

it('opens Sign-in', async () => {
  await renderApp({ isSignedIn: false });

  expect(screen.getByRole('button', { name: 'Sign in with Apple' })).toBeOnTheScreen();
});

it('reaches Home through each step of Onboarding', async () => {
  await renderApp({ user: { onboarded: false } });

  await pressControls(['Continue', 'Skip', 'Begin']);

  expect(screen.getByText('Your journey starts with your first check-in.')).toBeOnTheScreen();
});

it('reaches the editor through each step of the check-in', async () => {
  await renderApp();

  await fillCheckIn('A quiet day.');

  expect(getEditor()).toHaveDisplayValue('A quiet day.');
});

it('opens Recommendations', async () => {
  await renderApp({ user: { aiConsent: 'granted' } });

  await saveCheckIn('A quiet day.');

  expect(screen.getByRole('heading', { name: 'Words for this moment' })).toBeOnTheScreen();
});

it('opens Calendar from Journal', async () => {
  await renderApp({ entries: ENTRIES });
  await pressControl('Journal', 'tab');

  await pressControl('Calendar');

  expect(screen.getByRole('heading', { name: 'Calendar' })).toBeOnTheScreen();
});

it('opens Entry Detail from Journal', async () => {
  await renderApp({ entries: ENTRIES });
  await pressControl('Journal', 'tab');

  await pressControl(/Entry 0$/);

  expect(screen.getByRole('button', { name: 'Edit entry' })).toBeOnTheScreen();
});

it('opens Insights', async () => {
  await renderApp({ entries: ENTRIES });

  await pressControl('Insights', 'tab');

  expect(screen.getByLabelText(/^Average mood/)).toHaveTextContent(/3\.0/);
});

it.each([
  ['Your note', [/note to Psalm 23:4/]],
  ['Books', ['Read the Bible']],
  ['Psalm 23:4', [/^Psalm 23:4\. /]],
  ['Psalm 23', [/^Psalm 23:4\. /, 'Read the chapter']],
])('opens "%s" from Bible Study', async (title, labels) => {
  await openBibleStudy({ 'PSA 23:4': null });

  await pressControls(labels);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

it('opens Guided Prayer', async () => {
  await openVerseDetail('PSA 23:4', createConsentingApp());
  await pressControl('Prayer', 'tab');

  await pressControl('Pray step by step');

  expect(screen.getByLabelText(/^Breathing guide/)).toBeOnTheScreen();
});

it.each([
  ['Translation', 'Translation, KJV'],
  ['Theme', 'Theme, System'],
  ['Privacy', 'What is stored and sent'],
  ['Export', 'Export journal'],
  ['Import', 'Import entries'],
  ['Helplines', 'Helplines'],
  ['Credits', 'Credits'],
  ['Delete account', 'Delete account'],
])('opens "%s" from Settings', async (title, rowLabel) => {
  await renderApp({ entries: ENTRIES });

  await openSettingsPage(rowLabel);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});
