import type { StyleProp, ViewStyle } from 'react-native';
import { styled } from 'styled-components/native';

import type { Tone } from '../../theme/themes';
import { sizes } from '../../theme/tokens';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, size, tone = 'accent', color, ...props }: IconButtonProps) {
  return (
    <IconTouchable {...props}>
      <Icon name={icon} size={size} tone={tone} color={color} />
    </IconTouchable>
  );
}

export const IconTouchable = styled(Touchable)`
  width: ${sizes.touchTarget}px;
  height: ${sizes.touchTarget}px;
  align-items: center;
  justify-content: center;
`;
