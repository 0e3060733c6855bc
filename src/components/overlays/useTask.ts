import { createContext, useContext } from 'react';

import type { TaskOptions } from '../../domain/progress';
import { useKitContext } from './useKitContext';

export type RunTask = <Result>(
  options: { label: string; isCancellable?: boolean },
  work: (task: Required<TaskOptions>) => Promise<Result>,
) => Promise<Result>;

export const RunTaskContext = createContext<RunTask | null>(null);
export const IsTaskRunningContext = createContext(false);

/**
 * Returns a function that runs `work` behind a progress panel, which blocks input and leaving the
 * screen. It settles as `work` does, and rejects with `cancelled` if a task is already running.
 */
export function useTask(): RunTask {
  return useKitContext(RunTaskContext);
}

export function useIsTaskRunning(): boolean {
  return useContext(IsTaskRunningContext);
}
