import { act } from '@testing-library/react-native';

const STEP_DURATION = 50;
const FLUSH_DURATION = 500;
const MAX_ACTION_DURATION = 60_000;

/**
 * With fake timers, those of RTK Query, React Navigation and animations fire only inside `act`,
 * none outlives its test, and no result depends on the speed of the machine.
 */
export function installFakeTimers(now: number): void {
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask'] });
}

export async function advanceTimers(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Lets queries, debounces and animations finish. React renders after each step. */
export async function flushUpdates(): Promise<void> {
  for (let elapsed = 0; elapsed < FLUSH_DURATION; elapsed += STEP_DURATION) {
    await advanceTimers(STEP_DURATION);
  }
}

/** Runs a device event or an operation beside the rendered app, advancing timers until it settles. */
export async function runAndFlush<Result>(action: () => Result | Promise<Result>): Promise<Result> {
  let isSettled = false;
  // The promise is returned inside an object so that `act` does not await it.
  const { resultPromise } = await act(async () => {
    const promise = Promise.resolve(action());
    void Promise.allSettled([promise]).then(() => (isSettled = true));
    return { resultPromise: promise };
  });
  for (let elapsed = 0; !isSettled; elapsed += STEP_DURATION) {
    if (elapsed >= MAX_ACTION_DURATION) throw new Error(`action did not settle in ${elapsed} ms`);
    await advanceTimers(STEP_DURATION);
  }
  await flushUpdates();
  return resultPromise;
}
