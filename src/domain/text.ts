import { z } from 'zod';

export interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

const ASCII_TEXT = /^[ -~\n]*$/;
const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const KATAKANA = /[\u30a1-\u30f6\u30fd\u30fe]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;
/** A code point with the accents, voicing marks and Hangul jamo that compose with it. */
const COMPOSED_CHARACTER = /[^](?:[\u0300-\u036f]|\u3099|\u309a|[\uff9e\uff9f\u1160-\u11ff])*/gu;

/** Prepares typed text for storage. SQLite's native binding truncates text at NUL. */
export function cleanText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

/** Counts code points, so that an emoji or a rare kanji is one character. */
export function exceedsLength(text: string, maxLength: number): boolean {
  return text.length > maxLength && (text.length > maxLength * 2 || [...text].length > maxLength);
}

export function createTextSchema(maxLength: number) {
  return z.string().refine(text => !exceedsLength(text, maxLength));
}

/** Two names are the same name if their keys are equal. */
export function getNameKey(name: string): string {
  // Uppercasing first folds characters such as ß and final sigma, which lowercasing leaves.
  return name.normalize('NFKC').trim().toUpperCase().toLowerCase();
}

/** Folds case, width, Latin accents and katakana. Voicing marks and Hangul syllables stay. */
export function normalizeSearchText(text: string): string {
  // Hermes implements `normalize` with a platform call, which is slow on Android.
  if (ASCII_TEXT.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .replace(LATIN_ACCENTS, '')
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .replace(KATAKANA, kana =>
      String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

export function splitSearchTerms(query: string): string[] {
  return [...new Set(normalizeSearchText(query).split(/\s+/))].filter(term => term !== '');
}

/** Returns the ordered, disjoint ranges of `text` that match a term of `query`. */
export function findMatchRanges(text: string, query: string): TextRange[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) {
    return [];
  }

  if (ASCII_TEXT.test(text)) {
    return mergeRanges(findTermRanges(normalizeSearchText(text), terms));
  }

  // Normalizing can change a character's length, so each code unit records where it came from.
  let normalizedText = '';
  const sourceRanges: TextRange[] = [];
  for (const { 0: character, index } of text.matchAll(COMPOSED_CHARACTER)) {
    normalizedText += normalizeSearchText(character);
    while (sourceRanges.length < normalizedText.length) {
      sourceRanges.push({ start: index, end: index + character.length });
    }
  }
  const normalizedRanges = mergeRanges(findTermRanges(normalizedText, terms));
  return mergeRanges(normalizedRanges.flatMap(({ start, end }) => sourceRanges.slice(start, end)));
}

function findTermRanges(normalizedText: string, terms: readonly string[]): TextRange[] {
  const ranges: TextRange[] = [];
  for (const term of terms) {
    let start = normalizedText.indexOf(term);
    while (start !== -1) {
      ranges.push({ start, end: start + term.length });
      start = normalizedText.indexOf(term, start + term.length);
    }
  }
  return ranges.sort((first, second) => first.start - second.start);
}

function mergeRanges(orderedRanges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of orderedRanges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.start <= previousRange.end) {
      previousRange.end = Math.max(previousRange.end, range.end);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}

/** Returns a key whose binary order is natural order: each digit run is prefixed by its length. */
export function getNaturalSortKey(text: string): string {
  return normalizeSearchText(text).replace(
    /0*(\d+)/g,
    (_, digits: string) => String(digits.length).padStart(3, '0') + digits,
  );
}
