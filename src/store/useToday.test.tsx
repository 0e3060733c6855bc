import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createTestContext } from '../../test/createTestContext';
import { renderComponent } from '../../test/renderComponent';
import { advanceTimers, runAndFlush } from '../../test/timers';
import { setTimeZone } from '../../test/timeZone';
import { useToday } from './useToday';

const MILLISECONDS_PER_HOUR = 3_600_000;

function Today() {
  return <Text>{useToday()}</Text>;
}

it.each([
  [0, '2027-01-09'],
  [1, '2027-01-10'],
  [25, '2027-01-11'],
])('returns the local day %d hours after 23:00', async (hourCount, expectedDay) => {
  setTimeZone('Asia/Seoul');
  const context = await createTestContext({ now: '2027-01-09T23:00:00+09:00' });
  await renderComponent(<Today />, context);
  jest.spyOn(context.services.clock, 'now').mockImplementation(() => jest.now());

  await advanceTimers(hourCount * MILLISECONDS_PER_HOUR);

  expect(screen.getByText(expectedDay)).toBeOnTheScreen();
});

it('returns the new day on foreground', async () => {
  const { services } = await renderComponent(<Today />);
  services.clock.setTime('2027-02-01T08:00:00Z');

  await runAndFlush(() => services.lifecycle.enterForeground());

  expect(screen.getByText('2027-02-01')).toBeOnTheScreen();
});
