// PDF templates draw this layout too, so this module and its imports must not import React Native.

import type { ChartType } from '../../domain/customStatistic';
import type { Series } from '../../domain/statistics/series';
import { computeHorizontalAxis, type XLabel } from './horizontalAxis';
import { COLUMN_WIDTH, downsampleBars, downsampleLine, type Mark, type ValueMark } from './marks';
import type { ChartLocalization } from './seriesLabels';
import { type Bar, type Dot, isDenseLine, listBars, listDots, listSegments } from './shapes';
import { estimateTextWidth } from './textWidth';
import { listValueTicks, type ValueTick } from './valueAxis';

export const X_TICK_LENGTH = 5;
const LABEL_MARGIN = 8;
const LINE_WIDTH = 2.5;
const DENSE_LINE_WIDTH = 1.5;

interface ChartOptions {
  type: ChartType;
  series: Series;
  width: number;
  height: number;
  /** The font size of the axis labels. */
  fontSize: number;
}

interface ChartShapes {
  /** The points that a touch can select. A long series is downsampled. */
  marks: Mark[];
  /** Empty for a line chart. */
  bars: Bar[];
  /** Empty for a bar chart, as `dots` is. */
  segments: ValueMark[][];
  dots: Dot[];
}

/** Coordinates are from the top left corner. The plot starts at x = 0. */
export interface ChartLayout extends ChartShapes {
  plotWidth: number;
  plotBottom: number;
  /** The y of the value 0, where bars start. */
  baselineY: number;
  lineWidth: number;
  /** Empty if the series has no values. */
  yTicks: { y: number; text: string }[];
  /** The left edge of the ticks' text. */
  yLabelX: number;
  xLabels: XLabel[];
  /** The vertical center of `xLabels`. */
  xLabelY: number;
}

export function computeChartLayout(
  options: ChartOptions,
  localization: ChartLocalization,
): ChartLayout {
  const { type, series, width, height, fontSize } = options;
  const ticks = listValueTicks(type, series, localization.formatters);
  const tickWidths = ticks.map(({ text }) => LABEL_MARGIN + estimateTextWidth(text, fontSize));
  const columnCount = Math.floor((width - Math.max(0, ...tickWidths)) / COLUMN_WIDTH);
  const plotWidth = columnCount * COLUMN_WIDTH;
  const plotBottom = Math.floor(height - fontSize - 1.5 * LABEL_MARGIN);
  const getY = createValueScale(ticks, LABEL_MARGIN, plotBottom);
  const baselineY = getY(0);

  const axis = computeHorizontalAxis({ ...options, plotWidth }, localization);
  const marks = series.points.map((point, index) => ({
    point,
    x: axis.pointXs[index] ?? 0,
    y: point.value === null ? null : getY(Number(point.value)),
  }));
  const shapes =
    type === 'bar' ? computeBarShapes(marks, axis.slotWidth, baselineY) : computeLineShapes(marks);

  return {
    ...shapes,
    plotWidth,
    plotBottom,
    baselineY,
    lineWidth: isDenseLine(shapes.segments) ? DENSE_LINE_WIDTH : LINE_WIDTH,
    yTicks: ticks.map(({ value, text }) => ({ y: getY(value), text })),
    yLabelX: plotWidth + LABEL_MARGIN,
    xLabels: axis.labels,
    xLabelY: plotBottom + LABEL_MARGIN + fontSize / 2,
  };
}

function createValueScale(ticks: ValueTick[], top: number, bottom: number) {
  const min = ticks[0]?.value ?? 0;
  const max = ticks.at(-1)?.value ?? 0;
  return (value: number) =>
    min === max ? bottom : bottom - ((value - min) / (max - min)) * (bottom - top);
}

function computeBarShapes(allMarks: Mark[], slotWidth: number, baselineY: number): ChartShapes {
  const marks = slotWidth < COLUMN_WIDTH ? downsampleBars(allMarks, baselineY) : allMarks;
  const bars = listBars(marks, Math.max(slotWidth, COLUMN_WIDTH), baselineY);
  return { marks, bars, segments: [], dots: [] };
}

function computeLineShapes(allMarks: Mark[]): ChartShapes {
  const marks = downsampleLine(allMarks);
  const segments = listSegments(marks);
  return { marks, bars: [], segments, dots: listDots(segments) };
}
