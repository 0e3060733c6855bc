import type { TFunction } from 'i18next';

import { toCalendarDay } from '../../../domain/calendarDay';
import type { Category } from '../../../domain/category';
import type { ItemDetail } from '../../../domain/item';
import type { Localization } from '../../../i18n/createLocalization';
import { renderCategory, renderSection } from '../markup/blocks';
import { listFieldRows, renderFieldRows } from '../markup/fields';
import type { HtmlContent } from '../markup/html';
import { type EmbeddedPhotos, renderCoversNotice, renderPhotos } from '../markup/photos';
import type { PdfDocument } from '../markup/renderDocument';

interface ItemContents {
  item: ItemDetail;
  category: Category;
  embeddedPhotos: EmbeddedPhotos;
}

/** A thumbnail is sharp at up to half of the page's width, and a small cover at up to a fifth. */
function getColumnCount(photoCount: number, { hasCoversOnly }: EmbeddedPhotos): number {
  if (hasCoversOnly) return 5;
  if (photoCount <= 2) return 2;
  return photoCount % 3 === 0 ? 3 : 4;
}

function renderPhotoFields(contents: ItemContents, t: TFunction): HtmlContent {
  const { item, category, embeddedPhotos } = contents;
  const photoFields = category.fields.filter(field => field.type === 'photo');
  return photoFields.map(field => {
    const value = item.values[field.id];
    const photos = value?.type === 'photo' ? value.photos : [];
    const columnCount = getColumnCount(photos.length, embeddedPhotos);
    const images = renderPhotos({ photos, columnCount }, embeddedPhotos, t);
    return images && photoFields.length > 1 ? renderSection(field.label, images) : images;
  });
}

export function buildItemDocument(contents: ItemContents, localization: Localization): PdfDocument {
  const { item, category, embeddedPhotos } = contents;
  const { t, formatters } = localization;
  const rows = listFieldRows(category, item, localization);
  return {
    name: item.title,
    title: item.title,
    subtitle: renderCategory(
      category,
      t('pdf.addedOn', { day: formatters.formatDay(item.createdDay) }),
      t('items.detail.updatedOn', { day: formatters.formatDay(toCalendarDay(item.updatedAt)) }),
    ),
    body: [
      renderCoversNotice(embeddedPhotos, t),
      renderPhotoFields(contents, t),
      rows.length > 0 && renderSection(t('pdf.details'), renderFieldRows(rows)),
    ],
  };
}
