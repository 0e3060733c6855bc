import { BAR_MAX_FONT_SCALE } from './tokens';

/** Applies BAR_MAX_FONT_SCALE to a library's text that accepts no maxFontSizeMultiplier. */
export function limitFontSize(fontSize: number, fontScale: number): number {
  return Math.round(fontSize * Math.min(1, BAR_MAX_FONT_SCALE / fontScale));
}
