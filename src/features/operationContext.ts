import type { Database } from '../db/database';
import type { Services } from '../services';

/** The first argument of every operation. */
export interface OperationContext {
  database: Database;
  services: Omit<Services, 'DateTimePicker' | 'Dialog'>;
}
