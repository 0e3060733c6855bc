import { writeSettings } from '../../../db/settingsRepository';
import { type Settings, settingsSchema } from '../../../domain/settings';
import type { OperationContext } from '../../operationContext';
import { cacheSettings } from './cacheSettings';
import { getSettings } from './getSettings';

export async function updateSettings(
  context: OperationContext,
  changes: Partial<Settings>,
): Promise<Settings> {
  const validChanges = settingsSchema.partial().parse(changes);
  await context.database.runTransaction(transaction => writeSettings(transaction, validChanges));
  const settings = await getSettings(context);
  await cacheSettings(context, settings);
  return settings;
}
