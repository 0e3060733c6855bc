import { AppError } from '../../../domain/errors';
import type { OperationContext } from '../../operationContext';

/** Left free after a write, so that the database can still commit. */
const RESERVED_BYTE_COUNT = 8 * 1024 * 1024;

export async function assertFreeSpace(
  { services }: OperationContext,
  byteCount: number,
): Promise<void> {
  if ((await services.fileSystem.getFreeSpace()) < byteCount + RESERVED_BYTE_COUNT) {
    throw new AppError('storageFull');
  }
}

/**
 * Runs a task that writes about `byteCount` bytes. Native file errors do not name their cause, so
 * a failure is reported as `storageFull` if the disk is full afterwards.
 */
export async function runWithFreeSpace<Result>(
  context: OperationContext,
  byteCount: number,
  task: () => Promise<Result>,
): Promise<Result> {
  await assertFreeSpace(context, byteCount);
  try {
    return await task();
  } catch (error) {
    await assertFreeSpace(context, 0);
    throw error;
  }
}
