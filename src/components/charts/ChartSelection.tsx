import { styled, useTheme } from 'styled-components/native';

import { BAR_MAX_FONT_SCALE, radii, spacing } from '../../theme/tokens';
import { Text } from '../primitives/Text';
import { ChartDot } from './ChartDot';
import type { Mark } from './marks';

const DOT_RADIUS = 7;

interface ChartTooltipProps {
  x: number;
  chartWidth: number;
  title: string;
  value: string;
}

/** Opens on the side of `x` that has more room, and extends over `x` only if its text needs to. */
export function ChartTooltip({ x, chartWidth, title, value }: ChartTooltipProps) {
  const opensRight = x < chartWidth / 2;
  return (
    <Frame style={{ flexDirection: opensRight ? 'row' : 'row-reverse' }}>
      <Spacer style={{ width: (opensRight ? x : chartWidth - x) + spacing.md }} />
      <Bubble>
        <BubbleText variant="secondary" weight="bold">
          {value}
        </BubbleText>
        <BubbleText variant="tabLabel">{title}</BubbleText>
      </Bubble>
    </Frame>
  );
}

export function SelectedDot({ mark: { x, y }, color }: { mark: Mark; color: string }) {
  const { colors } = useTheme();
  return y === null ? null : (
    <ChartDot dot={{ x, y, radius: DOT_RADIUS }} color={colors.surface} fillColor={color} />
  );
}

export const CursorLine = styled.View`
  position: absolute;
  width: 1px;
  margin-left: -0.5px;
  background-color: ${({ theme }) => theme.colors.iconMuted};
`;

const Frame = styled.View`
  position: absolute;
  top: 0;
  left: 0;
  right: 0;
`;

const Spacer = styled.View`
  flex-shrink: 1;
`;

const Bubble = styled.View`
  max-width: 100%;
  padding: ${spacing.xs}px 10px 6px;
  border-radius: ${radii.sm}px;
  background-color: ${({ theme }) => theme.colors.text};
`;

const BubbleText = styled(Text).attrs({
  numberOfLines: 3,
  maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
})`
  color: ${({ theme }) => theme.colors.surface};
`;
