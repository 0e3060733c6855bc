import { css, styled } from 'styled-components/native';

import { radii, spacing } from '../../theme/tokens';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { PressHandler } from './usePressHandler';

interface CountTileProps {
  icon: IconName;
  color: string;
  label: string;
  /** Formatted for display. */
  value: string;
  onPress?: PressHandler;
}

/** Shares the width of an `InsetRow` with its siblings. */
export function CountTile({ icon, color, label, value, onPress }: CountTileProps) {
  const accessibilityLabel = `${label}, ${value}`;
  const content = (
    <>
      <Figure>
        <IconTile icon={icon} color={color} />
        <Value variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Value>
      </Figure>
      <Text variant="secondary" tone="secondary">
        {label}
      </Text>
    </>
  );

  return onPress ? (
    <PressableTile label={accessibilityLabel} onPress={onPress}>
      {content}
    </PressableTile>
  ) : (
    <StaticTile accessible aria-label={accessibilityLabel}>
      {content}
    </StaticTile>
  );
}

const tileStyle = css`
  flex: 1;
  justify-content: space-between;
  gap: ${spacing.sm}px;
  padding: ${spacing.md}px 14px;
  border-radius: ${radii.md}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const StaticTile = styled.View`
  ${tileStyle}
`;

const PressableTile = styled(Touchable)`
  ${tileStyle}
`;

const Figure = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: ${spacing.xs}px;
`;

const Value = styled(Text)`
  flex-shrink: 1;
`;
