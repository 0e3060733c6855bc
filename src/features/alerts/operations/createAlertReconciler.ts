import { createMutex } from '../../../domain/mutex';
import type { OperationContext } from '../../operationContext';
import { reconcileAlerts, type ScheduleCache } from './reconcileAlerts';

/**
 * Returns a function that requests a reconciliation. Runs never overlap, and requests that arrive
 * during a run share the next one. A failure is logged, and the next run repairs it.
 */
export function createAlertReconciler(context: OperationContext): () => void {
  const runExclusive = createMutex();
  let cache: ScheduleCache | undefined;
  let isQueued = false;

  async function runReconciliation(): Promise<void> {
    isQueued = false;
    try {
      cache = await reconcileAlerts(context, cache);
    } catch (error) {
      cache = undefined;
      context.services.logger.logError('Failed to reconcile alerts', error);
    }
  }

  return () => {
    if (!isQueued) {
      isQueued = true;
      void runExclusive(runReconciliation);
    }
  };
}
