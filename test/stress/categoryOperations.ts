import { type Category, createField } from '../../src/domain/category';
import {
  applyFieldEdit,
  type CategoryEdit,
  createBlankCategory,
  createCategoryEdit,
  listRepeatableCandidates,
  removeField,
  setCategoryRepeatable,
  setRepeatableFields,
} from '../../src/domain/categoryEdit';
import {
  canBeRepeatable,
  type Field,
  FIELD_TYPES,
  getDefaultConfiguration,
} from '../../src/domain/field';
import {
  changeFieldType,
  createFieldEdit,
  type FieldEdit,
  getChoices,
  renameChoice,
  setChoices,
} from '../../src/domain/fieldEdit';
import { deleteCategory } from '../../src/features/categories/operations/deleteCategory';
import { saveCategory } from '../../src/features/categories/operations/saveCategory';
import { getUnusedName } from './randomValues';
import { listIds, type Step } from './step';

/** Few names, so that a rename often reuses the name of a removed choice. */
const CHOICES = ['New', 'new', 'Used', '중고', '新品'];

function pickField({ random }: Step, category: Category, type?: Field['type']) {
  return random.pickElement(category.fields.slice(1).filter(field => !type || field.type === type));
}

/** The editor saves no dropdown without a choice. */
function addFirstChoice(edit: FieldEdit): FieldEdit {
  const lacksChoices = edit.field.type === 'dropdown' && getChoices(edit.field).length === 0;
  return lacksChoices ? setChoices(edit, ['new']) : edit;
}

/** The label is the type's name, so that a move finds matching fields. */
function addField({ context, random }: Step, edit: CategoryEdit): CategoryEdit {
  const type = random.pickElement(FIELD_TYPES);
  const labels = edit.category.fields.map(({ label }) => label);
  const configuration = {
    ...getDefaultConfiguration(type),
    isRequired: random.getBoolean(10),
    isRepeatable: canBeRepeatable(type) && random.getBoolean(),
  };
  const field = createField(
    getUnusedName(type, labels),
    configuration,
    context.services.clock.now(),
  );
  return applyFieldEdit(edit, addFirstChoice(createFieldEdit(field)));
}

function deleteField(step: Step, edit: CategoryEdit): CategoryEdit {
  const field = pickField(step, edit.category);
  return field ? removeField(edit, field.id) : edit;
}

function retypeField(step: Step, edit: CategoryEdit): CategoryEdit {
  const field = pickField(step, edit.category);
  if (!field) return edit;
  const fieldEdit = createFieldEdit(field, edit.choiceRenames[field.id]);
  const type = step.random.pickElement(FIELD_TYPES);
  return applyFieldEdit(edit, addFirstChoice(changeFieldType(fieldEdit, type, fieldEdit)));
}

/** Removes some choices, reverses the others, adds one and renames one. */
function editChoices(step: Step, edit: CategoryEdit): CategoryEdit {
  const { random } = step;
  const field = pickField(step, edit.category, 'dropdown');
  if (!field) return edit;
  const choices = random.pickSubset(getChoices(field)).reverse();
  choices.push(getUnusedName(random.pickElement(CHOICES), choices));
  const fieldEdit = setChoices(createFieldEdit(field, edit.choiceRenames[field.id]), choices);
  const to = getUnusedName(random.pickElement(CHOICES), choices);
  return applyFieldEdit(edit, renameChoice(fieldEdit, { from: random.pickElement(choices), to }));
}

function toggleStatisticsDate(step: Step, edit: CategoryEdit): CategoryEdit {
  const field = pickField(step, edit.category, 'date');
  if (field?.type !== 'date') return edit;
  const options = { isStatisticsDate: !field.options.isStatisticsDate };
  return applyFieldEdit(edit, createFieldEdit({ ...field, options }));
}

function changeRepeatability({ random }: Step, edit: CategoryEdit): CategoryEdit {
  const fieldIds = listIds(random.pickSubset(listRepeatableCandidates(edit.category), 70));
  const category = setRepeatableFields(edit.category, fieldIds);
  return { ...edit, category: setCategoryRepeatable(category, random.getBoolean(75)) };
}

const EDITOR_ACTIONS = [
  addField,
  deleteField,
  retypeField,
  editChoices,
  toggleStatisticsDate,
  changeRepeatability,
];

export async function createRandomCategory(step: Step) {
  const { context, random, state } = step;
  const category = createBlankCategory('Name', state.categories, context.services.clock.now());
  const names = state.categories.map(({ name }) => name);
  let edit = createCategoryEdit({ ...category, name: getUnusedName('Things', names) });
  for (let fieldCount = random.getInteger(0, 8); fieldCount > 0; fieldCount--) {
    edit = addField(step, edit);
  }
  await saveCategory(context, edit);
}

export async function editRandomCategory(step: Step) {
  const { context, random, state } = step;
  const category = random.pickElement(state.categories);
  if (!category) return;
  let edit = createCategoryEdit(category);
  for (let actionCount = random.getInteger(1, 3); actionCount > 0; actionCount--) {
    edit = random.pickElement(EDITOR_ACTIONS)(step, edit);
  }
  await saveCategory(context, edit);
}

export async function deleteRandomCategory({ context, random, state }: Step) {
  const category = random.pickElement(state.categories);
  if (category) await deleteCategory(context, category.id);
}
