import { createMutex } from '../../../domain/mutex';
import { type TaskOptions, throwIfCancelled } from '../../../domain/progress';
import type { Zip } from '../../../services/zip';
import type { OperationContext } from '../../operationContext';

/** The native module has one cancellation flag, so its calls must not overlap. */
const runExclusive = createMutex();

/** Rejects with `cancelled` only after the native call has stopped, so its files can be removed. */
export function runZipCall<Result>(
  { services: { zip } }: OperationContext,
  task: TaskOptions,
  call: (zip: Zip) => Promise<Result>,
): Promise<Result> {
  const handleAbort = () => zip.cancel();
  return runExclusive(async () => {
    throwIfCancelled(task);
    task.signal?.addEventListener('abort', handleAbort);
    try {
      return await call(zip);
    } finally {
      task.signal?.removeEventListener('abort', handleAbort);
      // Replaces the library's own rejection of a cancelled call.
      throwIfCancelled(task);
    }
  });
}
