import { z } from 'zod';

import { addDays, type CalendarDay } from '../../src/domain/calendarDay';
import { AMOUNT_SCALE, NUMBER_SCALE } from '../../src/domain/decimal';
import type { FieldValue } from '../../src/domain/fieldValue';
import type { SampleCategory } from './sampleCategories';
import type { SampleValue } from './sampleItem';

const stringSchema = z.string();
const numberSchema = z.number();
const booleanSchema = z.boolean();
const tagsSchema = z.array(stringSchema);

export interface ValueContext extends SampleCategory {
  currency: string;
  today: CalendarDay;
}

/** Throws if the type of `value` does not suit the field. */
export function buildFieldValue(
  { getField, getChoice, currency, today }: ValueContext,
  fieldKey: string,
  value: SampleValue,
): FieldValue {
  const { type, options } = getField(fieldKey);
  const scaleValue = (scale: number) => Math.round(numberSchema.parse(value) * 10 ** scale);
  const computeDay = () => addDays(today, numberSchema.parse(value));

  switch (type) {
    case 'text':
    case 'phone':
    case 'email':
    case 'url':
      return { type, text: stringSchema.parse(value) };
    case 'dropdown':
      return { type, text: getChoice(fieldKey, stringSchema.parse(value)) };
    case 'tags':
      return { type, tags: tagsSchema.parse(value) };
    case 'amount':
      return { type, scaled: scaleValue(AMOUNT_SCALE), currency };
    case 'number':
      return { type, scaled: scaleValue(NUMBER_SCALE) };
    case 'date':
      return { type, day: computeDay() };
    case 'alertDate':
      return { type, day: computeDay(), offsetsDays: options.alertOffsetsDays };
    case 'switch':
    case 'checkbox':
      return { type, isOn: booleanSchema.parse(value) };
    case 'photo':
      throw new Error(`Set photo field ${fieldKey} through SampleItem.photos`);
  }
}
