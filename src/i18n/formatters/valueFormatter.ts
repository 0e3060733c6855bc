import type { TFunction } from 'i18next';

import type { CalendarDay } from '../../domain/calendarDay';
import type { FieldConfiguration } from '../../domain/field';
import type { FieldValue } from '../../domain/fieldValue';
import type { DateFormatters } from './dateFormatters';
import type { NumberFormatters } from './numberFormatters';

function isRemovedChoice(field: FieldConfiguration, choice: string): boolean {
  return field.type === 'dropdown' && !field.options.choices.includes(choice);
}

export function createValueFormatter(
  t: TFunction,
  { formatDay, formatShortDay }: DateFormatters,
  { formatAmount, formatNumber }: NumberFormatters,
) {
  /**
   * An absent `value` is "Off" for a switch, "No" for a checkbox, and otherwise empty. If `today`
   * is given, a date in the same year omits the year.
   */
  return function formatValue(
    field: FieldConfiguration,
    value: FieldValue | null | undefined,
    today?: CalendarDay,
  ): string {
    if (!value) {
      const { type } = field;
      return type === 'switch' || type === 'checkbox'
        ? formatValue(field, { type, isOn: false })
        : '';
    }
    switch (value.type) {
      case 'text':
      case 'phone':
      case 'email':
      case 'url':
        return value.text;
      case 'tags':
        return value.tags.join(', ');
      case 'amount':
        return formatAmount(value.scaled, value.currency);
      case 'number':
        return formatNumber(value.scaled, field.type === 'number' ? field.options.unit : '');
      case 'date':
      case 'alertDate':
        return today ? formatShortDay(value.day, today) : formatDay(value.day);
      case 'photo':
        return t('common.photoCount', { count: value.photos.length });
      case 'dropdown':
        return isRemovedChoice(field, value.text)
          ? t('format.removedChoice', { choice: value.text })
          : value.text;
      case 'switch':
        return t(value.isOn ? 'common.on' : 'common.off');
      case 'checkbox':
        return t(value.isOn ? 'common.yes' : 'common.no');
    }
  };
}
