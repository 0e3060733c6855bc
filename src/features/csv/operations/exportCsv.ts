import { getCategory, listCategories } from '../../../db/categoryRepository';
import type { Transaction } from '../../../db/database';
import { listItemDetails } from '../../../db/items/readItems';
import { ITEM_BATCH_SIZE } from '../../../db/items/writeItems';
import { listItemIds } from '../../../db/lists/itemListRepository';
import { countSelectedItemsByCategory } from '../../../db/selectionRepository';
import { type CalendarDay, toCalendarDay } from '../../../domain/calendarDay';
import type { Category } from '../../../domain/category';
import { splitIntoBatches } from '../../../domain/collections';
import { type ExportWording, listExportColumns } from '../../../domain/csv/exportColumns';
import { BYTE_ORDER_MARK, serializeRows } from '../../../domain/csv/file/records';
import { getCategoryFilter, type ItemSort } from '../../../domain/itemQuery';
import { reportProgress, type TaskOptions } from '../../../domain/progress';
import { getTabFilter, type SavedTab } from '../../../domain/savedTab';
import { createLocalization } from '../../../i18n/createLocalization';
import type { OutgoingFile } from '../../../services/documents';
import { discardFiles } from '../../files/operations/discardFiles';
import { runWithFreeSpace } from '../../files/operations/storage';
import { createStagingDirectory, moveToExports } from '../../files/operations/temporaryFiles';
import type { OperationContext } from '../../operationContext';
import { getSettings } from '../../settings/operations/getSettings';

const NEWEST_FIRST: ItemSort = { by: 'createdAt', direction: 'desc' };

export type CsvScope = { kind: 'category'; categoryId: string } | { kind: 'tab'; tab: SavedTab };

interface ExportRequest {
  scope: CsvScope;
  task?: TaskOptions;
}

export interface ExportedCsv {
  file: OutgoingFile;
  fileName: string;
  byteCount: number;
  itemCount: number;
}

interface ScopeContents {
  name: string;
  categories: Category[];
  itemIds: string[];
}

async function readScope(
  transaction: Transaction,
  scope: CsvScope,
  today: CalendarDay,
): Promise<ScopeContents> {
  if (scope.kind === 'category') {
    const category = await getCategory(transaction, scope.categoryId);
    const filter = getCategoryFilter(category.id, today);
    const itemIds = await listItemIds(transaction, { filter, sort: NEWEST_FIRST });
    return { name: category.name, categories: [category], itemIds };
  }
  const { name, sort } = scope.tab;
  const itemIds = await listItemIds(transaction, { filter: getTabFilter(scope.tab, today), sort });
  const categoryIds = Object.keys(await countSelectedItemsByCategory(transaction, itemIds));
  return { name, categories: await listCategories(transaction, categoryIds), itemIds };
}

async function getWording(context: OperationContext): Promise<ExportWording> {
  const localeInfo = context.services.deviceLocale.getLocaleInfo();
  const { language, t } = createLocalization(await getSettings(context), localeInfo);
  return { language, titleHeader: t('csv.titleHeader'), categoryHeader: t('csv.categoryHeader') };
}

async function writeCsvFile(
  context: OperationContext,
  { scope, task = {} }: ExportRequest,
  path: string,
  today: CalendarDay,
): Promise<ScopeContents> {
  const wording = await getWording(context);
  const appendText = (text: string) =>
    context.services.fileSystem.appendBytes(path, new TextEncoder().encode(text));

  return context.database.runTransaction(async transaction => {
    const contents = await readScope(transaction, scope, today);
    const columns = listExportColumns(contents.categories, wording);
    await appendText(BYTE_ORDER_MARK + serializeRows([columns.map(column => column.header)]));

    let completedCount = 0;
    for (const batch of splitIntoBatches(contents.itemIds, ITEM_BATCH_SIZE)) {
      const items = await listItemDetails(transaction, batch);
      await appendText(
        serializeRows(items.map(item => columns.map(({ getCell }) => getCell(item)))),
      );
      completedCount += batch.length;
      await reportProgress(task, { completedCount, totalCount: contents.itemIds.length });
    }
    return contents;
  });
}

/** Writes the current values of the scope's items to a file that is ready to be shared. */
export async function exportCsv(
  context: OperationContext,
  request: ExportRequest,
): Promise<ExportedCsv> {
  const { clock, fileSystem } = context.services;
  const today = toCalendarDay(clock.now());
  const stagingDirectory = await runWithFreeSpace(context, 0, () =>
    createStagingDirectory(context),
  );
  const stagingPath = `${stagingDirectory}/export.csv`;

  try {
    return await runWithFreeSpace(context, 0, async () => {
      const { name, itemIds } = await writeCsvFile(context, request, stagingPath, today);
      const byteCount = await fileSystem.getFileSize(stagingPath);
      const path = await moveToExports(context, stagingPath, `${name} ${today}`, 'csv');
      return {
        file: { path, mimeType: 'text/csv' },
        fileName: path.slice(path.lastIndexOf('/') + 1),
        byteCount,
        itemCount: itemIds.length,
      };
    });
  } finally {
    await discardFiles(context, [stagingDirectory]);
  }
}
