import {
  type ChartLayout,
  computeChartLayout,
  X_TICK_LENGTH,
} from '../../../components/charts/chartLayout';
import { formatBucket, formatChange, formatMeasure } from '../../../components/charts/seriesLabels';
import type { ChartType } from '../../../domain/customStatistic';
import type { TrendValues } from '../../../domain/statistics/report';
import { isGroupedByTag, type Series } from '../../../domain/statistics/series';
import type { Localization } from '../../../i18n/createLocalization';
import { lightColors as colors } from '../../../theme/tokens';
import { type Figure, renderMessage } from './blocks';
import { type Html, html, type HtmlContent } from './html';

/** The view box, which is scaled to the width of its card. */
const CHART_SIZE = { width: 640, height: 130, fontSize: 10 };
const AREA_OPACITY = 0.12;
const MAX_LISTED_POINT_COUNT = 36;

interface ChartOptions {
  type: ChartType;
  series: Series;
  color?: string;
}

function renderAxes(layout: ChartLayout): Html {
  const { yTicks, yLabelX, xLabels, xLabelY, plotWidth, plotBottom } = layout;
  return html`<g stroke="${colors.separator}">
      ${yTicks.map(({ y }) => html`<line x2="${plotWidth}" y1="${y}" y2="${y}" />`)}
    </g>
    <g stroke="${colors.iconMuted}">
      ${xLabels.map(({ tickX }) => html`<path d="M${tickX},${plotBottom} v${X_TICK_LENGTH}" />`)}
    </g>
    <g fill="${colors.textSecondary}">
      ${yTicks.map(({ y, text }) => renderLabel(yLabelX, y, text))}
      <g text-anchor="middle">${xLabels.map(({ x, text }) => renderLabel(x, xLabelY, text))}</g>
    </g>`;
}

function renderLabel(x: number, centerY: number, text: string): Html {
  return html`<text x="${x}" y="${centerY}" dy="0.35em">${text}</text>`;
}

function renderBars({ bars }: ChartLayout): Html[] {
  return bars.map(
    ({ x, y, width, height, radius }) =>
      html`<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" />`,
  );
}

function formatCoordinates(points: readonly { x: number; y: number }[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

/** As on screen, only a line without gaps has its area filled. */
function renderArea({ segments, plotBottom }: ChartLayout): HtmlContent {
  const points = segments.flat();
  const first = points[0];
  const last = points.at(-1);
  if (segments.length > 1 || !first || !last) return null;
  const corners = [last, first].map(({ x }) => ({ x, y: plotBottom }));
  const coordinates = formatCoordinates([...points, ...corners]);
  return html`<polygon points="${coordinates}" fill-opacity="${AREA_OPACITY}" />`;
}

function renderLine({ segments, dots, lineWidth }: ChartLayout, color: string): Html {
  return html`<g fill="none" stroke="${color}" stroke-width="${lineWidth}" stroke-linejoin="round">
      ${segments.map(points => html`<polyline points="${formatCoordinates(points)}" />`)}
    </g>
    <g fill="${colors.surface}" stroke="${color}" stroke-width="2">
      ${dots.map(({ x, y, radius }) => html`<circle cx="${x}" cy="${y}" r="${radius - 1}" />`)}
    </g>`;
}

export function renderChart(
  { type, series, color = colors.accent }: ChartOptions,
  localization: Localization,
): Html {
  const { width, height, fontSize } = CHART_SIZE;
  const layout = computeChartLayout({ type, series, ...CHART_SIZE }, localization);
  if (layout.yTicks.length === 0) return renderMessage(localization.t('charts.noData'));

  const plot =
    type === 'bar' ? renderBars(layout) : [renderArea(layout), renderLine(layout, color)];
  return html`<svg viewBox="0 0 ${width} ${height}" fill="${color}" font-size="${fontSize}">
    ${[renderAxes(layout), plot]}
  </svg>`;
}

/** Lists the values that a touch reveals on screen: every tag, or a time series if it is short. */
export function renderPointList(series: Series, localization: Localization): HtmlContent {
  const points = series.points.filter(({ value }) => value !== null);
  const isTooLong = points.length > MAX_LISTED_POINT_COUNT && !isGroupedByTag(series);
  if (points.length === 0 || isTooLong) return null;

  const cells = points.map(
    ({ bucket, value }) =>
      html`<div class="point">
        <span class="secondary">${formatBucket(bucket, localization)}</span>
        <strong>${formatMeasure(value, series.measure, localization.formatters)}</strong>
      </div>`,
  );
  return html`<div class="points">${cells}</div>`;
}

export function listTrendFigures(
  { series: { measure }, latest, min, max, change }: TrendValues,
  { t, formatters }: Localization,
): Figure[] {
  return [
    { label: t('statistics.trend.latest'), value: formatMeasure(latest, measure, formatters) },
    { label: t('statistics.aggregations.min'), value: formatMeasure(min, measure, formatters) },
    { label: t('statistics.aggregations.max'), value: formatMeasure(max, measure, formatters) },
    { label: t('statistics.trend.change'), value: formatChange(change, measure, formatters) },
  ];
}
