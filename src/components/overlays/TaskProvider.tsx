import { createContext, type ReactNode, useCallback, useRef, useState } from 'react';

import { AppError } from '../../domain/errors';
import type { Progress } from '../../domain/progress';
import { IsTaskRunningContext, type RunTask, RunTaskContext } from './useTask';

export interface ActiveTask {
  label: string;
  progress?: Progress;
  isCancelling: boolean;
  cancel?: () => void;
  /** Becomes false as soon as the work settles, before the panel is unmounted. */
  isRunning: () => boolean;
}

export const ActiveTaskContext = createContext<ActiveTask | null>(null);

export function TaskProvider({ children }: { children: ReactNode }) {
  const [task, setTask] = useState<ActiveTask | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  const runTask = useCallback<RunTask>(async ({ label, isCancellable = false }, work) => {
    if (controllerRef.current) throw new AppError('cancelled');
    const controller = new AbortController();
    controllerRef.current = controller;
    const isRunning = () => controllerRef.current === controller;

    function updateTask(changes: Partial<ActiveTask>) {
      if (isRunning()) setTask(current => current && { ...current, ...changes });
    }

    function cancelTask() {
      controller.abort();
      updateTask({ isCancelling: true });
    }

    setTask({
      label,
      isCancelling: false,
      cancel: isCancellable ? cancelTask : undefined,
      isRunning,
    });
    try {
      return await work({
        signal: controller.signal,
        onProgress: progress => updateTask({ progress }),
      });
    } finally {
      controllerRef.current = null;
      setTask(null);
    }
  }, []);

  return (
    <RunTaskContext value={runTask}>
      <IsTaskRunningContext value={task !== null}>
        <ActiveTaskContext value={task}>{children}</ActiveTaskContext>
      </IsTaskRunningContext>
    </RunTaskContext>
  );
}
