import { type AlertOffsetDays, normalizeOffsets } from './alert';
import type { CalendarDay } from './calendarDay';
import { getCurrencyDecimals } from './currencies';
import {
  AMOUNT_SCALE,
  getDecimalMark,
  NUMBER_SCALE,
  type NumberSeparators,
  parseDecimal,
  serializeDecimal,
} from './decimal';
import type { Field, FieldType } from './field';
import type { FieldValue } from './fieldValue';
import { normalizePhone, normalizeUrl } from './links';
import type { Photo } from './photo';
import { appendTags } from './tags';
import { cleanText } from './text';
import { validateValue } from './validateValue';
import { acceptValue, type ParseResult, rejectValue } from './validation';

/** What an input holds while it is edited: text exactly as typed, possibly empty or invalid. */
export type FieldDraft =
  | { type: 'text' | 'phone' | 'email' | 'url' | 'dropdown'; text: string }
  | { type: 'tags'; tags: string[]; pendingText: string }
  | { type: 'amount'; text: string; currency: string }
  | { type: 'number'; text: string }
  | { type: 'date'; day: CalendarDay | null }
  | { type: 'alertDate'; day: CalendarDay | null; offsetsDays: AlertOffsetDays[] }
  | { type: 'photo'; photos: Photo[] }
  // `isOn` is null until it is touched, so that a repeat entry can leave the field out.
  | { type: 'switch' | 'checkbox'; isOn: boolean | null };

export type DraftOfType<Type extends FieldType> = FieldDraft & { type: Type };

export function createEmptyDraft(field: Field, defaultCurrency: string): FieldDraft {
  switch (field.type) {
    case 'text':
    case 'phone':
    case 'email':
    case 'url':
    case 'dropdown':
    case 'number':
      return { type: field.type, text: '' };
    case 'tags':
      return { type: field.type, tags: [], pendingText: '' };
    case 'amount':
      return { type: field.type, text: '', currency: field.options.currency ?? defaultCurrency };
    case 'date':
      return { type: field.type, day: null };
    case 'alertDate':
      return { type: field.type, day: null, offsetsDays: field.options.alertOffsetsDays };
    case 'photo':
      return { type: field.type, photos: [] };
    case 'switch':
    case 'checkbox':
      return { type: field.type, isOn: null };
  }
}

/** The inverse of `parseDraft`. */
export function toDraft(value: FieldValue, separators: NumberSeparators): FieldDraft {
  const decimalMark = getDecimalMark(separators);
  switch (value.type) {
    case 'tags':
      return { ...value, pendingText: '' };
    case 'amount': {
      const { type, scaled, currency } = value;
      const minFractionLength = Math.min(getCurrencyDecimals(currency), AMOUNT_SCALE);
      const text = serializeDecimal(scaled, AMOUNT_SCALE, decimalMark, minFractionLength);
      return { type, text, currency };
    }
    case 'number':
      return { type: value.type, text: serializeDecimal(value.scaled, NUMBER_SCALE, decimalMark) };
    default:
      return value;
  }
}

/** Returns the draft's validated value, or null if the draft is empty. */
export function parseDraft(
  draft: FieldDraft,
  separators: NumberSeparators,
): ParseResult<FieldValue | null> {
  const result = convertDraft(draft, separators);
  const issue = result.isValid && result.value && validateValue(result.value);
  return issue ? rejectValue(issue) : result;
}

const TEXT_NORMALIZERS = {
  text: (text: string) => text,
  dropdown: (text: string) => text,
  phone: normalizePhone,
  email: (text: string) => text.normalize('NFKC'),
  url: normalizeUrl,
};

function convertDraft(
  draft: FieldDraft,
  separators: NumberSeparators,
): ParseResult<FieldValue | null> {
  switch (draft.type) {
    case 'text':
    case 'phone':
    case 'email':
    case 'url':
    case 'dropdown': {
      const text = TEXT_NORMALIZERS[draft.type](cleanText(draft.text));
      return acceptValue(text === '' ? null : { type: draft.type, text });
    }
    case 'tags': {
      const tags = appendTags(draft.tags, draft.pendingText);
      return acceptValue(tags.length === 0 ? null : { type: draft.type, tags });
    }
    case 'amount':
    case 'number': {
      const { text, ...attributes } = draft;
      if (cleanText(text) === '') {
        return acceptValue(null);
      }
      const scale = draft.type === 'amount' ? AMOUNT_SCALE : NUMBER_SCALE;
      const result = parseDecimal(text, scale, separators);
      return result.isValid ? acceptValue({ ...attributes, scaled: result.value }) : result;
    }
    case 'date':
      return acceptValue(draft.day === null ? null : { type: draft.type, day: draft.day });
    case 'alertDate': {
      const { type, day } = draft;
      const offsetsDays = normalizeOffsets(draft.offsetsDays);
      return acceptValue(day === null ? null : { type, day, offsetsDays });
    }
    case 'photo':
      return acceptValue(draft.photos.length === 0 ? null : draft);
    case 'switch':
    case 'checkbox':
      return acceptValue(draft.isOn === null ? null : { type: draft.type, isOn: draft.isOn });
  }
}
