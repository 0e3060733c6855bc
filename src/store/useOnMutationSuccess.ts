import { addListener, isFulfilled, type UnknownAction } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';

import { useAppDispatch } from './useAppDispatch';

function isFulfilledMutation(action: UnknownAction): boolean {
  if (!isFulfilled(action)) {
    return false;
  }
  const { arg } = action.meta;
  return typeof arg === 'object' && arg !== null && 'type' in arg && arg.type === 'mutation';
}

/** Calls `callback` after every fulfilled mutation, so `callback` must not start a mutation. */
export function useOnMutationSuccess(callback: () => void): void {
  const dispatch = useAppDispatch();
  const handleSuccess = useEffectEvent(callback);

  useEffect(
    () => dispatch(addListener({ predicate: isFulfilledMutation, effect: () => handleSuccess() })),
    [dispatch],
  );
}
