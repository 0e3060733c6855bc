import { readStoredSettings } from '../../../db/settingsRepository';
import { getDefaultSettings, type Settings } from '../../../domain/settings';
import type { OperationContext } from '../../operationContext';

export async function getSettings({ database, services }: OperationContext): Promise<Settings> {
  const defaults = getDefaultSettings(services.deviceLocale.getLocaleInfo().currencyCode);
  return { ...defaults, ...(await readStoredSettings(database)) };
}
