import { formatPlottedRange } from '../../../components/charts/seriesLabels';
import { type Category, getRepeatableFields } from '../../../domain/category';
import { getRequired, indexById } from '../../../domain/collections';
import type { Field } from '../../../domain/field';
import { type ComparedEntry, compareEntries } from '../../../domain/history/entryDifferences';
import {
  getItemTitle,
  getOwnValuesDay,
  type ItemRecord,
  type ValueChange,
} from '../../../domain/item';
import { summarizeTrend } from '../../../domain/pdf/summarizeTrend';
import { getCurrency, isNumericField } from '../../../domain/statistics/measure';
import type { Series } from '../../../domain/statistics/series';
import type { Localization } from '../../../i18n/createLocalization';
import {
  describeChangeTarget,
  describeLoggedValue,
  describePhotoChange,
  isPhotoChange,
  listLoggedFields,
} from '../../history/describeChange';
import { describeFigure } from '../../history/describeEntry';
import {
  type Column,
  isLongText,
  renderCaption,
  renderCard,
  renderCategory,
  renderFootnote,
  renderMessage,
  renderMultiline,
  renderSection,
  renderTable,
} from '../markup/blocks';
import { listTrendFigures, renderChart } from '../markup/charts';
import { renderFieldRows } from '../markup/fields';
import { html, type HtmlContent } from '../markup/html';
import type { PdfDocument } from '../markup/renderDocument';

/** Further amounts and numbers go into an entry's details, with the other field types. */
const MAX_FIGURE_COLUMN_COUNT = 3;

export interface FieldTrend {
  field: Field;
  series: Series;
}

interface HistoryContents {
  record: ItemRecord;
  category: Category;
  trends: readonly FieldTrend[];
}

function renderTrend({ field, series }: FieldTrend, localization: Localization): HtmlContent {
  const values = summarizeTrend(series);
  if (!values) return null;
  const { formatters } = localization;
  const currency = getCurrency(series.measure);
  const range = formatPlottedRange(series, formatters);
  return renderCard({
    title: field.label,
    subtitle: currency ? `${formatters.getCurrencyName(currency)} · ${range}` : range,
    figures: listTrendFigures(values, localization),
    content: renderChart({ type: 'line', series }, localization),
  });
}

function buildFigureColumn(field: Field, localization: Localization): Column<ComparedEntry> {
  return {
    header: field.label,
    renderCell({ values, differences }) {
      const figure = describeFigure(field, values[field.id], differences[field.id], localization);
      if (!figure) return null;
      const badge = figure.badge && html`<span class="chip secondary">${figure.badge.label}</span>`;
      return html`<strong>${figure.text}</strong> ${badge}`;
    },
  };
}

/** Returns one line per value of `fields`, followed by the note. */
function formatDetails(
  { values, note }: ComparedEntry,
  fields: readonly Field[],
  { formatters }: Localization,
): string {
  const lines = fields
    .filter(field => values[field.id])
    .map(field => `${field.label}: ${formatters.formatValue(field, values[field.id])}`);
  return [...lines, note].filter(Boolean).join('\n');
}

function renderEntries(
  { record, category }: HistoryContents,
  localization: Localization,
): HtmlContent {
  const { t, formatters } = localization;
  const entries = compareEntries(record.entries).reverse();
  if (entries.length === 0) return renderMessage(t('history.entries.emptyTitle'));

  const fields = category.fields.filter(field => entries.some(entry => entry.values[field.id]));
  const figureFields: Field[] = fields.filter(isNumericField).slice(0, MAX_FIGURE_COLUMN_COUNT);
  const detailFields = fields.filter(field => !figureFields.includes(field));
  const getDetails = (entry: ComparedEntry) => formatDetails(entry, detailFields, localization);
  const columns: Column<ComparedEntry>[] = [
    {
      header: t('history.editor.date'),
      width: figureFields.length > 0 ? '17%' : '100%',
      renderCell: ({ day }) => formatters.formatDay(day),
    },
    ...figureFields.map(field => buildFigureColumn(field, localization)),
  ];
  return renderTable(entries, columns, {
    getDetails,
    isLong: entry => isLongText(getDetails(entry)),
  });
}

function renderInitialValues(
  { record, category }: HistoryContents,
  { t, formatters }: Localization,
): HtmlContent {
  const rows = getRepeatableFields(category).flatMap(field => {
    const value = record.values[field.id];
    return value ? [{ label: field.label, value, text: formatters.formatValue(field, value) }] : [];
  });
  if (rows.length === 0) return null;

  const day = formatters.formatDay(getOwnValuesDay(category, record));
  return renderSection(t('history.entries.initialValues'), [
    renderFieldRows(rows),
    renderFootnote(`${day} · ${t('history.entries.initialValuesFooter')}`),
  ]);
}

function describeChange(change: ValueChange, field: Field, localization: Localization) {
  const time = localization.formatters.formatDateTime(change.changedAt);
  const label = describeChangeTarget(field, change, localization);
  if (isPhotoChange(change)) {
    return { time, label, before: '', after: describePhotoChange(localization.t, change) };
  }
  const before = describeLoggedValue(field, change.oldValue, localization);
  return { time, label, before, after: describeLoggedValue(field, change.newValue, localization) };
}

function renderChanges(
  { record, category }: HistoryContents,
  localization: Localization,
): HtmlContent {
  const { t } = localization;
  if (record.changes.length === 0) return renderMessage(t('history.changes.emptyTitle'));

  const fieldsById = indexById(listLoggedFields(t, category));
  const rows = record.changes
    .map(change => describeChange(change, getRequired(fieldsById, change.fieldId), localization))
    .reverse();
  return renderTable(
    rows,
    [
      {
        header: t('pdf.field'),
        width: '22%',
        renderCell: row => [row.label, renderCaption(row.time)],
      },
      { header: t('history.changes.before'), renderCell: row => renderMultiline(row.before) },
      { header: t('history.changes.after'), renderCell: row => renderMultiline(row.after) },
    ],
    { isLong: row => isLongText(row.before) || isLongText(row.after) },
  );
}

export function buildHistoryDocument(
  contents: HistoryContents,
  localization: Localization,
): PdfDocument {
  const { record, category, trends } = contents;
  const { t } = localization;
  const title = getItemTitle(category, record);
  // Entries remain after their category stops being repeatable.
  const hasEntrySection = category.isRepeatable || record.entries.length > 0;
  const countText = hasEntrySection
    ? t('history.entries.count', { count: record.entries.length })
    : t('history.changes.count', { count: record.changes.length });
  return {
    name: `${t('history.title')} - ${title}`,
    title,
    subtitle: renderCategory(category, t('history.title'), countText),
    body: [
      trends.map(trend => renderTrend(trend, localization)),
      hasEntrySection &&
        renderSection(t('history.entries.title'), renderEntries(contents, localization)),
      renderInitialValues(contents, localization),
      renderSection(t('history.changes.title'), renderChanges(contents, localization)),
    ],
  };
}
