import { type Category, getTitleField, isStatisticsDateField } from '../../category';
import { indexById } from '../../collections';
import { AppError } from '../../errors';
import type { Field } from '../../field';
import {
  MAX_CARD_FIELD_COUNT,
  MAX_FIELD_COUNT,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
} from '../../limits';
import { uniteChoices } from './mergeChoices';
import { renameConflicts } from './renameConflicts';
import { uniteById } from './uniteById';

/** A flag that only `maxCount` fields of a category can have. */
interface LimitedFlag {
  maxCount: number;
  isSet: (field: Field) => boolean;
  clear: (field: Field) => Field;
}

export function clearStatisticsDate(field: Field): Field {
  return field.type === 'date' ? { ...field, options: { isStatisticsDate: false } } : field;
}

const LIMITED_FLAGS: readonly LimitedFlag[] = [
  {
    maxCount: MAX_CARD_FIELD_COUNT,
    isSet: field => field.isShownOnCard,
    clear: field => ({ ...field, isShownOnCard: false }),
  },
  { maxCount: 1, isSet: isStatisticsDateField, clear: clearStatisticsDate },
];

/** The fields that already have the flag in `localFields` are the last to lose it. */
function limitFlag(fields: Field[], localFields: readonly Field[], flag: LimitedFlag): Field[] {
  const localIds = new Set(localFields.filter(flag.isSet).map(field => field.id));
  const flaggedFields = fields.filter(flag.isSet);
  const excessFields = [
    ...flaggedFields.filter(field => localIds.has(field.id)),
    ...flaggedFields.filter(field => !localIds.has(field.id)),
  ].slice(flag.maxCount);
  return fields.map(field => (excessFields.includes(field) ? flag.clear(field) : field));
}

/** Adjusts `mergedFields`, which are to replace those of `local`, to the rules of a category. */
export function fitFields(local: Category, mergedFields: readonly Field[]): Field[] {
  if (mergedFields.length > MAX_FIELD_COUNT) {
    throw new AppError('backupTooManyFields', { name: local.name, max: MAX_FIELD_COUNT });
  }
  return LIMITED_FLAGS.reduce(
    (fields, flag) => limitFlag(fields, local.fields, flag),
    renameConflicts(mergedFields, local.fields, 'label', MAX_LABEL_LENGTH),
  );
}

/** A field never changes type here, because local values can depend on it. */
function mergeField(local: Field, incoming: Field | undefined): Field {
  if (incoming?.type !== local.type) return local;
  const [newer, older] =
    incoming.updatedAt > local.updatedAt ? [incoming, local] : [local, incoming];
  return newer.type === 'dropdown' && older.type === 'dropdown'
    ? uniteChoices(newer, older)
    : newer;
}

/** Fields that only an older backup has were deleted since: they return only if a value needs them. */
function mergeCategory(local: Category, incoming: Category): Category {
  const incomingFields = indexById(incoming.fields);
  const fields = local.fields.map(field => mergeField(field, incomingFields.get(field.id)));

  if (incoming.updatedAt > local.updatedAt) {
    const fieldsById = indexById(fields);
    const orderedFields = [
      ...incoming.fields.map(field => fieldsById.get(field.id) ?? field),
      ...fields.filter(field => !incomingFields.has(field.id)),
    ];
    return { ...incoming, fields: fitFields(local, orderedFields) };
  }
  const isUnchanged = fields.every((field, index) => field === local.fields[index]);
  return isUnchanged ? local : { ...local, fields: fitFields(local, fields) };
}

/** The app never moves a field to another category, and never replaces a title field. */
function assertSameFieldOwners(locals: readonly Category[], incomings: readonly Category[]): void {
  const localById = indexById(locals);
  const ownerIds = new Map(locals.flatMap(({ id, fields }) => fields.map(field => [field.id, id])));
  for (const incoming of incomings) {
    const local = localById.get(incoming.id) ?? incoming;
    const hasForeignField = incoming.fields.some(
      field => (ownerIds.get(field.id) ?? incoming.id) !== incoming.id,
    );
    if (hasForeignField || getTitleField(local).id !== getTitleField(incoming).id) {
      throw new AppError('backupInvalidRecords', { categoryId: incoming.id });
    }
  }
}

export function mergeCategories(
  locals: readonly Category[],
  incomings: readonly Category[],
): Category[] {
  assertSameFieldOwners(locals, incomings);
  const categories = uniteById(locals, incomings, { mergeBoth: mergeCategory });
  return renameConflicts(categories, locals, 'name', MAX_NAME_LENGTH);
}
