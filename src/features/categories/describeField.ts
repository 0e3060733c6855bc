import type { TFunction } from 'i18next';

import { type Category, getRepeatableFields, getTitleField } from '../../domain/category';
import type { Field } from '../../domain/field';
import { describeAlertOffsets } from '../../i18n/describeAlertOffsets';

const SEPARATOR = ' · ';

/** Summarizes a field's definition, such as "Dropdown · 3 choices · On card". */
export function describeField(
  t: TFunction,
  field: Field,
  category: Category,
  defaultCurrency: string,
): string {
  const isTitle = field.id === getTitleField(category).id;
  return [
    isTitle ? t('categories.editor.titleField') : t(`fieldTypes.${field.type}`),
    ...describeOptions(t, field, defaultCurrency),
    field.isRequired && t('common.required'),
    field.isShownOnCard && t('categories.summary.onCard'),
    getRepeatableFields(category).includes(field) && t('categories.field.repeats'),
  ]
    .filter(Boolean)
    .join(SEPARATOR);
}

function describeOptions(t: TFunction, field: Field, defaultCurrency: string): string[] {
  switch (field.type) {
    case 'amount': {
      const currency = field.options.currency ?? defaultCurrency;
      return field.options.isInTotals
        ? [currency]
        : [currency, t('categories.summary.notInTotals')];
    }
    case 'number':
      return [field.options.unit];
    case 'date':
      return field.options.isStatisticsDate ? [t('categories.summary.statisticsDate')] : [];
    case 'alertDate':
      return describeAlertOffsets(t, field.options.alertOffsetsDays);
    case 'photo':
      return [t('categories.summary.maxPhotos', { max: field.options.maxPhotos })];
    case 'dropdown':
      return [t('categories.summary.choiceCount', { count: field.options.choices.length })];
    case 'text':
    case 'tags':
    case 'phone':
    case 'email':
    case 'url':
    case 'switch':
    case 'checkbox':
      return [];
  }
}
