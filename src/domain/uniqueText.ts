import { cleanText, getNameKey } from './text';
import { validateRequiredText, type ValidationCode, type ValidationIssue } from './validation';

/** Validates a typed name. It reports `takenCode` if one of `otherTexts` has the same name key. */
export function validateUniqueText(
  typedText: string,
  otherTexts: readonly string[],
  maxLength: number,
  takenCode: ValidationCode,
): ValidationIssue | null {
  const text = cleanText(typedText);
  const issue = validateRequiredText(text, maxLength);
  if (issue) {
    return issue;
  }
  const key = getNameKey(text);
  return otherTexts.some(otherText => getNameKey(otherText) === key) ? { code: takenCode } : null;
}
