import type { TFunction } from 'i18next';

import type { Language, Settings } from '../domain/settings';
import type { LocaleInfo } from '../services/device';
import { createFormatters, type Formatters } from './createFormatters';
import { createTranslator } from './createI18n';
import { resolveLanguage } from './resolveLanguage';

export interface Localization {
  language: Language;
  t: TFunction;
  formatters: Formatters;
}

/** For text that is built outside React, such as notifications and PDFs. */
export function createLocalization(
  settings: Pick<Settings, 'language'>,
  localeInfo: LocaleInfo,
): Localization {
  const language = resolveLanguage(settings.language, localeInfo);
  const formatters = createFormatters(language, localeInfo);
  return { language, t: createTranslator(language, formatters.separators), formatters };
}
