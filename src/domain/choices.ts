import type { Condition } from './condition';
import { MAX_CHOICE_COUNT, MAX_LABEL_LENGTH } from './limits';
import { validateUniqueText } from './uniqueText';
import type { ValidationIssue } from './validation';

/** Maps a choice's stored text to its new text. A field's renames apply simultaneously. */
export interface ChoiceRename {
  from: string;
  to: string;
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

/** Returns `condition` itself unless it selects a renamed choice of the field. */
export function renameConditionChoice(
  condition: Condition,
  fieldId: string,
  renames: readonly ChoiceRename[],
): Condition {
  if (condition.operator !== 'equals' || condition.fieldId !== fieldId) {
    return condition;
  }
  const { value } = condition;
  const rename = value.type === 'dropdown' && renames.find(({ from }) => from === value.text);
  return rename ? { ...condition, value: { type: 'dropdown', text: rename.to } } : condition;
}
