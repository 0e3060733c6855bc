import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';

import { darkTheme } from '../../../theme/themes';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'RNDateTimePicker');

const onConfirm = jest.fn();
const onCancel = jest.fn();

function getNativePicker() {
  return screen.UNSAFE_getByType('RNDateTimePicker');
}

function pressButtons(...names) {
  for (const name of names) fireEvent.press(screen.getByRole('button', { name }));
  act(() => jest.runAllTimers());
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  render(
    <ThemeProvider theme={darkTheme}>
      <IosDateTimePicker
        mode="date"
        value={new Date('2027-01-09T12:00Z')}
        title="Expiry"
        confirmLabel="Done"
        cancelLabel="Cancel"
        locale="en-US"
        uses24HourClock
        onConfirm={onConfirm}
        onCancel={onCancel}
      />
    </ThemeProvider>,
  );
});

it('passes the locale, hour cycle and color scheme to the wheels', () => {
  expect(getNativePicker().props).toMatchObject({
    locale: 'en-US@hours=h23',
    themeVariant: 'dark',
  });
});

it('confirms the initial value if the wheels have not moved', () => {
  pressButtons('Done');

  expect(onConfirm.mock.calls).toEqual([[new Date('2027-01-09T12:00Z')]]);
});

it('confirms the selected value', () => {
  fireEvent(getNativePicker(), 'valueChange', {}, new Date('2027-03-01T12:00Z'));

  pressButtons('Done');

  expect(onConfirm.mock.calls).toEqual([[new Date('2027-03-01T12:00Z')]]);
});

it('cancels', () => {
  pressButtons('Cancel');

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('ignores a press while it closes', () => {
  pressButtons('Cancel', 'Done');

  expect(onConfirm).not.toHaveBeenCalled();
});
