import type { ChartType } from '../../domain/customStatistic';
import { isGroupedByTag, type Series } from '../../domain/statistics/series';
import { type ChartLocalization, formatBucket } from './seriesLabels';
import { estimateTextWidth, truncateText } from './textWidth';
import { type AxisLabel, type BucketAxis, buildTimeAxis } from './timeAxis';

const LINE_INSET = 12;
const MIN_TAG_LABEL_WIDTH = 32;
const MIN_LABEL_GAP = 2;
/** Once some labels must be skipped, the others are spread further apart. */
const SPARSE_LABEL_GAP = 8;

export interface XLabel {
  /** The center of the text, which is moved inward at the edges of the chart. */
  x: number;
  /** The position that the text names. */
  tickX: number;
  width: number;
  text: string;
}

interface AxisOptions {
  type: ChartType;
  series: Series;
  width: number;
  plotWidth: number;
  fontSize: number;
}

interface HorizontalAxis {
  /** The center of each point of the series. */
  pointXs: number[];
  /** The width that is available to one bucket. */
  slotWidth: number;
  labels: XLabel[];
}

export function computeHorizontalAxis(
  options: AxisOptions,
  localization: ChartLocalization,
): HorizontalAxis {
  const { type, series, width, plotWidth, fontSize } = options;
  const timeBuckets = series.points
    .map(point => point.bucket)
    .filter(bucket => bucket.unit !== 'tag');
  const { positions, labelSets } = isGroupedByTag(series)
    ? buildTagAxis(options, localization)
    : buildTimeAxis(timeBuckets, localization.formatters);

  const lastPosition = positions.at(-1) ?? 0;
  const slotWidth = plotWidth / (lastPosition + 1);
  const inset = type === 'line' && !isGroupedByTag(series) ? LINE_INSET : slotWidth / 2;

  function getX(position: number): number {
    const fraction = lastPosition === 0 ? 0.5 : position / lastPosition;
    return inset + fraction * (plotWidth - 2 * inset);
  }

  function positionLabel({ position, text }: AxisLabel): XLabel {
    const textWidth = estimateTextWidth(text, fontSize);
    const tickX = getX(position);
    const x = Math.min(Math.max(tickX, textWidth / 2), width - textWidth / 2);
    return { x, tickX, width: textWidth, text };
  }

  return {
    pointXs: positions.map(getX),
    slotWidth,
    labels: chooseLabels(labelSets.map(labels => labels.map(positionLabel))),
  };
}

function buildTagAxis(
  { series: { points }, plotWidth, fontSize }: AxisOptions,
  localization: ChartLocalization,
): BucketAxis {
  const maxWidth = Math.max(plotWidth / points.length - MIN_LABEL_GAP, MIN_TAG_LABEL_WIDTH);
  const labels = points.map(({ bucket }, position) => ({
    position,
    text: truncateText(formatBucket(bucket, localization), maxWidth, fontSize),
  }));
  return { positions: labels.map(label => label.position), labelSets: [labels] };
}

/** Returns the first set that fits, or else every nth label of the last set. */
function chooseLabels(labelSets: XLabel[][]): XLabel[] {
  const fittingLabels = labelSets.find(labels => areLabelsApart(labels, MIN_LABEL_GAP));
  if (fittingLabels) {
    return fittingLabels;
  }
  const compactLabels = labelSets.at(-1) ?? [];
  for (let stride = 2; ; stride++) {
    const labels = compactLabels.filter((_, index) => index % stride === 0);
    if (areLabelsApart(labels, SPARSE_LABEL_GAP)) {
      return labels;
    }
  }
}

function areLabelsApart(labels: XLabel[], minGap: number): boolean {
  return labels.every((label, index) => {
    const nextLabel = labels[index + 1];
    return !nextLabel || nextLabel.x - label.x >= (label.width + nextLabel.width) / 2 + minGap;
  });
}
