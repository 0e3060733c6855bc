import { getDefaultSettings, type Settings, settingsSchema } from '../../../domain/settings';
import type { OperationContext } from '../../operationContext';

type Services = OperationContext['services'];

/** Returns settings for use before the database is open. Without a usable cache, the defaults. */
export async function readCachedSettings(services: Services): Promise<Settings> {
  const defaults = getDefaultSettings(services.deviceLocale.getLocaleInfo().currencyCode);
  try {
    const json = await services.settingsCache.read();
    return settingsSchema.parse({ ...defaults, ...JSON.parse(json ?? '{}') });
  } catch (error) {
    services.logger.logError('Failed to read the settings cache', error);
    return defaults;
  }
}
