import { useContext } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { styled } from 'styled-components/native';

import { type FontWeight, sizes, spacing, type TextVariant, typography } from '../../theme/tokens';
import type { Action } from './Button';
import { ControlPaddingContext } from './ControlPaddingContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextAction extends Action {
  trailingIcon?: IconName;
  isDestructive?: boolean;
  /** Replaces `label` for screen readers, when `label` is ambiguous without its surroundings. */
  accessibilityLabel?: string;
}

interface TextButtonProps extends TextAction {
  variant?: TextVariant;
  weight?: FontWeight;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  accessibilityLabel = label,
  icon,
  trailingIcon,
  isDestructive = false,
  variant = 'body',
  weight,
  maxFontSizeMultiplier,
  ...props
}: TextButtonProps) {
  const padding = useContext(ControlPaddingContext);
  const tone = isDestructive ? 'danger' : 'accent';
  const iconSize = typography[variant].fontSize + 2;
  return (
    <Container label={accessibilityLabel} $padding={padding} {...props}>
      {icon && <Icon name={icon} size={iconSize} tone={tone} />}
      <Label
        variant={variant}
        tone={tone}
        weight={weight}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </Label>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} tone={tone} />}
    </Container>
  );
}

const Container = styled(Touchable)<{ $padding: number }>`
  min-width: ${sizes.touchTarget}px;
  min-height: ${sizes.touchTarget}px;
  flex-shrink: 1;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.xs}px;
  padding-right: ${({ $padding }) => $padding}px;
`;

const Label = styled(Text)`
  flex-shrink: 1;
`;
