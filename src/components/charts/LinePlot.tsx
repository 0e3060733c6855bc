import { memo, useId } from 'react';
import { LineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';

import { ChartDot } from './ChartDot';
import type { ChartLayout } from './chartLayout';
import { hasValue } from './marks';
import { getPlotProps, renderNoLabel } from './plotProps';

interface LinePlotProps {
  layout: ChartLayout;
  color: string;
}

// Memoized because the library rebuilds its paths on every render, and a drag renders Chart often.
export const LinePlot = memo(function LinePlot({ layout, color }: LinePlotProps) {
  const { colors } = useTheme();
  return (
    <>
      <Line layout={layout} color={color} />
      {layout.dots.map(dot => (
        <ChartDot key={dot.x} dot={dot} color={color} fillColor={colors.surface} />
      ))}
    </>
  );
});

function Line({ layout, color }: LinePlotProps) {
  const gradientId = useId();
  const { segments, plotWidth, plotBottom, lineWidth } = layout;
  const valueMarks = layout.marks.filter(hasValue);
  const startX = valueMarks[0]?.x ?? 0;
  const endX = valueMarks.at(-1)?.x ?? 0;
  if (startX === endX) return null;

  const marks = layout.marks.filter(({ x }) => x >= startX && x <= endX);
  const data = marks.map(({ x, y }, index) => ({
    value: y === null ? undefined : plotBottom - y,
    spacing: (marks[index + 1]?.x ?? plotWidth) - x,
    labelComponent: renderNoLabel,
  }));

  return (
    <Plot style={{ width: plotWidth, height: plotBottom + lineWidth }}>
      <LineChart
        {...getPlotProps(plotWidth, plotBottom)}
        data={data}
        initialSpacing={startX}
        // The library closes the area as if every point had this spacing.
        spacing={(endX - startX) / (marks.length - 1)}
        interpolateMissingValues={false}
        hideDataPoints
        color={color}
        thickness={lineWidth}
        strokeLinecap="round"
        // The library would fill a gap as a value of 0.
        areaChart={segments.length === 1}
        areaGradientId={gradientId}
        areaGradientComponent={() => (
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={0.2} />
            <Stop offset="1" stopColor={color} stopOpacity={0.04} />
          </LinearGradient>
        )}
      />
    </Plot>
  );
}

// The library draws a line one point above its value.
const Plot = styled.View`
  position: absolute;
  top: 1px;
  overflow: hidden;
`;
