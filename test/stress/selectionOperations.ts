import type { FieldValues } from '../../src/domain/fieldValue';
import {
  DROP_FIELD,
  type FieldOverrides,
  listCandidateFields,
  NEW_FIELD,
  setFieldOverride,
} from '../../src/domain/move/fieldOverrides';
import { moveItems } from '../../src/features/move/operations/moveItems';
import { addTags } from '../../src/features/selection/operations/addTags';
import { deleteItemsPermanently } from '../../src/features/trash/operations/deleteItemsPermanently';
import { restoreItems } from '../../src/features/trash/operations/restoreItems';
import { trashItems } from '../../src/features/trash/operations/trashItems';
import { listActiveItems, listIds, type Step, type StoredState } from './step';

function selectActiveItems({ random, state }: Step): string[] {
  return listIds(random.pickSubset(listActiveItems(state), 20));
}

function selectTrashedItems({ random, state }: Step): string[] {
  return listIds(random.pickSubset(state.items.filter(item => item.deletedAt !== null)));
}

export async function tagRandomItems(step: Step) {
  await addTags(step.context, {
    itemIds: selectActiveItems(step),
    tags: [step.random.pickElement(['TEA', 'camping', '우 유'])],
    newFieldLabel: step.random.pickElement(['tags', null]),
  });
}

export function trashRandomItems(step: Step) {
  return trashItems(step.context, selectActiveItems(step));
}

export function restoreRandomItems(step: Step) {
  return restoreItems(step.context, selectTrashedItems(step));
}

export function purgeRandomItems(step: Step) {
  return deleteItemsPermanently(step.context, selectTrashedItems(step));
}

/** Ignores what a move may change: field ids, the case of a choice and switches that are off. */
function serializeValues(values: FieldValues): string[] {
  return Object.values(values)
    .filter(value => !('isOn' in value) || value.isOn)
    .map(value => JSON.stringify(value).toLowerCase())
    .sort();
}

function listItemContents({ items }: StoredState) {
  return items.map(({ values, entries, changes, deletedAt }) => ({
    values: serializeValues(values),
    entries: entries.map(entry => ({ ...entry, values: serializeValues(entry.values) })),
    changeIds: listIds(changes),
    deletedAt,
  }));
}

export async function moveRandomItems({ context, random, state }: Step) {
  const target = random.pickElement(state.categories);
  if (!target) return;
  let overrides: FieldOverrides = {};
  for (const sourceCategory of random.pickSubset(state.categories, 30)) {
    for (const field of random.pickSubset(sourceCategory.fields.slice(1), 20)) {
      const candidateIds = listIds(listCandidateFields(field, target));
      const destination = random.pickElement([...candidateIds, NEW_FIELD, DROP_FIELD]);
      overrides = setFieldOverride(overrides, { sourceCategory, fieldId: field.id, destination });
    }
  }
  const itemIds = listIds(random.pickSubset(state.items, 20));
  await moveItems(context, { itemIds, targetCategoryId: target.id, overrides });

  if (Object.values(overrides).includes(DROP_FIELD)) return;
  return (newState: StoredState) =>
    expect(listItemContents(newState)).toEqual(listItemContents(state));
}
