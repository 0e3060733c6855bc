import { screen, waitFor } from '@testing-library/react-native';

import { App } from '../src/App';
import { createTestContext, type TestContext } from './createTestContext';
import type { TestServices } from './fakes/createTestServices';
import { renderRoot } from './renderRoot';

async function launchApp(testServices: TestServices): Promise<void> {
  const { splashScreen } = testServices;
  splashScreen.isVisible = true;
  await renderRoot(testServices, services => <App services={services} />);
  await waitFor(() => expect(splashScreen.isVisible).toBe(false));
}

/** Launches the whole app on `context`, or on a fresh install. */
export async function renderApp(context?: TestContext) {
  const { database, services } = context ?? (await createTestContext());
  await launchApp(services);

  /** Discards the app's memory. The database, the files and the other services keep their state. */
  async function relaunch(): Promise<void> {
    await screen.unmountAsync();
    await launchApp(services);
  }

  return { database, services, relaunch };
}
