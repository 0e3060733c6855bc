import { z } from 'zod';

import { nameSchema } from './category';
import { idSchema } from './id';

export const AGGREGATIONS = ['sum', 'average', 'min', 'max', 'count'] as const;
export const GROUPINGS = ['day', 'week', 'month', 'year', 'tag'] as const;
export const CHART_TYPES = ['bar', 'line'] as const;

export const customStatisticSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** The category and the field can have been deleted since. */
  categoryId: idSchema,
  fieldId: idSchema,
  aggregation: z.enum(AGGREGATIONS),
  grouping: z.enum(GROUPINGS),
  chart: z.enum(CHART_TYPES),
  updatedAt: z.int(),
});

export type CustomStatistic = z.infer<typeof customStatisticSchema>;
export type Aggregation = CustomStatistic['aggregation'];
export type Grouping = CustomStatistic['grouping'];
export type ChartType = CustomStatistic['chart'];
