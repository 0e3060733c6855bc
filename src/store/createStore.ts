import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import type { OperationContext } from '../features/operationContext';
import { baseApi } from './baseApi';

export function createStore(context: OperationContext) {
  return configureStore({
    reducer: { [baseApi.reducerPath]: baseApi.reducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // The state is never serialized: results hold bigints, and arguments hold callbacks. Both
        // checks would also traverse every cached page on every action.
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(baseApi.middleware),
    // The default notifies subscribers on the next frame, which is longer than most queries take.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type RootState = ReturnType<AppStore['getState']>;
