import { estimateTextWidth } from '../../../components/charts/textWidth';
import type { Category } from '../../../domain/category';
import type { Field } from '../../../domain/field';
import { areValuesEqual, type FieldValue } from '../../../domain/fieldValue';
import type { ItemDetail } from '../../../domain/item';
import type { Localization } from '../../../i18n/createLocalization';
import { typography } from '../../../theme/tokens';
import { isLongText, renderCaption, renderMultiline } from './blocks';
import { type Html, html } from './html';

/** In CSS pixels. A selection prints three short values side by side. */
const MAX_SHORT_WIDTH = 150;

interface FieldRow {
  label: string;
  value: FieldValue | undefined;
  text: string;
  note?: string;
}

export function classifyLength({ text, note = '' }: FieldRow): 'short' | 'medium' | 'long' {
  if (isLongText(text + note)) {
    return 'long';
  }
  return estimateTextWidth(text, typography.caption.fontSize) > MAX_SHORT_WIDTH
    ? 'medium'
    : 'short';
}

function describeField(field: Field, item: ItemDetail, localization: Localization): FieldRow {
  const { t, formatters } = localization;
  const value = item.currentValues[field.id];
  const initialValue = item.values[field.id];
  const isFromEntry = field.id in item.sourceEntryIds;
  const hasChanged = initialValue !== undefined && !areValuesEqual(initialValue, value);
  return {
    label: isFromEntry ? t('items.detail.latestLabel', { label: field.label }) : field.label,
    value,
    text: formatters.formatValue(field, value),
    note: hasChanged
      ? t('items.detail.initially', { value: formatters.formatValue(field, initialValue) })
      : undefined,
  };
}

/** Returns the item's current values, without its title, photos and empty fields. */
export function listFieldRows(
  category: Category,
  item: ItemDetail,
  localization: Localization,
): FieldRow[] {
  return category.fields
    .slice(1)
    .filter(field => field.type !== 'photo')
    .map(field => describeField(field, item, localization))
    .filter(row => row.text !== '');
}

function renderFieldRow(row: FieldRow): Html {
  const { label, value, text, note } = row;
  const content =
    value?.type === 'tags'
      ? value.tags.map(tag => html`<span class="chip">${tag}</span>`)
      : renderMultiline(text);
  return html`<div class="field ${classifyLength(row)}">
    <dt>${label}</dt>
    <dd>${[content, note && renderCaption(renderMultiline(note))]}</dd>
  </div>`;
}

export function renderFieldRows(rows: readonly FieldRow[]): Html {
  return html`<dl>${rows.map(renderFieldRow)}</dl>`;
}
