import { useState } from 'react';

import type { Category } from '../../../domain/category';
import { isNumericField } from '../../../domain/statistics/measure';
import type { HistorySummary } from '../operations/getHistorySummary';

/** Selects the field that the chart plots and the rows emphasize, among those with values. */
export function useTrendField(
  category: Category,
  { entryFieldIds }: HistorySummary,
  initialFieldId?: string,
) {
  const [fieldId, setTrendFieldId] = useState(initialFieldId);
  const trendFields = category.fields
    .filter(isNumericField)
    .filter(field => entryFieldIds.includes(field.id));
  const trendField = trendFields.find(field => field.id === fieldId) ?? trendFields[0];
  return { trendFields, trendField, setTrendFieldId };
}
