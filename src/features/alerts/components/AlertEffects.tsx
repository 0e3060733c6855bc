import { useAlertReconciliation } from '../hooks/useAlertReconciliation';
import { useNotificationPresses } from '../hooks/useNotificationPresses';

/** Mounted once navigation is ready, so that a press that launched the app can open its item. */
export function AlertEffects() {
  useAlertReconciliation();
  useNotificationPresses();
  return null;
}
