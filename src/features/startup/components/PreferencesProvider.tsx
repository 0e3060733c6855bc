import type { PropsWithChildren } from 'react';

import type { Settings } from '../../../domain/settings';
import { LocalizationProvider } from '../../../i18n/LocalizationProvider';
import { resolveLanguage } from '../../../i18n/resolveLanguage';
import { useLocaleInfo } from '../../../store/useLocaleInfo';
import { AppThemeProvider } from '../../../theme/AppThemeProvider';

interface PreferencesProviderProps extends PropsWithChildren {
  settings: Pick<Settings, 'language' | 'appearance'>;
}

export function PreferencesProvider({ settings, children }: PreferencesProviderProps) {
  const localeInfo = useLocaleInfo();
  const language = resolveLanguage(settings.language, localeInfo);

  return (
    <LocalizationProvider language={language} localeInfo={localeInfo}>
      <AppThemeProvider appearance={settings.appearance}>{children}</AppThemeProvider>
    </LocalizationProvider>
  );
}
