import { addDays, toCalendarDay } from '../../src/domain/calendarDay';
import type { Field } from '../../src/domain/field';
import type { FieldValue, FieldValues } from '../../src/domain/fieldValue';
import { MAX_NAME_LENGTH, MAX_PHOTO_COUNT } from '../../src/domain/limits';
import { getNameKey } from '../../src/domain/text';
import { findUnusedName } from '../../src/domain/uniqueText';
import { importPhotos } from '../../src/features/photos/operations/importPhotos';
import { createValueArbitrary } from '../arbitraries';
import type { Step } from './step';

export function getUnusedName(name: string, usedNames: readonly string[]): string {
  return findUnusedName(name, new Set(usedNames.map(getNameKey)), MAX_NAME_LENGTH);
}

/** The range is narrow, so that entries often tie with each other and with their item. */
export function pickDay({ context, random }: Step, maxDayOffset = 3): string {
  return addDays(toCalendarDay(context.services.clock.now()), random.getInteger(-3, maxDayOffset));
}

/** A photo value keeps some of the photos in `oldValue`, and adds an imported one. */
export async function createValue(
  step: Step,
  field: Field,
  oldValue?: FieldValue,
): Promise<FieldValue> {
  const { context, random } = step;
  if (field.type === 'dropdown') {
    return { type: 'dropdown', text: random.pickElement(field.options.choices) };
  }
  if (field.type === 'photo') {
    const keptPhotos = oldValue?.type === 'photo' ? random.pickSubset(oldValue.photos) : [];
    context.services.photoPicker.queuePhotos([{}]);
    const { photos } = await importPhotos(context, 'library', 1);
    return { type: 'photo', photos: [...photos, ...keptPhotos].slice(0, MAX_PHOTO_COUNT) };
  }
  const value = random.sampleArbitrary(createValueArbitrary(field.type));
  if (value.type === 'alertDate') return { ...value, day: pickDay(step, 90) };
  return value.type === 'date' && random.getBoolean() ? { ...value, day: pickDay(step) } : value;
}

/** Fills in a form: each field is kept, cleared or given a new value, and none is left invalid. */
export async function editValues(
  step: Step,
  fields: readonly Field[],
  oldValues: FieldValues = {},
): Promise<FieldValues> {
  const values = { ...oldValues };
  for (const field of fields) {
    const oldValue = oldValues[field.id];
    if (oldValue && step.random.getBoolean(60)) continue;
    if (field.isRequired || step.random.getBoolean(70)) {
      values[field.id] = await createValue(step, field, oldValue);
    } else {
      delete values[field.id];
    }
  }
  return values;
}
