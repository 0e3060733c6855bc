import { type Language, LANGUAGES, type Settings } from '../domain/settings';
import type { LocaleInfo } from '../services/device';

function isLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some(language => language === languageCode);
}

/** Resolves `system` to the first supported language that the device lists, or to English. */
export function resolveLanguage(setting: Settings['language'], localeInfo: LocaleInfo): Language {
  return setting === 'system' ? (localeInfo.languageCodes.find(isLanguage) ?? 'en') : setting;
}
