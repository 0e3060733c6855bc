import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import { spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { Text } from '../primitives/Text';
import { Cell, type CellInteraction, type CellSlots } from './Cell';
import { InlineError } from './InlineError';

/** From this font scale, the value is placed below the title. */
const STACKED_FONT_SCALE = 1.5;
/** At a font scale of 1. An emphasized value that would leave the title less moves below it. */
const MIN_TITLE_WIDTH = 80;

export interface RowProps extends CellSlots, CellInteraction {
  title: string;
  subtitle?: string;
  value?: string;
  /** Draws `value` as a bold figure on one line. */
  isValueEmphasized?: boolean;
  /** Drawn on a tile of `iconColor`. */
  icon?: IconName;
  iconColor?: string;
  hasChevron?: boolean;
  hasCheckmark?: boolean;
  isDestructive?: boolean;
  error?: string;
}

export function Row({
  title,
  subtitle,
  value,
  isValueEmphasized,
  icon,
  iconColor,
  hasChevron,
  hasCheckmark,
  isDestructive,
  error,
  accessibilityLabel,
  leading,
  trailing,
  ...cellProps
}: RowProps) {
  const { fontScale } = useWindowDimensions();
  const isStacked = fontScale >= STACKED_FONT_SCALE;
  const titleText = (
    <>
      <Text tone={isDestructive ? 'danger' : 'primary'} numberOfLines={3}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" tone="secondary">
          {subtitle}
        </Text>
      ) : null}
    </>
  );
  const valueText = value ? (
    <Text
      tone={isValueEmphasized ? 'primary' : 'secondary'}
      weight={isValueEmphasized ? 'bold' : 'regular'}
      align={isStacked ? 'left' : 'right'}
      numberOfLines={isValueEmphasized ? 1 : 3}
      adjustsFontSizeToFit={isValueEmphasized}
    >
      {value}
    </Text>
  ) : null;

  return (
    <Cell
      label={accessibilityLabel ?? [title, subtitle, value, error].filter(Boolean).join(', ')}
      leading={icon ? <IconTile icon={icon} color={iconColor} /> : leading}
      trailing={
        <>
          {!isStacked && !isValueEmphasized && valueText && <Value>{valueText}</Value>}
          {trailing}
          {hasCheckmark && <Icon name="check" size={22} tone="accent" />}
          {hasChevron && <RowChevron />}
        </>
      }
      {...cellProps}
    >
      {isValueEmphasized && !isStacked ? (
        <WrappingLine>
          <TitleColumn style={{ flexBasis: MIN_TITLE_WIDTH * fontScale }}>{titleText}</TitleColumn>
          {valueText}
        </WrappingLine>
      ) : (
        titleText
      )}
      {isStacked && valueText}
      {error ? <InlineError message={error} /> : null}
    </Cell>
  );
}

export function RowChevron() {
  return (
    <Chevron>
      <Icon name="chevron-right" size={20} tone="muted" />
    </Chevron>
  );
}

const WrappingLine = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  column-gap: ${spacing.sm}px;
`;

const TitleColumn = styled.View`
  flex-grow: 1;
`;

const Value = styled.View`
  max-width: 50%;
  padding: ${spacing.sm}px 0;
`;

// The margin cancels the glyph's side bearing, so that its tip aligns with other trailing content.
const Chevron = styled.View`
  margin-right: -6px;
`;
