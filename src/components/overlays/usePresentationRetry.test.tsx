import { act, renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTimers } from '../../../test/timers';
import { usePresentationRetry } from './usePresentationRetry';

beforeEach(() => jest.useFakeTimers());

it('changes the key of an unpresented modal every 1500 ms, only on iOS', async () => {
  const { result } = renderHook(usePresentationRetry);

  await advanceTimers(1500);
  await advanceTimers(1500);

  expect(result.current.modalKey).toBe(Platform.select({ ios: 3, android: 1 }));
});

it('keeps the key of a presented modal', async () => {
  const { result } = renderHook(usePresentationRetry);

  act(() => result.current.handleShow());
  await advanceTimers(1500);

  expect(result.current.modalKey).toBe(1);
});
