import type { ReactElement } from 'react';

import { OverlayHost } from '../src/components/overlays/OverlayHost';
import { AppProviders } from '../src/features/startup/components/AppProviders';
import { createTestContext, type TestContext } from './createTestContext';
import { renderRoot } from './renderRoot';

/** Renders `element` with every context of the app except navigation. */
export async function renderComponent(element: ReactElement, context?: TestContext) {
  const testContext = context ?? (await createTestContext());
  await renderRoot(testContext.services, services => (
    <AppProviders services={services}>
      <OverlayHost>{element}</OverlayHost>
    </AppProviders>
  ));
  return testContext;
}
