import { openDatabase } from '../../db/openDatabase';
import { type ErrorDetails, toErrorDetails } from '../../domain/errors';
import type { Settings } from '../../domain/settings';
import type { Services } from '../../services';
import { type AppStore, createStore } from '../../store/createStore';
import { preloadQueries } from '../../store/preloadedApi';
import { cleanUpFiles } from '../files/operations/cleanUpFiles';
import type { OperationContext } from '../operationContext';
import { readCachedSettings } from '../settings/operations/readCachedSettings';
import { purgeExpiredItems } from '../trash/operations/purgeExpiredItems';

export type StartupResult =
  | { status: 'started'; context: OperationContext; store: AppStore }
  | { status: 'failed'; error: ErrorDetails; cachedSettings: Settings };

/** Never rejects. It can be called again after a failure. */
export async function startApp(services: Services): Promise<StartupResult> {
  const { logger } = services;
  const cachedSettings = await readCachedSettings(services);
  try {
    const context = { database: await openDatabase(services.sqlite), services };
    await purgeExpiredItems(context).catch(error => logger.logError('Trash purge failed', error));
    const store = createStore(context);
    await preloadQueries(store);
    // Not awaited: its duration grows with the number of photos.
    cleanUpFiles(context).catch(error => logger.logError('File cleanup failed', error));
    return { status: 'started', context, store };
  } catch (error) {
    logger.logError('Startup failed', error);
    return { status: 'failed', error: toErrorDetails(error), cachedSettings };
  }
}
