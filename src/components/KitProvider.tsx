import type { ReactNode } from 'react';

import { ActionMenuProvider } from './overlays/ActionMenuProvider';
import { ErrorDialogProvider } from './overlays/ErrorDialogProvider';
import { HostRegistryProvider } from './overlays/HostRegistry';
import { ModalQueueProvider } from './overlays/ModalQueue';
import { NavigationLockProvider } from './overlays/NavigationLock';
import { SnackbarProvider } from './overlays/SnackbarProvider';
import { TaskProvider } from './overlays/TaskProvider';

/** Holds the state of every overlay, so that it outlives the screen that requested it. */
export function KitProvider({ children }: { children: ReactNode }) {
  return (
    <NavigationLockProvider>
      <HostRegistryProvider>
        <ModalQueueProvider>
          <ErrorDialogProvider>
            <SnackbarProvider>
              <TaskProvider>
                <ActionMenuProvider>{children}</ActionMenuProvider>
              </TaskProvider>
            </SnackbarProvider>
          </ErrorDialogProvider>
        </ModalQueueProvider>
      </HostRegistryProvider>
    </NavigationLockProvider>
  );
}
