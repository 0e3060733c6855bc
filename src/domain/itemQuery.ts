import { z } from 'zod';

import type { CalendarDay } from './calendarDay';
import type { Condition, MatchMode } from './condition';
import type { FieldValues } from './fieldValue';
import { idSchema } from './id';

const sortDirectionSchema = z.enum(['asc', 'desc']);

export const itemSortSchema = z.discriminatedUnion('by', [
  z.object({
    by: z.literal(['title', 'createdAt', 'updatedAt', 'alertDate', 'deletedAt']),
    direction: sortDirectionSchema,
  }),
  z.object({ by: z.literal('field'), fieldId: idSchema, direction: sortDirectionSchema }),
]);

export type ItemSort = z.infer<typeof itemSortSchema>;
export type SortDirection = ItemSort['direction'];

export const DEFAULT_SORT: ItemSort = { by: 'updatedAt', direction: 'desc' };

/**
 * Search, a category's list and saved tabs are all `conditions` filters. An item is tested against
 * the conditions for its own category, and does not match if none applies.
 */
export type ItemFilter =
  | { kind: 'all' }
  | { kind: 'trash' }
  | { kind: 'conditions'; matchMode: MatchMode; conditions: Condition[]; today: CalendarDay };

export function getCategoryFilter(categoryId: string, today: CalendarDay): ItemFilter {
  const conditions: Condition[] = [{ operator: 'inCategory', categoryId }];
  return { kind: 'conditions', matchMode: 'all', conditions, today };
}

export interface ItemQuery {
  filter: ItemFilter;
  sort: ItemSort;
}

/** What an item card shows. */
export interface ItemSummary {
  id: string;
  categoryId: string;
  title: string;
  coverPhotoId: string | null;
  /** The current values of the card fields and of every alert-date field. */
  values: FieldValues;
  deletedAt: number | null;
}

/** The position of a page's last item. Only the database interprets it. */
export interface PageCursor {
  sortKey: string | number | null;
  rowId: number;
}

export interface ItemPage {
  items: ItemSummary[];
  nextCursor: PageCursor | null;
  /** The number of items in the whole list. Only the first page has it. */
  totalCount: number | null;
}
