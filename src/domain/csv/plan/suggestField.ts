import type { Field, FieldType } from '../../field';
import { validateValue } from '../../validateValue';
import { isPlaceholder } from '../cells/cell';
import { findCurrency } from '../cells/currencySymbols';
import { type Notation, NOTATIONS_BY_TYPE } from '../cells/notation';
import { parseBoolean } from '../cells/parseBoolean';
import { parseCell } from '../cells/parseCell';
import { splitTagList } from '../cells/tagLists';
import type { CsvColumn } from '../file/columns';
import { splitHeader } from '../headers';
import { type ColumnSample, createColumnField, type FieldDefaults, getSymbol } from './columnField';
import { hasHint } from './headerHints';
import { computeShare, sampleCells } from './sampleCells';

/** A few mistyped cells are listed as problems. More make the column text. */
const MIN_VALID_SHARE = 0.75;

const MIN_DROPDOWN_VALUE_COUNT = 6;
const MAX_SUGGESTED_CHOICE_COUNT = 15;
const CHOICE_PATTERN = /^.{1,40}$/;

const DIGITS = /^\d+$/;
const LEADING_ZERO = /^0\d/;
const COMPACT_DATE = /^\d{8}$/;
/** Thousands, ten-thousands or percent, as in "Cost ($000)". */
const SCALED_UNIT = /000|[천만千万%]/;
const EMAIL_DOMAIN = /@[\w-]+\./;
const URL_START = /^(https?:\/\/|www\.)/i;
const FORMATTED_PHONE = /^(\+\d[\d ()-]{8,}|\(?\d{2,4}\)?[ -]\d{3,4}-\d{4})$/;

export function sampleColumn({ label, cells }: CsvColumn): ColumnSample {
  return { label, texts: sampleCells(cells.filter(Boolean)).filter(text => !isPlaceholder(text)) };
}

function computeValidShare(texts: readonly string[], field: Field, currency: string): number {
  const computeNotationShare = (notation?: Notation) =>
    computeShare(texts, text => {
      const result = parseCell({ text, detail: '' }, field, currency, notation);
      return result.isValid && result.value !== null && validateValue(result.value) === null;
    });
  const notations = NOTATIONS_BY_TYPE[field.type];
  return notations.length === 0
    ? computeNotationShare()
    : Math.max(...notations.map(computeNotationShare));
}

function isTypical(texts: readonly string[], pattern: RegExp): boolean {
  return computeShare(texts, text => pattern.test(text)) > 0.5;
}

/** One other word, as in "done, done, pending", makes the column a status. 1 and 0 are counts. */
function canBeCheckbox({ label, texts }: ColumnSample): boolean {
  return (
    texts.every(text => parseBoolean(text, 'crossIsYes') !== null) &&
    !isTypical(texts, DIGITS) &&
    !hasHint(label, 'note')
  );
}

/** Bare digits are a date only under a header that says so. */
function canBeDate({ label, texts }: ColumnSample): boolean {
  const hasDateHeader =
    hasHint(label, 'date') || (hasHint(label, 'alertDate') && isTypical(texts, COMPACT_DATE));
  return !isTypical(texts, DIGITS) || (hasDateHeader && !hasHint(label, 'amount'));
}

function canBeAmount({ label, texts }: ColumnSample): boolean {
  const { suffix } = splitHeader(label);
  return (
    [suffix, ...texts.map(getSymbol)].some(symbol => findCurrency(symbol)) ||
    (hasHint(label, 'amount') && !SCALED_UNIT.test(suffix))
  );
}

/** Statistics group by tag but not by choice, so a ledger's spending categories become tags. */
function canBeTags({ label, cells }: CsvColumn): boolean {
  return (
    hasHint(label, 'tags') ||
    (hasHint(label, 'classification') && cells.every(text => splitTagList(text).length <= 1))
  );
}

/** Returns the types that are worth parsing the sample as, in order of precedence. */
function listCandidateTypes(column: CsvColumn, sample: ColumnSample): FieldType[] {
  const { label, texts } = sample;
  const hasLeadingZero = column.cells.some(text => LEADING_ZERO.test(text));
  const conditions: [FieldType, boolean][] = [
    ['checkbox', canBeCheckbox(sample)],
    ['url', isTypical(texts, URL_START)],
    ['email', isTypical(texts, EMAIL_DOMAIN)],
    [hasHint(label, 'alertDate') ? 'alertDate' : 'date', canBeDate(sample)],
    ['phone', hasHint(label, 'phone') || isTypical(texts, FORMATTED_PHONE)],
    ['amount', !hasLeadingZero && canBeAmount(sample)],
    ['number', !hasLeadingZero && !hasHint(label, 'identifier')],
    ['tags', canBeTags(column)],
  ];
  return conditions.filter(([, isCandidate]) => isCandidate).map(([type]) => type);
}

function hasRepeatedChoices({ label, cells }: CsvColumn): boolean {
  const texts = cells.filter(Boolean);
  const choices = new Set(texts);
  return (
    texts.length >= MIN_DROPDOWN_VALUE_COUNT &&
    choices.size <= Math.min(MAX_SUGGESTED_CHOICE_COUNT, texts.length / 2) &&
    [...choices].every(choice => CHOICE_PATTERN.test(choice) && !DIGITS.test(choice)) &&
    !hasHint(label, 'note')
  );
}

/** Returns the new field that suits a column's header and cells best. */
export function suggestField(column: CsvColumn, defaults: FieldDefaults): Field {
  const sample = sampleColumn(column);
  if (column.declaredType) {
    return createColumnField(sample, column.declaredType, defaults);
  }
  const [bestCandidate] = listCandidateTypes(column, sample)
    .map(type => createColumnField(sample, type, defaults))
    .map(field => ({
      field,
      share: computeValidShare(sample.texts, field, defaults.defaultCurrency),
    }))
    .filter(({ share }) => share >= MIN_VALID_SHARE)
    .sort((first, second) => second.share - first.share);
  return (
    bestCandidate?.field ??
    createColumnField(sample, hasRepeatedChoices(column) ? 'dropdown' : 'text', defaults)
  );
}
