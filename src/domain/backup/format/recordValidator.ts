import { type Category, getTitleField } from '../../category';
import { AppError } from '../../errors';
import { type FieldValues, listPhotos } from '../../fieldValue';
import { isEntryPropertyId } from '../../history/entryProperties';
import type { ItemRecord } from '../../item';
import { normalizeTags } from '../../tags';
import { getNameKey } from '../../text';
import { validateItemValue, validateValue } from '../../validateValue';
import type { Definitions } from '../definitions';
import type { DataRecord } from './dataRecord';
import type { BackupHeader } from './headerRecord';
import type { BackupCounts } from './manifest';

/** Everything in `data.json` except the items, which stay on disk. */
export interface BackupContents {
  header: BackupHeader;
  definitions: Definitions;
  photoIds: string[];
  counts: BackupCounts;
}

export interface RecordValidator {
  /** Takes the records in file order. */
  addRecord(record: DataRecord): void;
  getContents(): BackupContents;
}

function assertRule(isSatisfied: boolean, rule: string): asserts isSatisfied {
  if (!isSatisfied) {
    throw new AppError('backupInvalidRecords', { rule });
  }
}

function assertValidValues(category: Category, values: FieldValues): void {
  for (const [fieldId, value] of Object.entries(values)) {
    assertRule(
      category.fields.some(field => field.id === fieldId && field.type === value.type),
      'A value must have the type of a field of its category',
    );
    assertRule(validateValue(value) === null, 'A value must satisfy the rules of its type');
    assertRule(
      value.type !== 'tags' || normalizeTags(value.tags).length === value.tags.length,
      'Tags must be distinct',
    );
  }
}

/**
 * Ignores the options and flags of fields, because stored values outlive a change to them: a field
 * can become required, lose a choice, allow fewer photos or stop repeating.
 */
function assertValidItem(category: Category, item: ItemRecord): void {
  const titleField = getTitleField(category);
  assertValidValues(category, item.values);
  assertRule(
    validateItemValue(category, titleField, item.values[titleField.id]) === null,
    'An item must have a valid title',
  );
  for (const entry of item.entries) {
    assertValidValues(category, entry.values);
    assertRule(listPhotos(entry.values).length === 0, 'An entry must have no photos');
  }
  for (const change of item.changes) {
    assertRule(
      isEntryPropertyId(change.fieldId)
        ? change.entry !== undefined
        : category.fields.some(field => field.id === change.fieldId),
      'A change must refer to a field of its category or to a property of an entry',
    );
  }
}

/** Checks the rules that span records. Tabs and statistics may refer to deleted fields. */
export function createRecordValidator(): RecordValidator {
  const definitions: Definitions = { categories: [], tabs: [], statistics: [] };
  const categoriesById = new Map<string, Category>();
  const categoryNameKeys = new Set<string>();
  const recordIds = new Set<string>();
  const photoIds: string[] = [];
  let header: BackupHeader | undefined;
  let itemCount = 0;

  function registerId({ id }: { id: string }): void {
    assertRule(!recordIds.has(id), 'Ids must be unique');
    recordIds.add(id);
  }

  function addCategory(category: Category): void {
    const nameKey = getNameKey(category.name);
    assertRule(!categoryNameKeys.has(nameKey), 'Category names must be unique');
    categoryNameKeys.add(nameKey);
    category.fields.forEach(registerId);
    categoriesById.set(category.id, category);
    definitions.categories.push(category);
  }

  function addItem(item: ItemRecord): void {
    const category = categoriesById.get(item.categoryId);
    assertRule(category !== undefined, 'An item must follow its category');
    assertValidItem(category, item);
    for (const photo of listPhotos(item.values)) {
      registerId(photo);
      photoIds.push(photo.id);
    }
    itemCount += 1;
  }

  function addRecord({ kind, content }: DataRecord): void {
    assertRule((kind === 'header') === (header === undefined), 'Only the first record is a header');
    if (kind === 'header') {
      header = content;
      return;
    }
    registerId(content);
    switch (kind) {
      case 'category':
        addCategory(content);
        break;
      case 'savedTab':
        definitions.tabs.push(content);
        break;
      case 'customStat':
        definitions.statistics.push(content);
        break;
      case 'item':
        addItem(content);
        break;
    }
  }

  function getContents(): BackupContents {
    assertRule(header !== undefined, 'The first record must be a header');
    const counts = { categories: categoriesById.size, items: itemCount, photos: photoIds.length };
    return { header, definitions, photoIds, counts };
  }

  return { addRecord, getContents };
}
