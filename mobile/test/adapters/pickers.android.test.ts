import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderDatePicker, renderTimePicker } from './render-pickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

function openDialog(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it("shows the time in the device's clock format", () => {
  renderTimePicker();

  expect(screen.getByRole('button', { name: 'Time' })).toHaveTextContent('8:30 PM');
});

it('gives screen readers the date as the value', () => {
  renderDatePicker();

  expect(screen.getByRole('button', { name: 'Date' })).toHaveAccessibilityValue({
    text: 'Jan 8, 2027',
  });
});

it('reports the time selected in the dialog', () => {
  const onChange = renderTimePicker();

  openDialog('Time').onValueChange({}, new Date('2000-01-01T07:15Z'));

  expect(onChange).toHaveBeenCalledWith('07:15');
});

it("opens the date dialog on the value in the device's zone", () => {
  renderDatePicker();

  expect(openDialog('Date')).toMatchObject({
    mode: 'date',
    value: new Date('2027-01-08T12:00+13:00'),
    timeZoneName: 'Pacific/Auckland',
  });
});
