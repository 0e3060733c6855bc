import { writeCategory } from '../src/db/categoryRepository';
import { writeItemRecords } from '../src/db/items/writeItems';
import type { AlertOffsetDays } from '../src/domain/alert';
import { type Category, createField, createTitleField } from '../src/domain/category';
import { AMOUNT_SCALE, NUMBER_SCALE } from '../src/domain/decimal';
import { type Field, type FieldType, getDefaultConfiguration } from '../src/domain/field';
import type { FieldValue, FieldValues } from '../src/domain/fieldValue';
import { createId } from '../src/domain/id';
import { createItem, type Item, type ItemRecord } from '../src/domain/item';
import { getPhotoPath, getThumbnailPath, type Photo } from '../src/domain/photo';
import type { OperationContext } from '../src/features/operationContext';
import { createPhotoDirectories } from '../src/features/photos/operations/photoFiles';

const DEFINED_AT = Date.parse('2026-01-01T00:00:00Z');

type FieldOverrides = Partial<Omit<Field, 'type' | 'options'>> & { options?: object };

/**
 * A whole FieldValue, or its shorthand: text or a day as a string, an amount (in the field's
 * currency, else USD) or a number unscaled, tags or photos as an array, on or off as a boolean.
 */
export type ValueInput = FieldValue | string | number | boolean | string[] | Photo[];
export type ValuesByLabel = Record<string, ValueInput>;

export interface ItemOverrides extends Partial<Omit<Item, 'values'>> {
  entries?: { day: string; values: ValuesByLabel; note?: string }[];
}

export function buildField(label: string, type: FieldType, overrides: FieldOverrides = {}): Field {
  const field = createField(label, getDefaultConfiguration(type), DEFINED_AT);
  return { ...field, ...overrides, options: { ...field.options, ...overrides.options } } as Field;
}

/** Adds the title field, labelled "Title". The category is repeatable if one of `fields` is. */
export function buildCategory(
  name: string,
  fields: Field[] = [],
  overrides: Partial<Category> = {},
): Category {
  return {
    id: createId(),
    name,
    icon: 'archive',
    color: '#3478F6',
    isRepeatable: fields.some(field => field.isRepeatable),
    fields: [createTitleField('Title', DEFINED_AT), ...fields],
    createdAt: DEFINED_AT,
    updatedAt: DEFINED_AT,
    ...overrides,
  };
}

export function getField(category: Category, label: string): Field {
  const field = category.fields.find(candidate => candidate.label === label);
  if (!field) {
    throw new Error(`Category ${category.name} has no field labelled ${label}`);
  }
  return field;
}

export function buildAmount(amount: number, currency = 'USD'): FieldValue {
  return { type: 'amount', scaled: Math.round(amount * 10 ** AMOUNT_SCALE), currency };
}

export function buildAlertDate(day: string, offsetsDays: AlertOffsetDays[]): FieldValue {
  return { type: 'alertDate', day, offsetsDays };
}

export function buildValue(field: Field, input: ValueInput): FieldValue {
  if (typeof input === 'object' && !Array.isArray(input)) {
    return input;
  }
  switch (field.type) {
    case 'text':
    case 'phone':
    case 'email':
    case 'url':
    case 'dropdown':
      return { type: field.type, text: String(input) };
    case 'tags':
      return { type: field.type, tags: input as string[] };
    case 'amount':
      return buildAmount(Number(input), field.options.currency ?? undefined);
    case 'number':
      return { type: field.type, scaled: Math.round(Number(input) * 10 ** NUMBER_SCALE) };
    case 'date':
      return { type: field.type, day: String(input) };
    case 'alertDate':
      return buildAlertDate(String(input), field.options.alertOffsetsDays);
    case 'photo':
      return { type: field.type, photos: input as Photo[] };
    case 'switch':
    case 'checkbox':
      return { type: field.type, isOn: Boolean(input) };
  }
}

export function buildValues(category: Category, valuesByLabel: ValuesByLabel): FieldValues {
  return Object.fromEntries(
    Object.entries(valuesByLabel).map(([label, input]) => {
      const field = getField(category, label);
      return [field.id, buildValue(field, input)];
    }),
  );
}

export function buildItemRecord(
  category: Category,
  valuesByLabel: ValuesByLabel,
  { entries = [], createdAt = DEFINED_AT, ...overrides }: ItemOverrides = {},
): ItemRecord {
  const item = {
    ...createItem(category.id, buildValues(category, valuesByLabel), createdAt),
    ...overrides,
  };
  return {
    ...item,
    entries: entries.map(({ day, values, note = '' }) => ({
      id: createId(),
      itemId: item.id,
      day,
      values: buildValues(category, values),
      note,
      createdAt,
      updatedAt: createdAt,
    })),
    changes: [],
  };
}

export async function insertCategory(
  { database }: OperationContext,
  ...parameters: Parameters<typeof buildCategory>
): Promise<Category> {
  const category = buildCategory(...parameters);
  await database.runTransaction(transaction => writeCategory(transaction, category));
  return category;
}

export function insertItemRecords(
  { database, services }: OperationContext,
  records: ItemRecord[],
): Promise<void> {
  return database.runTransaction(transaction =>
    writeItemRecords(transaction, records, services.clock.now()),
  );
}

/** The item is created at the clock's time unless `overrides` sets `createdAt`. */
export async function insertItem(
  context: OperationContext,
  category: Category,
  valuesByLabel: ValuesByLabel,
  overrides: ItemOverrides = {},
): Promise<ItemRecord> {
  const createdAt = context.services.clock.now();
  const record = buildItemRecord(category, valuesByLabel, { createdAt, ...overrides });
  await insertItemRecords(context, [record]);
  return record;
}

/** Writes a photo's file and thumbnail, ready for use in a photo value. */
export async function writePhoto(context: OperationContext, bytes?: Uint8Array): Promise<Photo> {
  const { fileSystem, clock } = context.services;
  const photo = { id: createId(), width: 400, height: 300, createdAt: clock.now() };
  const content = bytes ?? new TextEncoder().encode(photo.id);
  await createPhotoDirectories(context);
  await fileSystem.writeBytes(getPhotoPath(fileSystem.dataDirectory, photo.id), content);
  await fileSystem.writeBytes(getThumbnailPath(fileSystem.dataDirectory, photo.id), content);
  return photo;
}
