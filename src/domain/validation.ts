import type { MessageParams } from './errors';
import { exceedsLength } from './text';

/** Trailing comments name the `params` that each code's message interpolates. */
export type ValidationCode =
  | 'required'
  | 'tooLong' // max
  | 'invalidEmail'
  | 'invalidUrl'
  | 'invalidPhone'
  | 'invalidDate'
  | 'invalidNumber'
  | 'invalidCurrency'
  | 'ambiguousNumber' // asInteger, asFraction: the two readings, spelled unambiguously
  | 'tooManyDecimals' // max
  | 'tooManyDigits' // max: digits before the decimal mark
  | 'negativeAmount'
  | 'tagTooLong' // max
  | 'tooManyTags' // max
  | 'tooManyPhotos' // max
  | 'nameTaken'
  | 'labelTaken'
  | 'choiceTaken'
  | 'noChoices'
  | 'tooManyChoices' // max
  | 'reversedRange'
  | 'integerOutOfRange'; // min, max

/** A problem with one input, shown beside that input. */
export interface ValidationIssue {
  code: ValidationCode;
  params?: MessageParams;
}

export type ParseResult<Value> =
  { isValid: true; value: Value } | { isValid: false; issue: ValidationIssue };

export function acceptValue<Value>(value: Value): ParseResult<Value> {
  return { isValid: true, value };
}

export function rejectValue(issue: ValidationIssue): ParseResult<never> {
  return { isValid: false, issue };
}

export function validateLength(text: string, max: number): ValidationIssue | null {
  return exceedsLength(text, max) ? { code: 'tooLong', params: { max } } : null;
}

/** Validates a name or label that has been through `cleanText`. */
export function validateRequiredText(text: string, max: number): ValidationIssue | null {
  return text === '' ? { code: 'required' } : validateLength(text, max);
}
