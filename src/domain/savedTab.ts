import { z } from 'zod';

import type { CalendarDay } from './calendarDay';
import { nameSchema } from './category';
import { conditionSchema, matchModeSchema } from './condition';
import { idSchema } from './id';
import { type ItemFilter, itemSortSchema } from './itemQuery';
import { MAX_CONDITION_COUNT } from './limits';

export const savedTabSchema = z.object({
  id: idSchema,
  name: nameSchema,
  matchMode: matchModeSchema,
  conditions: z.array(conditionSchema).min(1).max(MAX_CONDITION_COUNT),
  sort: itemSortSchema,
  updatedAt: z.int(),
});

export type SavedTab = z.infer<typeof savedTabSchema>;

export function getTabFilter(
  { matchMode, conditions }: Pick<SavedTab, 'matchMode' | 'conditions'>,
  today: CalendarDay,
): ItemFilter {
  return { kind: 'conditions', matchMode, conditions, today };
}
