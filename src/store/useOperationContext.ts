import { createContext, useContext } from 'react';

import type { OperationContext } from '../features/operationContext';

const Context = createContext<OperationContext | null>(null);

export const OperationContextProvider = Context.Provider;

/** For operations whose result is not cached and that invalidate nothing. */
export function useOperationContext(): OperationContext {
  const context = useContext(Context);
  if (context === null) {
    throw new Error('useOperationContext must be called under an OperationContextProvider');
  }
  return context;
}
