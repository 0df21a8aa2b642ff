import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { screen } from '@testing-library/react-native';
import { createTestApp, pressControl } from '../app/render-app';

async function openCalendar(entries = [], localeSettings = {}) {
  const app = createTestApp({ entries });
  app.deviceLocale.updateLocaleSettings(localeSettings);
  await app.startApp();
  await pressControl('Journal', 'tab');
  await pressControl('Calendar');
}

it.each([
  [0, 'Sun Mon Tue Wed Thu Fri Sat'],
  [1, 'Mon Tue Wed Thu Fri Sat Sun'],
])('orders the columns for firstWeekday %d as %s', async (firstWeekday, expectedOrder) => {
  await openCalendar([], { firstWeekday });

  const labels = screen.getAllByText(/^(Sun|Mon|Tue|Wed|Thu|Fri|Sat)$/, {
    includeHiddenElements: true,
  });

  expect(labels.map((label) => label.props.children).join(' ')).toBe(expectedOrder);
});

it('labels a day with its average mood', async () => {
  await openCalendar([2, 8].map((mood) => buildEntry({ localDate: '2027-01-06', mood })));

  expect(
    screen.getByRole('button', { name: 'Wednesday, January 6. Okay, 2 check-ins' }),
  ).toBeOnTheScreen();
});

it('shows only the entries of a pressed day', async () => {
  await openCalendar([buildEntry(), buildEntry({ localDate: '2027-01-06', text: 'Midweek' })]);

  await pressControl(/^Wednesday, January 6\./);

  expect(screen.getByHintText('Opens the entry')).toHaveTextContent(/Midweek/);
});

it('starts a check-in for a pressed day that has no entries', async () => {
  await openCalendar();

  await pressControl('Monday, January 4. Add a check-in');

  expect(screen.getByLabelText('Date')).toHaveDisplayValue('2027-01-04');
});

it('starts another check-in for the selected day', async () => {
  await openCalendar([buildEntry({ localDate: '2027-01-06' })]);

  await pressControl('Add to this day');

  expect(screen.getByLabelText('Date')).toHaveDisplayValue('2027-01-06');
});

it.each([/^Sunday, January 10\./, /^Next month$/])(
  'disables %s, which is in the future',
  async (name) => {
    await openCalendar();

    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);

it('steps back across the start of the year', async () => {
  await openCalendar([buildEntry({ localDate: '2026-12-25', text: 'Christmas' })]);

  await pressControl('Previous month');

  expect(screen.getByText('Christmas')).toBeOnTheScreen();
});

it('reaches the month of the oldest entry through the picker', async () => {
  await openCalendar([buildEntry({ localDate: '2015-03-14', text: 'Long ago' })]);
  await pressControl(/choose a month/);

  await pressControl('2015', 'radio');
  await pressControl('March 2015. Struggling');

  expect(screen.getByText('Long ago')).toBeOnTheScreen();
});

it('does not claim an empty month before the first download', async () => {
  const app = createTestApp({ entries: [buildEntry()] });
  app.network.setOffline(true);
  await app.startApp();

  await pressControl('Journal', 'tab');
  await pressControl('Calendar');

  expect(screen.getByText(/Tap a day/)).not.toHaveTextContent(/No check-ins/);
});
