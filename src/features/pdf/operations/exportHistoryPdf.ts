import { getCategory } from '../../../db/categoryRepository';
import { listItemRecords } from '../../../db/items/readItems';
import { AppError } from '../../../domain/errors';
import type { TaskOptions } from '../../../domain/progress';
import { isNumericField } from '../../../domain/statistics/measure';
import type { OutgoingFile } from '../../../services/documents';
import { getItemTrend } from '../../history/operations/getItemTrend';
import type { OperationContext } from '../../operationContext';
import { buildHistoryDocument, type FieldTrend } from '../documents/historyDocument';
import { exportDocument } from './exportDocument';

export async function exportHistoryPdf(
  context: OperationContext,
  itemId: string,
  task: TaskOptions = {},
): Promise<OutgoingFile> {
  const [record] = await listItemRecords(context.database, [itemId]);
  if (!record) {
    throw new AppError('itemNotFound');
  }
  const category = await getCategory(context.database, record.categoryId);
  const trends: FieldTrend[] = [];
  for (const field of category.fields.filter(isNumericField)) {
    const seriesList = await getItemTrend(context, { itemId, field });
    trends.push(...seriesList.map(series => ({ field, series })));
  }
  return exportDocument(
    context,
    localization => buildHistoryDocument({ record, category, trends }, localization),
    task,
  );
}
