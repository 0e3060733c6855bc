import { Fragment } from 'react';
import { styled } from 'styled-components/native';

import { BAR_MAX_FONT_SCALE } from '../../theme/tokens';
import { Text } from '../primitives/Text';
import { type ChartLayout, X_TICK_LENGTH } from './chartLayout';

// A frame is larger than any label, so that an underestimated text width truncates nothing.
const FRAME_WIDTH = 200;
const FRAME_HEIGHT = 24;

export function ChartAxes({ layout }: { layout: ChartLayout }) {
  const { plotWidth, plotBottom, yTicks, yLabelX, xLabels, xLabelY } = layout;
  return (
    <Container>
      {yTicks.length === 0 && <GridLine style={{ top: plotBottom, width: plotWidth }} />}
      {yTicks.map(({ y, text }, index) => (
        <Fragment key={index}>
          <GridLine style={{ top: y, width: plotWidth }} />
          <LabelFrame style={{ left: yLabelX, top: y }}>
            <Label>{text}</Label>
          </LabelFrame>
        </Fragment>
      ))}
      {xLabels.map(({ x, tickX, text }, index) => (
        <Fragment key={index}>
          <Tick style={{ left: tickX, top: plotBottom }} />
          <LabelFrame style={{ left: x - FRAME_WIDTH / 2, top: xLabelY }}>
            <Label align="center">{text}</Label>
          </LabelFrame>
        </Fragment>
      ))}
    </Container>
  );
}

const Container = styled.View`
  position: absolute;
`;

const GridLine = styled.View`
  position: absolute;
  height: 1px;
  background-color: ${({ theme }) => theme.colors.separator};
`;

const Tick = styled.View`
  position: absolute;
  width: 1px;
  height: ${X_TICK_LENGTH}px;
  margin-left: -0.5px;
  background-color: ${({ theme }) => theme.colors.iconMuted};
`;

const LabelFrame = styled.View`
  position: absolute;
  width: ${FRAME_WIDTH}px;
  height: ${FRAME_HEIGHT}px;
  justify-content: center;
  margin-top: -${FRAME_HEIGHT / 2}px;
`;

const Label = styled(Text).attrs({
  variant: 'tabLabel',
  tone: 'secondary',
  numberOfLines: 1,
  maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
})``;
