import { useEffect, useMemo } from 'react';

import { useOnForeground } from '../../../store/useOnForeground';
import { useOnMutationSuccess } from '../../../store/useOnMutationSuccess';
import { useOperationContext } from '../../../store/useOperationContext';
import { useToday } from '../../../store/useToday';
import { createAlertReconciler } from '../operations/createAlertReconciler';

/**
 * Reconciles at launch, at midnight, after every write and on foreground. The time zone, the system
 * language and the permission can only change outside the app, so foreground covers them.
 */
export function useAlertReconciliation(): void {
  const context = useOperationContext();
  const today = useToday();
  const requestReconciliation = useMemo(() => createAlertReconciler(context), [context]);

  useEffect(() => requestReconciliation(), [requestReconciliation, today]);
  useOnMutationSuccess(requestReconciliation);
  useOnForeground(requestReconciliation);
}
