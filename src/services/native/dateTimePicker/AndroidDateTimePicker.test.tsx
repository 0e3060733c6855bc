import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('../logger');
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const props = {
  mode: 'time',
  value: new Date('2027-01-09T09:00Z'),
  title: 'Alert time',
  confirmLabel: '완료',
  cancelLabel: '취소',
  locale: 'ko-KR',
  uses24HourClock: true,
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

let pickerOptions;

beforeEach(() => {
  jest.clearAllMocks();
  render(<AndroidDateTimePicker {...props} />);
  [pickerOptions] = DateTimePickerAndroid.open.mock.lastCall;
});

it('opens the system dialog with translated buttons', () => {
  expect(pickerOptions).toMatchObject({
    mode: 'time',
    value: new Date('2027-01-09T09:00Z'),
    is24Hour: true,
    positiveButton: { label: '완료' },
    negativeButton: { label: '취소' },
  });
});

it('does not reopen on a render with a new Date instance', () => {
  screen.rerender(<AndroidDateTimePicker {...props} value={new Date(props.value)} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('passes the selection to the latest onConfirm', () => {
  const onConfirm = jest.fn();
  screen.rerender(<AndroidDateTimePicker {...props} onConfirm={onConfirm} />);

  pickerOptions.onValueChange({}, new Date('2027-01-09T18:30Z'));

  expect(onConfirm).toHaveBeenCalledWith(new Date('2027-01-09T18:30Z'));
});

it.each(['onDismiss', 'onError'])('cancels after %s', callbackName => {
  pickerOptions[callbackName]();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('dismisses an open dialog on unmount without calling onCancel', () => {
  screen.unmount();
  pickerOptions.onDismiss();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  expect(props.onCancel).not.toHaveBeenCalled();
});
