// Hermes has no Intl.PluralRules, and i18next then applies the English rules to every language.
import 'intl-pluralrules';

import { createInstance, type i18n, type TFunction } from 'i18next';

import type { NumberSeparators } from '../domain/decimal';
import type { Language } from '../domain/settings';
import { formatPlainDecimal } from './formatters/plainDecimal';
import { en } from './locales/en';
import { ja } from './locales/ja';
import { ko } from './locales/ko';

const DEFAULT_SEPARATORS: NumberSeparators = { decimalSeparator: '.', groupingSeparator: ',' };

/** Returns an initialized instance. `separators` apply to `{{value, number}}` placeholders. */
export function createI18n(language: Language, separators = DEFAULT_SEPARATORS): i18n {
  const instance = createInstance();
  // Initialization is synchronous, since the resources are bundled.
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, ko: { translation: ko }, ja: { translation: ja } },
    // skipOnVariables keeps `{{…}}` and `$t(…)` in an interpolated value as text.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  // The built-in format ignores the region, and constructs an Intl.NumberFormat for each value.
  instance.services.formatter?.add('number', (value: number) =>
    formatPlainDecimal(String(value), separators),
  );
  return instance;
}

export function createTranslator(language: Language, separators?: NumberSeparators): TFunction {
  return createI18n(language, separators).t;
}
