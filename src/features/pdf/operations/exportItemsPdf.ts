import { listItemCategories, listItems, toItemDetails } from '../../../db/items/readItems';
import { getCategoryById } from '../../../domain/category';
import { AppError } from '../../../domain/errors';
import { listItemPhotos } from '../../../domain/item';
import { MAX_PDF_ITEM_COUNT } from '../../../domain/pdf/limits';
import { computeSelectionTotals } from '../../../domain/pdf/selectionTotals';
import type { TaskOptions } from '../../../domain/progress';
import type { OutgoingFile } from '../../../services/documents';
import { assertFreeSpace } from '../../files/operations/storage';
import type { OperationContext } from '../../operationContext';
import { getSettings } from '../../settings/operations/getSettings';
import { buildItemDocument } from '../documents/itemDocument';
import { buildSelectionDocument } from '../documents/selectionDocument';
import { embedPhotos } from './embedPhotos';
import { exportDocument } from './exportDocument';

/** One item gets a page of its own. Several are listed with totals, in the order of `itemIds`. */
export async function exportItemsPdf(
  context: OperationContext,
  itemIds: readonly string[],
  task: TaskOptions = {},
): Promise<OutgoingFile> {
  if (itemIds.length > MAX_PDF_ITEM_COUNT) {
    throw new AppError('pdfTooManyItems', { max: MAX_PDF_ITEM_COUNT });
  }
  // Resizing covers writes temporary files.
  await assertFreeSpace(context, 0);

  const { database } = context;
  const storedItems = await listItems(database, itemIds);
  const categories = await listItemCategories(database, storedItems);
  const items = await toItemDetails(database, storedItems, categories);
  const [firstItem] = items;
  if (!firstItem) {
    throw new AppError('itemNotFound');
  }
  const photosPerItem = items.map(item =>
    listItemPhotos(getCategoryById(categories, item.categoryId), item),
  );
  const embeddedPhotos = await embedPhotos(context, photosPerItem, task);

  if (items.length === 1) {
    const category = getCategoryById(categories, firstItem.categoryId);
    const contents = { item: firstItem, category, embeddedPhotos };
    return exportDocument(context, localization => buildItemDocument(contents, localization), task);
  }
  const { defaultCurrency } = await getSettings(context);
  const totals = computeSelectionTotals(items, categories, defaultCurrency);
  const contents = { items, categories, totals, embeddedPhotos };
  return exportDocument(
    context,
    localization => buildSelectionDocument(contents, localization),
    task,
  );
}
