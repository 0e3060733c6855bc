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

/** An i18next instance and its Intl formatters take milliseconds to construct. */
const localizationCache = new Map<string, Localization>();

/** For text that is built outside React, such as notifications and PDFs. */
export function createLocalization(
  settings: Pick<Settings, 'language'>,
  localeInfo: LocaleInfo,
): Localization {
  const language = resolveLanguage(settings.language, localeInfo);
  const cacheKey = JSON.stringify([language, localeInfo]);
  let localization = localizationCache.get(cacheKey);
  if (!localization) {
    const formatters = createFormatters(language, localeInfo);
    localization = { language, t: createTranslator(language, formatters.separators), formatters };
    localizationCache.set(cacheKey, localization);
  }
  return localization;
}
