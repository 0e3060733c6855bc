import { View } from 'react-native';
import { styled } from 'styled-components/native';

import type { Series } from '../../domain/statistics/series';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing, typography } from '../../theme/tokens';
import { Text } from '../primitives/Text';
import { Chart } from './Chart';
import { formatPlottedRange } from './seriesLabels';

/** What the caption adds to `height`, at a font scale of 1. */
export const TIMELINE_CAPTION_HEIGHT = spacing.xs + typography.caption.lineHeight;

interface TimelineChartProps {
  series: Series;
  label: string;
  height?: number;
}

/** A line from the first day with a value to the last, above a caption that names both days. */
export function TimelineChart({ series, label, height }: TimelineChartProps) {
  const formatters = useFormatters();
  return (
    <View>
      <Chart type="line" series={series} label={label} height={height} />
      <Caption>{formatPlottedRange(series, formatters)}</Caption>
    </View>
  );
}

const Caption = styled(Text).attrs({ variant: 'caption', tone: 'secondary', align: 'center' })`
  margin-top: ${spacing.xs}px;
`;
