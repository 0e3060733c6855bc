import { getCategoryById } from '../../src/domain/category';
import { getRequired, indexById } from '../../src/domain/collections';
import { listEntryFields, pickValues } from '../../src/domain/history/entryContent';
import {
  createEntryDateField,
  createEntryNoteField,
} from '../../src/domain/history/entryProperties';
import { isRestorableValue } from '../../src/domain/history/restorableValue';
import { deleteEntry } from '../../src/features/history/operations/deleteEntry';
import { restoreEntry } from '../../src/features/history/operations/restoreEntry';
import { saveEntry } from '../../src/features/history/operations/saveEntry';
import { setEntryValue } from '../../src/features/history/operations/setEntryValue';
import { duplicateItem } from '../../src/features/items/operations/duplicateItem';
import { saveItem } from '../../src/features/items/operations/saveItem';
import { setItemValue } from '../../src/features/items/operations/setItemValue';
import { createValue, editValues, pickDay } from './randomValues';
import { listActiveItems, type Step } from './step';

/** Both properties are undefined if no item is active. */
function pickItem({ random, state }: Step) {
  const item = random.pickElement(listActiveItems(state));
  return { item, category: item && getCategoryById(state.categories, item.categoryId) };
}

export async function createRandomItem(step: Step) {
  const category = step.random.pickElement(step.state.categories);
  if (!category) return;
  const values = await editValues(step, category.fields);
  await saveItem(step.context, { categoryId: category.id, values });
}

export async function editRandomItem(step: Step) {
  const { item, category } = pickItem(step);
  if (!item) return;
  await saveItem(step.context, {
    itemId: item.id,
    categoryId: category.id,
    baseValues: item.values,
    values: await editValues(step, category.fields, item.values),
  });
}

export async function duplicateRandomItem(step: Step) {
  const { item, category } = pickItem(step);
  if (!item) return;
  const values = await editValues(step, category.fields, item.values);
  await duplicateItem(step.context, { sourceItemId: item.id, values });
}

export async function setRandomValue(step: Step) {
  const { item, category } = pickItem(step);
  if (!item) return;
  const field = step.random.pickElement(category.fields.filter(({ type }) => type !== 'photo'));
  const value = step.random.getBoolean(70) ? await createValue(step, field) : null;
  if (isRestorableValue(category, field, value)) {
    await setItemValue(step.context, { itemId: item.id, fieldId: field.id, value });
  }
}

export async function restoreRandomEntryValue(step: Step) {
  const { context, random, state } = step;
  const changes = listActiveItems(state).flatMap(({ categoryId, changes: itemChanges }) =>
    itemChanges.filter(({ entry }) => entry).map(change => ({ ...change, categoryId })),
  );
  const change = random.pickElement(changes);
  if (!change?.entry) return;
  const { categoryId, entry, fieldId, oldValue: value } = change;
  const category = getCategoryById(state.categories, categoryId);
  const fields = [...category.fields, createEntryDateField('Date'), createEntryNoteField('Note')];
  if (isRestorableValue(category, getRequired(indexById(fields), fieldId), value)) {
    await setEntryValue(context, { entryId: entry.id, fieldId, value });
  }
}

export async function addRandomEntry(step: Step) {
  const { item, category } = pickItem(step);
  if (!category?.isRepeatable) return;
  const alertFields = category.fields.filter(({ type }) => type === 'alertDate');
  const baseValues = pickValues(item.values, alertFields);
  await saveEntry(step.context, {
    itemId: item.id,
    day: pickDay(step),
    values: await editValues(step, listEntryFields(category, {})),
    note: '',
    alertDateEdit: { baseValues, values: await editValues(step, alertFields, baseValues) },
  });
}

export async function editRandomEntry(step: Step) {
  const { item, category } = pickItem(step);
  const entry = step.random.pickElement(item?.entries ?? []);
  if (!entry) return;
  await saveEntry(step.context, {
    itemId: item.id,
    entryId: entry.id,
    day: step.random.getBoolean() ? entry.day : pickDay(step),
    values: await editValues(step, listEntryFields(category, entry.values), entry.values),
    note: 'Edited',
  });
}

export async function deleteRandomEntry(step: Step) {
  const entry = step.random.pickElement(pickItem(step).item?.entries ?? []);
  if (entry) step.deletedEntries.push(await deleteEntry(step.context, entry.id));
}

export async function undoEntryDeletion({ context, deletedEntries }: Step) {
  const entry = deletedEntries.pop();
  if (entry) await restoreEntry(context, entry);
}
