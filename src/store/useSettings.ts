import { useSelector } from 'react-redux';

import type { Settings } from '../domain/settings';
import type { RootState } from './createStore';
import { preloadedApi } from './preloadedApi';

const selectSettingsQuery = preloadedApi.endpoints.getPreloadedSettings.select();

export function useSettings(): Settings {
  const settings = useSelector((state: RootState) => selectSettingsQuery(state).data);
  if (settings === undefined) {
    throw new Error('useSettings was called before preloadQueries resolved');
  }
  return settings;
}
