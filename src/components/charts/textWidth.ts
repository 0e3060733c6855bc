const ELLIPSIS = '…';
const NARROW_CHARACTER = /[ .,:'’()fijlrtI]/;
/** Hangul, kana, kanji, emoji, most currency signs, and the widest Latin letters. */
const WIDE_CHARACTER = /[\u1100-\uffffMWmw]/;

function estimateEmWidth(character: string): number {
  if (NARROW_CHARACTER.test(character)) {
    return 0.35;
  }
  return WIDE_CHARACTER.test(character) ? 0.95 : 0.62;
}

/** An estimate, because a layout for a PDF is computed where no text can be measured. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return [...text].reduce((width, character) => width + estimateEmWidth(character) * fontSize, 0);
}

export function truncateText(text: string, maxWidth: number, fontSize: number): string {
  if (estimateTextWidth(text, fontSize) <= maxWidth) {
    return text;
  }
  let prefix = '';
  for (const character of text) {
    if (estimateTextWidth(prefix + character + ELLIPSIS, fontSize) > maxWidth) {
      break;
    }
    prefix += character;
  }
  return prefix.trimEnd() + ELLIPSIS;
}
