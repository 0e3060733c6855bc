import type { BackupErrorCode } from './backup/errorCodes';
import type { CsvErrorCode } from './csv/errorCodes';

/** Trailing comments name the `params` that each code's message interpolates. */
export type ErrorCode =
  | 'unexpected'
  | 'cancelled'
  | 'storageFull'
  | 'newerDatabase'
  | 'itemNotFound'
  | 'categoryNotFound'
  | 'entryNotFound'
  | 'tabNotFound'
  | 'invalidValue' // label
  | 'categoryNameTaken' // name
  | 'categoryHasItems'
  | 'fieldHasValues' // label
  | 'tooManyFields' // max
  | 'tooManyChoices' // max
  | 'tooManyTags' // max
  | 'cameraUnavailable'
  | 'photoAccessDenied'
  | 'photoUnreadable'
  | 'linkUnavailable'
  | 'pdfTooManyItems' // max
  | 'pdfTimeout'
  | 'pdfFailed'
  | BackupErrorCode
  | CsvErrorCode;

export type MessageParams = Record<string, string | number>;

/** The serializable form of an error, from which the user's message is translated. */
export interface ErrorDetails {
  code: ErrorCode;
  params: MessageParams;
}

/** A failure that the user must be told about in their own language. */
export class AppError extends Error implements ErrorDetails {
  readonly code: ErrorCode;
  readonly params: MessageParams;

  constructor(code: ErrorCode, params: MessageParams = {}, options?: ErrorOptions) {
    super(`${code} ${JSON.stringify(params)}`, options);
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}

/** Native errors have a `code` too, but never `params`. */
function isErrorDetails(error: unknown): error is ErrorDetails {
  return typeof error === 'object' && error !== null && 'code' in error && 'params' in error;
}

export function toErrorDetails(error: unknown): ErrorDetails {
  return isErrorDetails(error)
    ? { code: error.code, params: error.params }
    : { code: 'unexpected', params: {} };
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return toErrorDetails(error).code === code;
}
