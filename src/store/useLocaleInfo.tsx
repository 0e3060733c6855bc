import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { createContext, type PropsWithChildren, useContext, useState } from 'react';

import type { LocaleInfo } from '../services/device';
import { useServices } from '../services/ServicesContext';
import { useOnForeground } from './useOnForeground';

const LocaleInfoContext = createContext<LocaleInfo | null>(null);

export function LocaleInfoProvider({ children }: PropsWithChildren) {
  const { deviceLocale } = useServices();
  const [localeInfo, setLocaleInfo] = useState(() => deviceLocale.getLocaleInfo());

  // An unchanged locale keeps its identity, so that no consumer renders again.
  useOnForeground(() =>
    setLocaleInfo(copyWithStructuralSharing(localeInfo, deviceLocale.getLocaleInfo())),
  );

  return <LocaleInfoContext value={localeInfo}>{children}</LocaleInfoContext>;
}

/** Returns the device's language and region preferences, which are refreshed on foreground. */
export function useLocaleInfo(): LocaleInfo {
  const localeInfo = useContext(LocaleInfoContext);
  if (localeInfo === null) {
    throw new Error('useLocaleInfo must be called under a LocaleInfoProvider');
  }
  return localeInfo;
}
