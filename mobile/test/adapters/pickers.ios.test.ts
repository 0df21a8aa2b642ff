import { fireEvent, screen } from '@testing-library/react-native';
import { renderDatePicker, renderTimePicker } from './render-pickers';

function selectInstant(label, instant) {
  fireEvent(screen.getByLabelText(label), 'change', {
    nativeEvent: { timestamp: Date.parse(instant) },
  });
}

it('shows the time in a compact picker', () => {
  renderTimePicker();

  expect(screen.getByLabelText('Time').props).toMatchObject({
    displayIOS: 'compact',
    date: Date.parse('2000-01-01T20:30Z'),
    timeZoneName: 'UTC',
  });
});

it('reports the selected time', () => {
  const onChange = renderTimePicker();

  selectInstant('Time', '2000-01-01T00:05Z');

  expect(onChange).toHaveBeenCalledWith('00:05');
});

it("reports the selected date in the device's zone", () => {
  const onChange = renderDatePicker();

  selectInstant('Date', '2027-01-02T12:00+13:00');

  expect(onChange).toHaveBeenCalledWith('2027-01-02');
});

it('offers no date after maxDate', () => {
  renderDatePicker();

  expect(screen.getByLabelText('Date')).toHaveProp(
    'maximumDate',
    Date.parse('2027-01-09T23:59+13:00'),
  );
});
