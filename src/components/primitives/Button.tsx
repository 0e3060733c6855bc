import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { radii, sizes, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { PressHandler } from './usePressHandler';

/** The props that every button shares, and the shape of an `action` prop. */
export interface Action {
  label: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: PressHandler;
}

interface ButtonProps extends Action {
  variant?: 'primary' | 'secondary' | 'destructive';
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  onPress,
  ...props
}: ButtonProps) {
  const { colors, tints } = useTheme();
  const { background, text } = {
    primary: { background: colors.accent, text: colors.onAccent },
    secondary: tints.accent,
    destructive: tints.danger,
  }[variant];

  return (
    <Container
      label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      $color={background}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        icon && <Icon name={icon} size={20} color={text} />
      )}
      <Label weight="semiBold" align="center" $color={text}>
        {label}
      </Label>
    </Container>
  );
}

const Container = styled(Touchable)<{ $color: string }>`
  min-height: ${sizes.row}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
  padding: ${spacing.md}px ${spacing.xl}px;
  border-radius: ${radii.md}px;
  background-color: ${({ $color }) => $color};
`;

const Label = styled(Text)<{ $color: string }>`
  flex-shrink: 1;
  color: ${({ $color }) => $color};
`;
