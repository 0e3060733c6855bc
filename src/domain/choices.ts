import type { Condition } from './condition';
import type { FieldValue } from './fieldValue';
import { MAX_CHOICE_COUNT, MAX_LABEL_LENGTH } from './limits';
import type { SavedTab } from './savedTab';
import { validateUniqueText } from './uniqueText';
import type { ValidationIssue } from './validation';

/** Maps a choice's stored text to its new text. A field's renames apply simultaneously. */
export interface ChoiceRename {
  from: string;
  to: string;
}

export interface FieldRenames {
  fieldId: string;
  renames: readonly ChoiceRename[];
}

/** Validates `text` as one more choice beside `otherChoices`. */
export function validateChoice(
  text: string,
  otherChoices: readonly string[],
): ValidationIssue | null {
  return otherChoices.length >= MAX_CHOICE_COUNT
    ? { code: 'tooManyChoices', params: { max: MAX_CHOICE_COUNT } }
    : validateUniqueText(text, otherChoices, MAX_LABEL_LENGTH, 'choiceTaken');
}

/** Composes `rename` with the earlier `renames`, so that each `from` remains a stored text. */
export function appendRename(
  renames: readonly ChoiceRename[],
  rename: ChoiceRename,
): ChoiceRename[] {
  const isStoredText = !renames.some(({ from, to }) => from === rename.from || to === rename.from);
  const composedRenames = isStoredText
    ? [...renames, rename]
    : renames.map(({ from, to }) => ({ from, to: to === rename.from ? rename.to : to }));
  return composedRenames.filter(({ from, to }) => from !== to);
}

/** Returns the choices that were added or removed, or whose index changed. */
export function listMovedChoices(
  oldChoices: readonly string[],
  newChoices: readonly string[],
): string[] {
  return [...new Set([...oldChoices, ...newChoices])].filter(
    choice => oldChoices.indexOf(choice) !== newChoices.indexOf(choice),
  );
}

export function applyRenames(choice: string, renames: readonly ChoiceRename[]): string {
  return renames.find(({ from }) => from === choice)?.to ?? choice;
}

/** Returns `value` itself unless it is a renamed choice. */
export function renameValue(value: FieldValue, renames: readonly ChoiceRename[]): FieldValue {
  if (value.type !== 'dropdown') return value;
  const text = applyRenames(value.text, renames);
  return text === value.text ? value : { ...value, text };
}

function renameCondition(condition: Condition, { fieldId, renames }: FieldRenames): Condition {
  if (condition.operator !== 'equals' || condition.fieldId !== fieldId) return condition;
  const value = renameValue(condition.value, renames);
  return value === condition.value ? condition : { ...condition, value };
}

/** Returns `tab` itself unless it selects a renamed choice. */
export function renameTabChoices(tab: SavedTab, fieldRenames: FieldRenames): SavedTab {
  const conditions = tab.conditions.map(condition => renameCondition(condition, fieldRenames));
  const isUnchanged = conditions.every((condition, index) => condition === tab.conditions[index]);
  return isUnchanged ? tab : { ...tab, conditions };
}
