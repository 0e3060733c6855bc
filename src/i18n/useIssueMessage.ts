import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { ValidationIssue } from '../domain/validation';
import { translateIssue } from './translateIssue';

export function useIssueMessage(): (issue: ValidationIssue) => string {
  const { t } = useTranslation();
  return useCallback(issue => translateIssue(t, issue), [t]);
}
