import { AppError } from './errors';

export interface Progress {
  completedCount: number;
  totalCount: number;
}

/** The controls of a long-running operation. */
export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

export function throwIfCancelled({ signal }: TaskOptions): void {
  if (signal?.aborted) {
    throw new AppError('cancelled');
  }
}

/** For a step per file, whose native calls already yield. On a phone, a timer costs a frame. */
export function reportFileProgress(task: TaskOptions, progress: Progress): void {
  task.onProgress?.(progress);
  throwIfCancelled(task);
}

/** Reports progress, yields to the event loop so that Cancel can be handled, and honors it. */
export async function reportProgress(task: TaskOptions, progress: Progress): Promise<void> {
  task.onProgress?.(progress);
  await new Promise(resolve => setTimeout(resolve, 0));
  throwIfCancelled(task);
}
