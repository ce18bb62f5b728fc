import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField } from './date-fields';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('./Dialog', () => ({ Dialog: ({ actions }) => actions }));

afterEach(() => jest.useRealTimers());

test.each([
  ['an evening in Chicago', '2030-03-05T02:00:00Z', 360],
  ['a morning in Sydney', '2030-03-03T21:00:00Z', -660],
])('an empty day’s picker offers today on %s', async (_, now, minutesBehindUtc) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(minutesBehindUtc);
  jest.useFakeTimers({ now: new Date(now) });
  DateTimePickerAndroid.open.mockImplementation(({ value, onValueChange }) => onValueChange({}, value));
  const onChange = jest.fn();
  await render(<DateField label="Until" value="" onChange={onChange} />);
  await fireEvent.press(screen.getByText('Choose a day'));
  if (Platform.OS === 'ios') await fireEvent.press(screen.getByText('Done'));
  expect(onChange).toHaveBeenCalledWith('2030-03-04');
});
