import { useState } from 'react';

import type { Category } from '../../../domain/category';
import type { HistorySummary } from '../operations/getHistorySummary';

/** Selects one of the fields that have changes. A null `fieldId` selects all of them. */
export function useChangeFilter(
  category: Category,
  { changeCounts }: HistorySummary,
  initialFieldId: string | null = null,
) {
  const [fieldId, setFieldId] = useState(initialFieldId);
  const changedFields = category.fields.filter(field => field.id in changeCounts);
  const changeCount = Object.entries(changeCounts)
    .filter(([id]) => fieldId === null || id === fieldId)
    .reduce((sum, [, count]) => sum + count, 0);
  return { changedFields, fieldId, setFieldId, changeCount };
}
