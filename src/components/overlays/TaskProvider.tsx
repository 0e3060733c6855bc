import { createContext, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';

import { AppError } from '../../domain/errors';
import type { Progress } from '../../domain/progress';
import { useNavigationLock } from './NavigationLock';
import { IsTaskRunningContext, type RunTask, RunTaskContext } from './useTask';

export interface ActiveTask {
  label: string;
  progress?: Progress;
  isCancelling: boolean;
  cancel?: () => void;
}

export const ActiveTaskContext = createContext<ActiveTask | null>(null);

export function TaskProvider({ children }: { children: ReactNode }) {
  const [task, setTask] = useState<ActiveTask | null>(null);
  const [pendingCommit, setPendingCommit] = useState<{ resolve: () => void }>();
  const controllerRef = useRef<AbortController | null>(null);
  useNavigationLock(task !== null);

  useEffect(() => pendingCommit?.resolve(), [pendingCommit]);

  const runTask = useCallback<RunTask>(async ({ label, isCancellable = false }, work) => {
    if (controllerRef.current) throw new AppError('cancelled');
    const controller = new AbortController();
    controllerRef.current = controller;

    function updateTask(changes: Partial<ActiveTask>) {
      if (controllerRef.current === controller)
        setTask(current => current && { ...current, ...changes });
    }

    function cancelTask() {
      controller.abort();
      updateTask({ isCancelling: true });
    }

    setTask({
      label,
      isCancelling: false,
      cancel: isCancellable ? cancelTask : undefined,
    });
    try {
      return await work({
        signal: controller.signal,
        onProgress: progress => updateTask({ progress }),
      });
    } finally {
      controllerRef.current = null;
      setTask(null);
      // The overlay blocks navigation until it is unmounted, so the caller resumes after that.
      await new Promise<void>(resolve => setPendingCommit({ resolve }));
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
