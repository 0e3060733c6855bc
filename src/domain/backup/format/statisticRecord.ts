import { z } from 'zod';

import { type CustomStatistic, customStatisticSchema } from '../../customStatistic';
import { dateTimeSchema, encodeDateTime } from './primitives';

export const statisticRecordSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    categoryId: z.string(),
    fieldId: z.string(),
    aggregation: z.enum(['sum', 'average', 'min', 'max', 'count']),
    grouping: z.enum(['day', 'week', 'month', 'year', 'tag']),
    chart: z.enum(['bar', 'line']),
    updatedAt: dateTimeSchema,
  })
  .pipe(customStatisticSchema);

export function encodeStatistic(statistic: CustomStatistic): z.input<typeof statisticRecordSchema> {
  return {
    id: statistic.id,
    name: statistic.name,
    categoryId: statistic.categoryId,
    fieldId: statistic.fieldId,
    aggregation: statistic.aggregation,
    grouping: statistic.grouping,
    chart: statistic.chart,
    updatedAt: encodeDateTime(statistic.updatedAt),
  };
}
