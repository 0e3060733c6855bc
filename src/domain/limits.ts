// Backups are checked against these limits, so a stricter one would refuse stored data.

// Lengths count Unicode code points.
export const MAX_NAME_LENGTH = 40;
export const MAX_TITLE_LENGTH = 120;
/** Applies to field labels, units, dropdown choices and tags. */
export const MAX_LABEL_LENGTH = 120;
export const MAX_TEXT_LENGTH = 50_000;
export const MAX_SEARCH_LENGTH = 100;

export const MAX_FIELD_COUNT = 100;
export const MAX_CARD_FIELD_COUNT = 2;
export const MAX_CHOICE_COUNT = 500;
export const MAX_TAG_COUNT = 100;
export const MAX_PHOTO_COUNT = 10;
export const MAX_CONDITION_COUNT = 50;

export const MIN_TRASH_RETENTION_DAYS = 7;
export const MAX_TRASH_RETENTION_DAYS = 90;
