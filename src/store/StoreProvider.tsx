import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';

import type { OperationContext } from '../features/operationContext';
import { baseApi } from './baseApi';
import type { AppStore } from './createStore';
import { useOnForeground } from './useOnForeground';
import { OperationContextProvider } from './useOperationContext';

interface StoreProviderProps extends PropsWithChildren {
  store: AppStore;
  context: OperationContext;
}

export function StoreProvider({ store, context, children }: StoreProviderProps) {
  // The user can change the permission in the system settings while the app is in the background.
  useOnForeground(() => store.dispatch(baseApi.util.invalidateTags(['Permission'])));

  return (
    <OperationContextProvider value={context}>
      <Provider store={store}>{children}</Provider>
    </OperationContextProvider>
  );
}
