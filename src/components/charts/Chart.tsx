import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import type { ChartType } from '../../domain/customStatistic';
import type { Series } from '../../domain/statistics/series';
import { useFormatters } from '../../i18n/useFormatters';
import { BAR_MAX_FONT_SCALE, spacing, typography } from '../../theme/tokens';
import { Text } from '../primitives/Text';
import { BarPlot } from './BarPlot';
import { ChartAxes } from './ChartAxes';
import { computeChartLayout } from './chartLayout';
import { ChartTooltip, CursorLine, SelectedDot } from './ChartSelection';
import { describeChart } from './describeChart';
import { LinePlot } from './LinePlot';
import { formatBucket, formatMeasure } from './seriesLabels';
import { useMarkSelection } from './useMarkSelection';

const DEFAULT_HEIGHT = 160;
/** The margins and paddings of a group, which give a chart its width until it is measured. */
const GROUP_INSET = 4 * spacing.lg;

interface ChartProps {
  type: ChartType;
  series: Series;
  /** Names the series in the text alternative. */
  label: string;
  height?: number;
  color?: string;
}

export const Chart = memo(function Chart({
  type,
  series,
  label,
  height = DEFAULT_HEIGHT,
  color,
}: ChartProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { colors } = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = measuredWidth || windowWidth - GROUP_INSET;
  const fontSize = typography.tabLabel.fontSize * Math.min(fontScale, BAR_MAX_FONT_SCALE);
  const seriesColor = color ?? colors.accent;

  const layout = useMemo(
    () => computeChartLayout({ type, series, width, height, fontSize }, { t, formatters }),
    [type, series, width, height, fontSize, t, formatters],
  );
  const description = useMemo(
    () => describeChart({ type, series, label }, { t, formatters }),
    [type, series, label, t, formatters],
  );
  const { selectedMark, responderProps } = useMarkSelection(layout.marks);

  return (
    <Container
      accessible
      role="img"
      aria-label={description}
      style={{ height }}
      onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
      {...responderProps}
    >
      <Canvas aria-hidden>
        <ChartAxes layout={layout} />
        {selectedMark && <CursorLine style={{ left: selectedMark.x, height: layout.plotBottom }} />}
        {type === 'bar' ? (
          <BarPlot layout={layout} color={seriesColor} selectedPoint={selectedMark?.point} />
        ) : (
          <>
            <LinePlot layout={layout} color={seriesColor} />
            {selectedMark && <SelectedDot mark={selectedMark} color={seriesColor} />}
          </>
        )}
        {layout.yTicks.length === 0 && (
          <Placeholder style={{ height: layout.plotBottom }}>
            <Text variant="secondary" tone="secondary">
              {t('charts.noData')}
            </Text>
          </Placeholder>
        )}
        {selectedMark && (
          <ChartTooltip
            x={selectedMark.x}
            chartWidth={width}
            title={formatBucket(selectedMark.point.bucket, { t, formatters })}
            value={
              selectedMark.point.value === null
                ? t('charts.noData')
                : formatMeasure(selectedMark.point.value, series.measure, formatters)
            }
          />
        )}
      </Canvas>
    </Container>
  );
});

const Container = styled.View`
  align-self: stretch;
`;

// A touch's locationX is relative to the touched view, which must always be Container.
const Canvas = styled.View`
  flex: 1;
  pointer-events: none;
`;

const Placeholder = styled.View`
  align-items: center;
  justify-content: center;
`;
