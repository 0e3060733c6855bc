import { createContext, useContext } from 'react';

import type { Formatters } from './createFormatters';

export const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (formatters === null) {
    throw new Error('useFormatters must be called under a LocalizationProvider');
  }
  return formatters;
}
