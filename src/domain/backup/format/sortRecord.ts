import { z } from 'zod';

import { idSchema } from '../../id';
import type { ItemSort } from '../../itemQuery';

const directionSchema = z.enum(['asc', 'desc']);

export const sortRecordSchema = z.discriminatedUnion('by', [
  z.object({
    by: z.literal(['title', 'createdAt', 'updatedAt', 'alertDate', 'deletedAt']),
    direction: directionSchema,
  }),
  z.object({ by: z.literal('field'), fieldId: idSchema, direction: directionSchema }),
]);

export function encodeSort(sort: ItemSort): z.input<typeof sortRecordSchema> {
  return sort.by === 'field'
    ? { by: sort.by, fieldId: sort.fieldId, direction: sort.direction }
    : { by: sort.by, direction: sort.direction };
}
