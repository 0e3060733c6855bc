import type { TFunction } from 'i18next';

import { MAX_PDF_PHOTO_COUNT } from '../../../domain/pdf/limits';
import type { Photo } from '../../../domain/photo';
import { renderMessage } from './blocks';
import { type Html, html, type HtmlContent } from './html';

/** A photo of this aspect ratio fills its column. A narrower one gets the same height. */
const COLUMN_ASPECT_RATIO = 4 / 3;

export interface EmbeddedPhotos {
  /** By photo id. A photo that is left out has no key, and one whose file is missing has null. */
  dataUris: ReadonlyMap<string, string | null>;
  hasCoversOnly: boolean;
}

function renderPhoto(photo: Photo, { dataUris }: EmbeddedPhotos, t: TFunction): Html {
  const dataUri = dataUris.get(photo.id);
  if (!dataUri) return html`<div class="photo missing caption">${t('common.photoMissing')}</div>`;

  const widthFraction = Math.min(1, photo.width / photo.height / COLUMN_ASPECT_RATIO);
  return html`<img class="photo" style="--width-fraction: ${widthFraction}" src="${dataUri}" />`;
}

/** Prints those of `photos` that are embedded, uncropped. */
export function renderPhotos(
  { photos, columnCount }: { photos: readonly Photo[]; columnCount: number },
  embeddedPhotos: EmbeddedPhotos,
  t: TFunction,
): HtmlContent {
  const images = photos
    .filter(photo => embeddedPhotos.dataUris.has(photo.id))
    .map(photo => renderPhoto(photo, embeddedPhotos, t));
  if (images.length === 0) return null;
  return html`<div class="photos" style="--column-count: ${columnCount}">${images}</div>`;
}

export function renderCoversNotice({ hasCoversOnly }: EmbeddedPhotos, t: TFunction): HtmlContent {
  return hasCoversOnly && renderMessage(t('pdf.coversOnly', { max: MAX_PDF_PHOTO_COUNT }));
}
