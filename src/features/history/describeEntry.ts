import type { Field } from '../../domain/field';
import type { FieldValue } from '../../domain/fieldValue';
import type { EntryContent } from '../../domain/history/entryContent';
import { buildExcerpt } from '../../domain/snippet';
import type { Formatters } from '../../i18n/createFormatters';
import type { Localization } from '../../i18n/createLocalization';

interface FigureDescription {
  text: string;
  /** Null if the value is the first, or equals the previous one. */
  badge: { label: string; accessibilityLabel: string } | null;
}

function getUnit(field: Field): string {
  return field.type === 'number' ? field.options.unit : '';
}

function hasUniqueUnit(field: Field, fields: readonly Field[]): boolean {
  const unit = getUnit(field);
  return unit !== '' && fields.every(other => other === field || getUnit(other) !== unit);
}

/**
 * Joins the note and every value except that of `figureField`. A value is labelled unless its unit
 * identifies it among `fields`.
 */
export function describeDetails(
  { values, note }: EntryContent,
  fields: readonly Field[],
  figureField: Field | undefined,
  { formatValue }: Formatters,
): string {
  const valueTexts = fields
    .filter(field => field.id !== figureField?.id && values[field.id])
    .map(field => {
      const text = buildExcerpt(formatValue(field, values[field.id]));
      return hasUniqueUnit(field, fields) ? text : `${field.label}: ${text}`;
    });
  return [...valueTexts, buildExcerpt(note)].filter(Boolean).join(' · ');
}

/** `difference` is scaled like `value`. Returns null unless `value` is an amount or a number. */
export function describeFigure(
  field: Field,
  value: FieldValue | undefined,
  difference: number | undefined,
  { t, formatters }: Pick<Localization, 't' | 'formatters'>,
): FigureDescription | null {
  if (!value || !('scaled' in value)) return null;
  const text = formatters.formatValue(field, value);
  if (!difference) return { text, badge: null };

  const magnitude = formatters.formatValue(field, { ...value, scaled: Math.abs(difference) });
  const direction = difference > 0 ? 'increase' : 'decrease';
  return {
    text,
    badge: {
      label: `${difference > 0 ? '↑' : '↓'} ${magnitude}`,
      accessibilityLabel: t(`history.entries.${direction}`, { difference: magnitude }),
    },
  };
}
