import { cleanText, getNameKey } from './text';

const TAG_SEPARATORS = /[,，、\n]/;

/** Tags that differ only by case, width or spacing have the same key. */
export function getTagKey(tag: string): string {
  return getNameKey(tag).replace(/\s+/g, '');
}

/** Trims each tag, and drops empty tags and duplicates. The first spelling wins. */
export function normalizeTags(tags: readonly string[]): string[] {
  const tagsByKey = new Map<string, string>();
  for (const rawTag of tags) {
    const tag = cleanText(rawTag).replace(/\s+/g, ' ');
    const key = getTagKey(tag);
    if (key !== '' && !tagsByKey.has(key)) {
      tagsByKey.set(key, tag);
    }
  }
  return [...tagsByKey.values()];
}

/** Splits at commas and line breaks, without trimming. */
export function splitTags(text: string): string[] {
  return text.split(TAG_SEPARATORS);
}

/** Adds the comma-separated tags in `text` after `tags`. */
export function appendTags(tags: readonly string[], text: string): string[] {
  return normalizeTags([...tags, ...splitTags(text)]);
}
