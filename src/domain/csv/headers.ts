import type { Field, FieldType } from '../field';
import type { Language } from '../settings';
import { getNameKey } from '../text';

/**
 * An amount's currency and an alert date's offsets are exported in a detail column, such as
 * "Price (currency)". These suffixes are part of the file format: import accepts every language.
 */
export const DETAIL_SUFFIXES = {
  amount: { en: 'currency', ko: '통화', ja: '通貨' },
  alertDate: { en: 'alert days before', ko: '며칠 전 알림', ja: '何日前に通知' },
} satisfies Partial<Record<FieldType, Record<Language, string>>>;

export type DetailType = keyof typeof DETAIL_SUFFIXES;

const BRACKETED_SUFFIX = /^(.+)[(（[]([^()（）[\]]{1,20})[)）\]]$/;

export function isDetailType(type: FieldType): type is DetailType {
  return type in DETAIL_SUFFIXES;
}

/** Headers that differ only by case, width, brackets or word separators have the same key. */
export function getHeaderKey(header: string): string {
  return getNameKey(header).replace(/[\s_\-()[\]]/g, '') || header;
}

export function getFieldHeader(field: Field): string {
  const unit = field.type === 'number' ? field.options.unit : '';
  return unit === '' ? field.label : `${field.label} (${unit})`;
}

/** Splits "Weight (kg)" into its name and suffix. Without brackets, `suffix` is empty. */
export function splitHeader(header: string): { name: string; suffix: string } {
  const [, name = header, suffix = ''] = BRACKETED_SUFFIX.exec(header) ?? [];
  return { name: name.trim(), suffix: suffix.normalize('NFKC').trim() };
}
