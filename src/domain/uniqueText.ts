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

/** Cuts `name` to `maxLength`, and numbers it, as in "Books (2)", if `usedKeys` has its name key. */
export function findUnusedName(
  name: string,
  usedKeys: ReadonlySet<string>,
  maxLength: number,
): string {
  // A code point takes at most two code units.
  const characters = [...name.slice(0, maxLength * 2)];
  for (let number = 1; ; number++) {
    const suffix = number === 1 ? '' : ` (${number})`;
    const baseName = characters.slice(0, maxLength - suffix.length).join('');
    const candidate = baseName.trimEnd() + suffix;
    if (!usedKeys.has(getNameKey(candidate))) {
      return candidate;
    }
  }
}
