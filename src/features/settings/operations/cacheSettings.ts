import type { Settings } from '../../../domain/settings';
import type { OperationContext } from '../../operationContext';

/** Never rejects: the database holds the settings, and the next launch writes the cache again. */
export async function cacheSettings(
  { services }: OperationContext,
  settings: Settings,
): Promise<void> {
  try {
    await services.settingsCache.write(JSON.stringify(settings));
  } catch (error) {
    services.logger.logError('Failed to write the settings cache', error);
  }
}
