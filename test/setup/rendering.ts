import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 5_000 });

// Runs after Testing Library has unmounted, and discards the timers that the app left pending.
afterEach(() => {
  jest.useRealTimers();
});
