import { type Context, useContext } from 'react';

export function useKitContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error('Overlay hooks must be called under KitProvider');
  }
  return value;
}
