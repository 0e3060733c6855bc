import { z } from 'zod';

import type { Category } from '../../category';
import type { CustomStatistic } from '../../customStatistic';
import { AppError } from '../../errors';
import type { ItemRecord } from '../../item';
import type { SavedTab } from '../../savedTab';
import { categoryRecordSchema, encodeCategory } from './categoryRecord';
import { type BackupHeader, encodeHeader, headerRecordSchema } from './headerRecord';
import { decodeItem, encodeItem, type ItemJson, itemJsonSchema } from './itemRecord';
import { encodeStatistic, statisticRecordSchema } from './statisticRecord';
import { encodeTab, tabRecordSchema } from './tabRecord';

/** One element of `data.json`, in domain types. */
export type DataRecord =
  | { kind: 'header'; content: BackupHeader }
  | { kind: 'category'; content: Category }
  | { kind: 'savedTab'; content: SavedTab }
  | { kind: 'customStat'; content: CustomStatistic }
  | { kind: 'item'; content: ItemRecord };

const kindSchema = z.object({
  kind: z.enum(['header', 'category', 'savedTab', 'customStat', 'item']),
});

export function encodeRecord({ kind, content }: DataRecord): object {
  switch (kind) {
    case 'header':
      return { kind, ...encodeHeader(content) };
    case 'category':
      return { kind, ...encodeCategory(content) };
    case 'savedTab':
      return { kind, ...encodeTab(content) };
    case 'customStat':
      return { kind, ...encodeStatistic(content) };
    case 'item':
      return { kind, ...encodeItem(content) };
  }
}

function parseWithSchema<Output>(schema: z.ZodType<Output>, json: unknown): Output {
  const result = schema.safeParse(json);
  if (!result.success) {
    throw new AppError('backupInvalidRecords', {}, { cause: result.error });
  }
  return result.data;
}

export function decodeRecord(json: unknown): DataRecord {
  const { kind } = parseWithSchema(kindSchema, json);
  switch (kind) {
    case 'header':
      return { kind, content: parseWithSchema(headerRecordSchema, json) };
    case 'category':
      return { kind, content: parseWithSchema(categoryRecordSchema, json) };
    case 'savedTab':
      return { kind, content: parseWithSchema(tabRecordSchema, json) };
    case 'customStat':
      return { kind, content: parseWithSchema(statisticRecordSchema, json) };
    case 'item':
      // Unlike parsing, validating builds no copy of the item.
      if (!itemJsonSchema.validate(json)) throw new AppError('backupInvalidRecords');
      return { kind, content: decodeItem(json) };
  }
}

/** Returns the items among `elements`, each of which must already have passed `decodeRecord`. */
export function decodeCheckedItems(elements: readonly unknown[]): ItemRecord[] {
  return (elements as Pick<DataRecord, 'kind'>[])
    .filter((element): element is ItemJson & { kind: 'item' } => element.kind === 'item')
    .map(decodeItem);
}
