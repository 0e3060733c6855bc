import type { TFunction } from 'i18next';

import { toErrorDetails } from '../domain/errors';

/** `error` is a thrown value or an endpoint's ErrorDetails. */
export function translateError(t: TFunction, error: unknown): string {
  const { code, params } = toErrorDetails(error);
  return t(`errors.${code}`, { ...params });
}
