export const MAX_PDF_ITEM_COUNT = 500;
/** Above this count, a PDF has only one small cover photo per item. */
export const MAX_PDF_PHOTO_COUNT = 100;
/** In pixels. 500 covers of this size hold fewer pixels than 100 thumbnails. */
export const SMALL_COVER_LONG_SIDE = 200;
