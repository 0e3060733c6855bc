import { AppError } from '../../../domain/errors';
import { createMutex } from '../../../domain/mutex';
import { type TaskOptions, throwIfCancelled } from '../../../domain/progress';
import type { PdfPageLayout } from '../../../services/documents';
import { discardFiles } from '../../files/operations/discardFiles';
import { runWithFreeSpace } from '../../files/operations/storage';
import { moveToExports } from '../../files/operations/temporaryFiles';
import type { OperationContext } from '../../operationContext';

/** iOS has no timeout. Android has an equal one, which starts later and so expires second. */
const RENDER_TIMEOUT_MS = 30_000;

/** The native renderer is a singleton that handles one call at a time. */
const runExclusive = createMutex();

interface RenderRequest {
  /** The file name without its extension. */
  name: string;
  source: string;
  layout: PdfPageLayout;
  task: TaskOptions;
}

function rejectOnTimeout<Result>(promise: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AppError('pdfTimeout')), RENDER_TIMEOUT_MS);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

function rejectOnCancel<Result>(promise: Promise<Result>, task: TaskOptions): Promise<Result> {
  return new Promise((resolve, reject) => {
    task.signal?.addEventListener('abort', () => reject(new AppError('cancelled')));
    promise.then(resolve, reject);
  });
}

/** iOS resolves with a path even if it failed to write the file. */
async function assertFileWritten({ services }: OperationContext, path: string): Promise<void> {
  const { fileSystem } = services;
  if (!(await fileSystem.exists(path)) || (await fileSystem.getFileSize(path)) === 0) {
    throw new AppError('pdfFailed');
  }
}

async function renderToExports(
  context: OperationContext,
  { name, source, layout, task }: RenderRequest,
): Promise<string> {
  const { pdfRenderer, logger } = context.services;
  throwIfCancelled(task);
  const rendering = pdfRenderer.renderPdf(source, layout);
  try {
    const temporaryPath = await rejectOnTimeout(rendering);
    throwIfCancelled(task);
    await assertFileWritten(context, temporaryPath);
    return await moveToExports(context, temporaryPath, name, 'pdf');
  } catch (error) {
    // Not awaited: after a timeout, the renderer can settle later or never.
    void rendering.then(
      temporaryPath => discardFiles(context, [temporaryPath]),
      (cause: unknown) => logger.logError('renderPdf failed', cause),
    );
    throw error instanceof AppError ? error : new AppError('pdfFailed', {}, { cause: error });
  }
}

/**
 * Returns the path of a PDF that is ready to be shared. The renderer cannot be interrupted, so
 * cancellation rejects at once while the abandoned call keeps the mutex.
 */
export function writePdfFile(context: OperationContext, request: RenderRequest): Promise<string> {
  const estimatedByteCount = request.source.length;
  const writing = runExclusive(() =>
    runWithFreeSpace(context, estimatedByteCount, () => renderToExports(context, request)),
  );
  return rejectOnCancel(writing, request.task);
}
