import { readStoredSettings, writeSettings } from '../../../db/settingsRepository';
import type { Settings } from '../../../domain/settings';
import type { OperationContext } from '../../operationContext';
import { cacheSettings } from './cacheSettings';
import { getSettings } from './getSettings';

/**
 * Runs at launch and after each write to the settings. The first launch stores the defaults, so
 * that a later region change keeps `defaultCurrency`.
 */
export async function loadSettings(context: OperationContext): Promise<Settings> {
  const settings = await getSettings(context);
  const { defaultCurrency } = await readStoredSettings(context.database);
  if (defaultCurrency === undefined) {
    await context.database.runTransaction(transaction => writeSettings(transaction, settings));
  }
  await cacheSettings(context, settings);
  return settings;
}
