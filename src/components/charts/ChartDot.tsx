import { styled } from 'styled-components/native';

import { radii } from '../../theme/tokens';
import type { Dot } from './shapes';

interface ChartDotProps {
  dot: Dot;
  color: string;
  fillColor: string;
}

export function ChartDot({ dot: { x, y, radius }, color, fillColor }: ChartDotProps) {
  return (
    <Circle
      style={{
        left: x - radius,
        top: y - radius,
        width: 2 * radius,
        height: 2 * radius,
        borderColor: color,
        backgroundColor: fillColor,
      }}
    />
  );
}

const Circle = styled.View`
  position: absolute;
  border-width: 2px;
  border-radius: ${radii.pill}px;
`;
