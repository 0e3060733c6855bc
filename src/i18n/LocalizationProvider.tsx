import { type PropsWithChildren, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Language } from '../domain/settings';
import type { LocaleInfo } from '../services/device';
import { createFormatters } from './createFormatters';
import { createI18n } from './createI18n';
import { FormattersContext } from './useFormatters';

interface LocalizationProviderProps extends PropsWithChildren {
  language: Language;
  localeInfo: LocaleInfo;
}

export function LocalizationProvider({
  language,
  localeInfo,
  children,
}: LocalizationProviderProps) {
  const formatters = useMemo(() => createFormatters(language, localeInfo), [language, localeInfo]);
  // Unlike changeLanguage, a new instance switches the strings in the same render as the formatters.
  const i18n = useMemo(() => createI18n(language, formatters.separators), [language, formatters]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
