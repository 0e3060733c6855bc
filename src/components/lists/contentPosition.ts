/**
 * For FlashList's `maintainVisibleContentPosition`. By default a list anchors its first visible row,
 * which leaves a new first row above the viewport, and scrolls after a row that moves.
 */
export const UNANCHORED_POSITION = { disabled: true };
