/** Other apps separate tags with these. In a cell that has a comma, they are part of a tag. */
const ALTERNATIVE_SEPARATORS = /[;|]/;

export function splitTagList(text: string): string[] {
  return text.split(text.includes(',') ? ',' : ALTERNATIVE_SEPARATORS);
}

/** The inverse of `splitTagList`. */
export function joinTags(tags: readonly string[]): string {
  const text = tags.join(', ');
  return tags.length === 1 && ALTERNATIVE_SEPARATORS.test(text) ? `${text},` : text;
}
