import {
  formatMeasure,
  formatPeriod,
  formatPlottedRange,
} from '../../../components/charts/seriesLabels';
import { getCurrency } from '../../../domain/statistics/measure';
import type {
  CurrencyTotal,
  CustomStatisticReport,
  StatisticsReport,
  Subtotal,
  Trend,
} from '../../../domain/statistics/report';
import {
  isGroupedByTag,
  limitTagPoints,
  type Series,
  type SummarizedSeries,
} from '../../../domain/statistics/series';
import type { Localization } from '../../../i18n/createLocalization';
import { tileColors } from '../../../theme/tokens';
import { describeTrend } from '../../statistics/describeTrend';
import {
  type Figure,
  renderCard,
  renderCategory,
  renderFootnote,
  renderMessage,
  renderSection,
  renderTable,
  renderTiles,
} from '../markup/blocks';
import { listTrendFigures, renderChart, renderPointList } from '../markup/charts';
import { type Html, html, type HtmlContent } from '../markup/html';
import type { PdfDocument } from '../markup/renderDocument';

const COUNTERS = [
  { key: 'itemsAdded', labelKey: 'statistics.itemsAdded', color: tileColors.indigo },
  { key: 'entries', labelKey: 'statistics.repeatEntries', color: tileColors.teal },
] as const;

type SubtotalCountKey = 'common.itemCount' | 'history.entries.count';

function buildFigure(
  label: string,
  series: SummarizedSeries,
  { formatters }: Localization,
): Figure {
  return { label, value: formatMeasure(series.overallValue, series.measure, formatters) };
}

/** A sum or a count over time is 0 in every period without data. */
function omitZeroPoints({ measure, points }: Series): Series {
  return { measure, points: points.filter(({ value }) => value !== 0n) };
}

function renderSummary(report: StatisticsReport, localization: Localization): HtmlContent {
  const { t, formatters } = localization;
  return renderTiles([
    ...COUNTERS.map(({ key, labelKey }) => buildFigure(t(labelKey), report[key], localization)),
    ...report.totals.map(({ currency, series }) =>
      buildFigure(formatters.getCurrencyName(currency), series, localization),
    ),
  ]);
}

function renderBreakdown(
  { currency, breakdown }: CurrencyTotal,
  { t, formatters }: Localization,
): Html {
  const { formatAmount } = formatters;

  function renderSubtotal({ count, sum }: Subtotal, countKey: SubtotalCountKey): HtmlContent {
    if (count === 0) return '–';
    const countText = t(countKey, { count });
    return html`<span class="caption">${countText} ·</span> ${formatAmount(sum, currency)}`;
  }

  return renderTable(breakdown, [
    {
      header: t('statistics.totals.byCategory'),
      width: '28%',
      renderCell: ({ category, field }) => renderCategory(category, field.label),
    },
    {
      header: t('pdf.items'),
      align: 'right',
      renderCell: ({ items }) => renderSubtotal(items, 'common.itemCount'),
    },
    {
      header: t('statistics.repeatEntries'),
      align: 'right',
      renderCell: ({ entries }) => renderSubtotal(entries, 'history.entries.count'),
    },
    {
      header: t('statistics.aggregations.sum'),
      align: 'right',
      width: '18%',
      renderCell: ({ sum }) => html`<strong>${formatAmount(sum, currency)}</strong>`,
    },
  ]);
}

function renderTotals({ totals }: StatisticsReport, localization: Localization): HtmlContent {
  const { t, formatters } = localization;
  if (totals.length === 0) return renderMessage(t('statistics.totals.empty'));

  const cards = totals.map(total =>
    renderCard({
      title: formatters.getCurrencyName(total.currency),
      subtitle: total.currency,
      figures: [buildFigure(t('statistics.aggregations.sum'), total.series, localization)],
      content: [
        renderChart({ type: 'bar', series: total.series }, localization),
        renderPointList(omitZeroPoints(total.series), localization),
        renderBreakdown(total, localization),
      ],
    }),
  );
  return [
    cards,
    renderFootnote(`${t('statistics.totals.notConverted')} ${t('statistics.totals.rules')}`),
  ];
}

function renderTrend(trend: Trend, localization: Localization): HtmlContent {
  const { category, field, item, values } = trend;
  const { t, formatters } = localization;
  const itemTitle = item?.title ?? t('statistics.trend.allItems');
  if (!values) {
    const content = renderMessage(t('statistics.trend.empty'));
    return renderCard({
      title: field.label,
      subtitle: renderCategory(category, itemTitle),
      content,
    });
  }
  const { series } = values;
  const currency = getCurrency(series.measure);
  const card = renderCard({
    title: currency ? `${field.label} (${currency})` : field.label,
    subtitle: renderCategory(category, itemTitle, formatPlottedRange(series, formatters)),
    figures: listTrendFigures(values, localization),
    content: [
      renderChart({ type: 'line', series }, localization),
      renderPointList(series, localization),
    ],
  });
  return [card, renderFootnote(describeTrend(trend, t))];
}

/** As on screen, a count of zero has a tile but no chart. */
function renderActivity(report: StatisticsReport, localization: Localization): HtmlContent {
  const { t } = localization;
  const counters = COUNTERS.filter(({ key }) => report[key].overallValue !== 0n);
  if (counters.length === 0) return null;

  const cards = counters.map(({ key, labelKey, color }) =>
    renderCard({
      title: t(labelKey),
      figures: [buildFigure(t('statistics.aggregations.count'), report[key], localization)],
      content: [
        renderChart({ type: 'bar', series: report[key], color }, localization),
        renderPointList(omitZeroPoints(report[key]), localization),
      ],
    }),
  );
  return renderSection(t('statistics.activity'), cards);
}

/** Prints one card per currency, where the screen shows one currency at a time. */
function renderCustomStatistic(
  { statistic, result }: CustomStatisticReport,
  localization: Localization,
): HtmlContent {
  const { name, aggregation, grouping, chart } = statistic;
  const { t } = localization;
  if (result.problem !== null) {
    const content = renderMessage(t(`statistics.problems.${result.problem}`));
    return renderCard({ title: name, content });
  }
  const { category, field, seriesList } = result;
  const isAdditive = aggregation === 'sum' || aggregation === 'count';
  return seriesList.map(series => {
    const listedSeries = isAdditive && !isGroupedByTag(series) ? omitZeroPoints(series) : series;
    return renderCard({
      title: seriesList.length > 1 ? `${name} (${getCurrency(series.measure)})` : name,
      subtitle: renderCategory(category, field.label, t(`statistics.groupedBy.${grouping}`)),
      figures: [buildFigure(t(`statistics.aggregations.${aggregation}`), series, localization)],
      content: [
        renderChart({ type: chart, series: limitTagPoints(series) }, localization),
        renderPointList(listedSeries, localization),
      ],
    });
  });
}

export function buildStatisticsDocument(
  report: StatisticsReport,
  localization: Localization,
): PdfDocument {
  const { period, trend, customStatistics } = report;
  const { t, formatters } = localization;
  const title = t('navigation.tabs.Statistics');
  const periodText = formatPeriod(period, formatters);
  const customCards = customStatistics.map(custom => renderCustomStatistic(custom, localization));
  return {
    name: `${title} - ${periodText}`,
    title,
    subtitle: periodText,
    body: [
      renderSummary(report, localization),
      renderSection(t('statistics.totals.title'), renderTotals(report, localization)),
      trend && renderSection(t('statistics.trend.title'), renderTrend(trend, localization)),
      renderActivity(report, localization),
      customCards.length > 0 && renderSection(t('statistics.custom.title'), customCards),
    ],
  };
}
