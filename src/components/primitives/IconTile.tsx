import type { StyleProp, ViewStyle } from 'react-native';
import { styled } from 'styled-components/native';

import { getTintColor } from '../../theme/colorFunctions';
import { tileColors } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

const ICON_SIZE_RATIO = 0.58;
const RADIUS_RATIO = 0.24;

interface IconTileProps {
  icon: IconName;
  color?: string;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconTile({ icon, color = tileColors.gray, size = 32, style }: IconTileProps) {
  return (
    <Tile $color={color} $size={size} style={style}>
      <Icon name={icon} color={color} size={Math.round(size * ICON_SIZE_RATIO)} />
    </Tile>
  );
}

const Tile = styled.View<{ $color: string; $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ $size }) => Math.round($size * RADIUS_RATIO)}px;
  background-color: ${({ $color }) => getTintColor($color)};
`;
