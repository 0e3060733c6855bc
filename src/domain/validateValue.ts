import { isCalendarDay } from './calendarDay';
import { type Category, getTitleField } from './category';
import { AppError } from './errors';
import { canBeRequired, currencySchema, type Field } from './field';
import type { FieldValue, FieldValues } from './fieldValue';
import {
  MAX_LABEL_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_TAG_COUNT,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from './limits';
import { isValidEmail, isValidPhone, isValidUrl } from './links';
import { exceedsLength } from './text';
import { validateLength, type ValidationCode, type ValidationIssue } from './validation';

function checkRule(isSatisfied: boolean, code: ValidationCode): ValidationIssue | null {
  return isSatisfied ? null : { code };
}

function checkCount(count: number, max: number, code: ValidationCode): ValidationIssue | null {
  return count > max ? { code, params: { max } } : null;
}

/** Applies the rules that hold for every stored value, whatever its field's current options. */
export function validateValue(value: FieldValue): ValidationIssue | null {
  switch (value.type) {
    case 'text':
      return validateLength(value.text, MAX_TEXT_LENGTH);
    case 'dropdown':
      return validateLength(value.text, MAX_LABEL_LENGTH);
    case 'phone':
      return checkRule(isValidPhone(value.text), 'invalidPhone');
    case 'email':
      return (
        validateLength(value.text, MAX_TEXT_LENGTH) ??
        checkRule(isValidEmail(value.text), 'invalidEmail')
      );
    case 'url':
      return (
        validateLength(value.text, MAX_TEXT_LENGTH) ??
        checkRule(isValidUrl(value.text), 'invalidUrl')
      );
    case 'tags':
      return value.tags.some(tag => exceedsLength(tag, MAX_LABEL_LENGTH))
        ? { code: 'tagTooLong', params: { max: MAX_LABEL_LENGTH } }
        : checkCount(value.tags.length, MAX_TAG_COUNT, 'tooManyTags');
    case 'amount':
      return (
        checkRule(value.scaled >= 0, 'negativeAmount') ??
        checkRule(currencySchema.validate(value.currency), 'invalidCurrency')
      );
    case 'date':
    case 'alertDate':
      return checkRule(isCalendarDay(value.day), 'invalidDate');
    case 'photo':
      return checkCount(value.photos.length, MAX_PHOTO_COUNT, 'tooManyPhotos');
    case 'number':
    case 'switch':
    case 'checkbox':
      return null;
  }
}

/** Adds the rules that depend on the field: required fields and the title's length. */
export function validateItemValue(
  category: Category,
  field: Field,
  value: FieldValue | null | undefined,
): ValidationIssue | null {
  if (!value) {
    return field.isRequired && canBeRequired(field.type) ? { code: 'required' } : null;
  }
  if (value.type === 'text' && field.id === getTitleField(category).id) {
    return validateLength(value.text, MAX_TITLE_LENGTH);
  }
  return validateValue(value);
}

/** Guards a write. Editors report the same issues beside their inputs before they save. */
export function assertValidItemValues(category: Category, values: FieldValues): void {
  const invalidField = category.fields.find(field =>
    validateItemValue(category, field, values[field.id]),
  );
  if (invalidField) {
    throw new AppError('invalidValue', { label: invalidField.label });
  }
}
