import { type Category, categorySchema } from './category';
import { AppError } from './errors';
import type { Field } from './field';
import { MAX_CHOICE_COUNT, MAX_FIELD_COUNT, MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from './limits';
import { validateUniqueText } from './uniqueText';
import type { ValidationIssue } from './validation';

/** `categories` can include the stored version of `category`. */
export function validateCategoryName(
  category: Category,
  categories: readonly Category[],
): ValidationIssue | null {
  const otherNames = categories.filter(({ id }) => id !== category.id).map(({ name }) => name);
  return validateUniqueText(category.name, otherNames, MAX_NAME_LENGTH, 'nameTaken');
}

/** An unchanged label is valid, since Merge can add a field whose label is already in use. */
export function validateFieldLabel(field: Field, category: Category): ValidationIssue | null {
  if (category.fields.some(({ id, label }) => id === field.id && label === field.label)) {
    return null;
  }
  const otherLabels = category.fields.filter(({ id }) => id !== field.id).map(({ label }) => label);
  return validateUniqueText(field.label, otherLabels, MAX_LABEL_LENGTH, 'labelTaken');
}

/** Guards a write. The editor reports the same issues beside its inputs before it saves. */
export function assertValidCategory(category: Category, categories: readonly Category[]): void {
  if (validateCategoryName(category, categories)?.code === 'nameTaken') {
    throw new AppError('categoryNameTaken', { name: category.name });
  }
  if (category.fields.length > MAX_FIELD_COUNT) {
    throw new AppError('tooManyFields', { max: MAX_FIELD_COUNT });
  }
  if (category.fields.some(exceedsChoiceLimit)) {
    throw new AppError('tooManyChoices', { max: MAX_CHOICE_COUNT });
  }
  if (!categorySchema.safeParse(category).success) {
    throw new AppError('invalidValue', { label: category.name });
  }
}

function exceedsChoiceLimit(field: Field): boolean {
  return field.type === 'dropdown' && field.options.choices.length > MAX_CHOICE_COUNT;
}
