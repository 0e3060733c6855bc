import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '../../../domain/category';
import { listLoggedFields } from '../describeChange';
import type { HistorySummary } from '../operations/getHistorySummary';

/** Selects one of the fields that have changes. A null `fieldId` selects all of them. */
export function useChangeFilter(
  category: Category,
  { changeCounts }: HistorySummary,
  initialFieldId: string | null = null,
) {
  const { t } = useTranslation();
  const [fieldId, setFieldId] = useState(initialFieldId);
  const changedFields = listLoggedFields(t, category).filter(field => field.id in changeCounts);
  const changeCount = Object.entries(changeCounts)
    .filter(([id]) => fieldId === null || id === fieldId)
    .reduce((sum, [, count]) => sum + count, 0);
  return { changedFields, fieldId, setFieldId, changeCount };
}
