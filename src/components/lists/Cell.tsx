import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { css, styled } from 'styled-components/native';

import { sizes, spacing } from '../../theme/tokens';
import { ControlPaddingContext } from '../primitives/ControlPaddingContext';
import { Touchable } from '../primitives/Touchable';
import type { PressHandler } from '../primitives/usePressHandler';

const VERTICAL_PADDING = 10;
/** The distance from an icon button's glyph to the edge of its touch target. */
const ICON_BUTTON_PADDING = 10;

export interface CellSlots {
  /** Precedes the separator's inset. */
  leading?: ReactNode;
  /** Static content at the end of the pressable area. */
  trailing?: ReactNode;
  /** A button beside the pressable area. Screen readers cannot reach one nested inside it. */
  control?: ReactNode;
  /** Full-width content below the pressable area. */
  footer?: ReactNode;
}

export interface CellInteraction extends AccessibilityProps {
  isDisabled?: boolean;
  onPress?: PressHandler;
  onLongPress?: () => void;
}

interface CellProps extends CellSlots, CellInteraction {
  /** The accessibility label of the pressable area. */
  label: string;
  children: ReactNode;
}

/** The frame of every row in a group: padding, slots, pressed state and separator. */
export function Cell({
  leading,
  trailing,
  control,
  footer,
  children,
  ...touchableProps
}: CellProps) {
  const hasSeparator = !footer;
  const content = (
    <>
      {leading ? <Leading>{leading}</Leading> : null}
      <Body $hasSeparator={hasSeparator} $hasControl={Boolean(control)}>
        <Content>{children}</Content>
        {trailing}
      </Body>
    </>
  );

  return (
    <View>
      <Line>
        {touchableProps.onPress || touchableProps.onLongPress ? (
          <PressableArea feedback={control || footer ? 'opacity' : 'highlight'} {...touchableProps}>
            {content}
          </PressableArea>
        ) : (
          <StaticArea>{content}</StaticArea>
        )}
        {control ? (
          <Control $hasSeparator={hasSeparator}>
            <ControlPaddingContext value={ICON_BUTTON_PADDING}>{control}</ControlPaddingContext>
          </Control>
        ) : null}
      </Line>
      {footer ? <Footer $hasSeparator>{footer}</Footer> : null}
    </View>
  );
}

const separatorStyle = css<{ $hasSeparator: boolean }>`
  border-bottom-width: ${({ $hasSeparator }) => ($hasSeparator ? StyleSheet.hairlineWidth : 0)}px;
  border-bottom-color: ${({ theme }) => theme.colors.separator};
`;

const areaStyle = css`
  flex: 1;
  flex-direction: row;
  padding-left: ${spacing.lg}px;
`;

const Line = styled.View`
  min-height: ${sizes.row}px;
  flex-direction: row;
`;

const StaticArea = styled.View`
  ${areaStyle}
`;

const PressableArea = styled(Touchable)`
  ${areaStyle}
`;

const Leading = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  padding: ${spacing.sm}px ${spacing.md}px ${spacing.sm}px 0;
`;

const Body = styled.View<{ $hasSeparator: boolean; $hasControl: boolean }>`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  padding-right: ${({ $hasControl }) => ($hasControl ? spacing.xs : spacing.lg)}px;
  ${separatorStyle}
`;

const Content = styled.View`
  flex: 1;
  padding: ${VERTICAL_PADDING}px 0;
`;

const Control = styled.View<{ $hasSeparator: boolean }>`
  max-width: 50%;
  flex-direction: row;
  align-items: center;
  padding-right: ${spacing.lg - ICON_BUTTON_PADDING}px;
  ${separatorStyle}
`;

const Footer = styled.View<{ $hasSeparator: boolean }>`
  margin-left: ${spacing.lg}px;
  padding: 0 ${spacing.lg}px ${spacing.sm}px 0;
  ${separatorStyle}
`;
