import { MAX_SCALED_VALUE } from './decimal';
import type { Field } from './field';
import type { FieldValue } from './fieldValue';
import { MAX_TITLE_LENGTH } from './limits';
import { getPhoneDigits } from './links';
import { getNaturalSortKey, normalizeSearchText } from './text';

/** Returns the texts that search looks in. */
export function listSearchableTexts(value: FieldValue): string[] {
  if (value.type === 'tags') {
    return value.tags;
  }
  return 'text' in value ? [value.text] : [];
}

/** Returns the digits of a search term that could be part of a phone number, and otherwise null. */
export function getPhoneTerm(term: string): string | null {
  return /^[\d +().-]+$/.test(term) ? getPhoneDigits(term) || null : null;
}

/** Returns the key that conditions compare. Stored values and operands both pass through it. */
export function getMatchKey(value: FieldValue): string | number {
  switch (value.type) {
    case 'text':
    case 'email':
    case 'url':
    case 'dropdown':
    case 'tags':
      return normalizeSearchText(listSearchableTexts(value).join('\n'));
    case 'phone':
      return getPhoneDigits(value.text);
    case 'amount':
    case 'number':
      return value.scaled;
    case 'date':
    case 'alertDate':
      return value.day;
    case 'photo':
      return value.photos.length;
    case 'switch':
    case 'checkbox':
      return Number(value.isOn);
  }
}

/** Returns the key that orders a list by `field`. */
export function getSortKey(field: Field, value: FieldValue): string | number {
  switch (value.type) {
    case 'text':
    case 'email':
    case 'url':
    case 'tags':
      return getNaturalSortKey(truncateForSorting(listSearchableTexts(value).join(' ')));
    case 'dropdown': {
      const choiceIndex =
        field.type === 'dropdown' ? field.options.choices.indexOf(value.text) : -1;
      // SQLite orders text after numbers, which puts removed choices after the listed ones.
      return choiceIndex === -1 ? getNaturalSortKey(value.text) : choiceIndex;
    }
    case 'amount':
      return value.currency + String(value.scaled).padStart(String(MAX_SCALED_VALUE).length, '0');
    case 'switch':
    case 'checkbox':
    case 'phone':
    case 'number':
    case 'date':
    case 'alertDate':
    case 'photo':
      return getMatchKey(value);
  }
}

/** Keeps a whole title, and never ends in half of a surrogate pair. */
function truncateForSorting(text: string): string {
  return text.slice(0, MAX_TITLE_LENGTH * 2).replace(/[\ud800-\udbff]$/, '');
}
