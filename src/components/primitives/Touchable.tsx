import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from 'styled-components/native';

import { fixedColors } from '../../theme/tokens';
import { type PressHandler, usePressHandler } from './usePressHandler';

const DIMMED_STYLE = { opacity: 0.55 };
const DISABLED_STYLE = { opacity: 0.4 };
const RIPPLE = { color: fixedColors.ripple, foreground: true };

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'disabled' | 'onPress' | 'style'
> {
  /** The accessibility label. */
  label: string;
  role?: Role;
  /** `highlight` suits rows and cards; `opacity` suits buttons and images. */
  feedback?: 'opacity' | 'highlight';
  isDisabled?: boolean;
  onPress?: PressHandler;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({
  label,
  role = 'button',
  feedback = 'opacity',
  isDisabled = false,
  onPress,
  style,
  ...props
}: TouchableProps) {
  const { colors } = useTheme();
  const handlePress = usePressHandler(onPress);
  const hasRipple = feedback === 'highlight' && Platform.OS === 'android';
  const pressedStyle = feedback === 'highlight' ? { backgroundColor: colors.fill } : DIMMED_STYLE;

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      android_ripple={hasRipple ? RIPPLE : undefined}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && !hasRipple && pressedStyle,
        isDisabled && DISABLED_STYLE,
      ]}
      {...props}
    />
  );
}
