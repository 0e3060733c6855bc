import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { useFormatters } from '../../i18n/useFormatters';
import { type Colors, radii, sizes, spacing } from '../../theme/tokens';
import { ControlPaddingContext } from './ControlPaddingContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { PressHandler } from './usePressHandler';

const PILL_STYLES = {
  page: { colorToken: 'surface', height: 36, padding: 14 },
  surface: { colorToken: 'fill', height: 30, padding: 10 },
} as const;

type Placement = keyof typeof PILL_STYLES;

interface PillProps {
  label: string;
  /** What is behind the chip: the page background, or a group's surface. */
  placement?: Placement;
  count?: number;
  icon?: IconName;
  trailingIcon?: IconName;
  tone?: 'primary' | 'accent';
  isSelected?: boolean;
}

interface ChipProps extends PillProps {
  role?: 'button' | 'tab' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  isDisabled?: boolean;
  onPress?: PressHandler;
  onLongPress?: () => void;
  /** Makes the whole chip a remove button, instead of `onPress`. */
  onRemove?: PressHandler;
}

export function Chip({
  role = 'button',
  accessibilityLabel,
  isDisabled,
  onPress,
  onLongPress,
  onRemove,
  ...pillProps
}: ChipProps) {
  const { t } = useTranslation();
  const { label, count, isSelected } = pillProps;

  if (onRemove) {
    return (
      <Target
        label={t('common.removeNamed', { name: label })}
        isDisabled={isDisabled}
        onPress={onRemove}
      >
        <Pill {...pillProps} trailingIcon="close" />
      </Target>
    );
  }
  if (!onPress) {
    return (
      <StaticContainer>
        <Pill {...pillProps} />
      </StaticContainer>
    );
  }
  const isCheckable = role === 'radio' || role === 'checkbox';
  return (
    <Target
      role={role}
      label={accessibilityLabel ?? (count === undefined ? label : `${label}, ${count}`)}
      aria-checked={isCheckable ? Boolean(isSelected) : undefined}
      aria-selected={isCheckable ? undefined : isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      onLongPress={onLongPress}
    >
      <Pill {...pillProps} />
    </Target>
  );
}

function Pill({
  label,
  placement = 'page',
  count,
  icon,
  trailingIcon,
  tone = 'primary',
  isSelected = false,
}: PillProps) {
  const { formatCount } = useFormatters();
  const marginRight = useContext(ControlPaddingContext);
  const contentTone = isSelected ? 'onAccent' : tone;
  return (
    <PillContainer
      style={{ marginRight }}
      $placement={placement}
      $colorToken={isSelected ? 'accent' : PILL_STYLES[placement].colorToken}
    >
      {icon && <Icon name={icon} size={16} tone={contentTone} />}
      <Label
        variant="secondary"
        tone={contentTone}
        weight={placement === 'page' ? 'semiBold' : 'regular'}
        numberOfLines={1}
      >
        {label}
      </Label>
      {count !== undefined && (
        <Text variant="caption" tone={isSelected ? 'onAccent' : 'secondary'}>
          {formatCount(count)}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={16} tone={contentTone} />}
    </PillContainer>
  );
}

// Fits inside a group on a screen that is 320 points wide.
const MAX_WIDTH = 256;

const Target = styled(Touchable)`
  min-width: ${sizes.touchTarget}px;
  max-width: ${MAX_WIDTH}px;
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
  padding: ${spacing.xs}px 0;
`;

const StaticContainer = styled.View`
  max-width: ${MAX_WIDTH}px;
  padding: ${spacing.xs}px 0;
`;

const PillContainer = styled.View<{ $placement: Placement; $colorToken: keyof Colors }>`
  min-height: ${({ $placement }) => PILL_STYLES[$placement].height}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.xs}px;
  padding: 0 ${({ $placement }) => PILL_STYLES[$placement].padding}px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $colorToken }) => theme.colors[$colorToken]};
`;

const Label = styled(Text)`
  flex-shrink: 1;
`;
