import { BarChart } from 'react-native-gifted-charts';
import { styled } from 'styled-components/native';

import type { SeriesPoint } from '../../domain/statistics/series';
import { getTintColor } from '../../theme/colorFunctions';
import type { ChartLayout } from './chartLayout';
import { getPlotProps, renderNoLabel } from './plotProps';

const UNSELECTED_OPACITY = 0.35;

interface BarPlotProps {
  layout: ChartLayout;
  color: string;
  selectedPoint: SeriesPoint | undefined;
}

export function BarPlot({ layout, color, selectedPoint }: BarPlotProps) {
  const { bars, baselineY, plotWidth, plotBottom } = layout;
  const [firstBar] = bars;
  if (!firstBar) return null;

  const unselectedColor = selectedPoint ? getTintColor(color, UNSELECTED_OPACITY) : color;
  const data = bars.map((bar, index) => ({
    value: bar.y < baselineY ? bar.height : -bar.height,
    spacing: (bars[index + 1]?.x ?? plotWidth) - bar.x - bar.width,
    frontColor: bar.point === selectedPoint ? color : unselectedColor,
    labelComponent: renderNoLabel,
  }));

  // The library's plot extends plotBottom above and below its baseline, which moves to baselineY.
  return (
    <Clip style={{ width: plotWidth, height: plotBottom }}>
      <Plot style={{ left: firstBar.x, top: baselineY - plotBottom, width: plotWidth }}>
        <BarChart
          {...getPlotProps(plotWidth, plotBottom)}
          data={data}
          mostNegativeValue={-plotBottom}
          noOfSectionsBelowXAxis={1}
          initialSpacing={0}
          barWidth={firstBar.width}
          barBorderRadius={firstBar.radius}
          disablePress
        />
      </Plot>
    </Clip>
  );
}

const Clip = styled.View`
  position: absolute;
  overflow: hidden;
`;

const Plot = styled.View`
  position: absolute;
`;
