import { useServices } from '../services/ServicesContext';

/** Returns the time of the current render. */
export function useNow(): number {
  // React Compiler would otherwise keep the first result for as long as `clock` is unchanged.
  'use no memo';
  return useServices().clock.now();
}
