import type { TFunction } from 'i18next';

import type { ValidationIssue } from '../domain/validation';

export function translateIssue(t: TFunction, { code, params }: ValidationIssue): string {
  return t(`validation.${code}`, { ...params });
}
