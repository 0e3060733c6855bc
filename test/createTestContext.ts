import { openDatabase } from '../src/db/openDatabase';
import { createTestServices, type TestServicesOptions } from './fakes/createTestServices';

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/** Returns the state of a fresh install: fake services and an empty, migrated database. */
export async function createTestContext(options?: TestServicesOptions) {
  const services = createTestServices(options);
  const database = await openDatabase(services.sqlite);
  return { database, services };
}
