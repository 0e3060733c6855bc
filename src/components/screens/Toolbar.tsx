import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { BAR_MAX_FONT_SCALE, sizes, spacing } from '../../theme/tokens';
import { useSnackbarClearance } from '../overlays/useSnackbarClearance';
import type { Action } from '../primitives/Button';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

export interface ToolbarAction extends Action {
  icon: IconName;
  isDestructive?: boolean;
}

/** The last child of a Screen. It applies the bottom safe area, so the tab bar must be hidden. */
export function Toolbar({ actions }: { actions: readonly ToolbarAction[] }) {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useSnackbarClearance(height);

  return (
    <Container
      role="toolbar"
      $bottomInset={bottom}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {actions.map(({ icon, isDestructive, ...action }) => {
        const tone = isDestructive ? 'danger' : 'accent';
        return (
          <ToolbarButton key={action.label} {...action}>
            <Icon name={icon} tone={tone} />
            <Text
              variant="tabLabel"
              tone={tone}
              weight="semiBold"
              align="center"
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {action.label}
            </Text>
          </ToolbarButton>
        );
      })}
    </Container>
  );
}

const Container = styled.View<{ $bottomInset: number }>`
  flex-direction: row;
  padding-bottom: ${({ $bottomInset }) => $bottomInset}px;
  border-top-width: ${StyleSheet.hairlineWidth}px;
  border-top-color: ${({ theme }) => theme.colors.separator};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const ToolbarButton = styled(Touchable)`
  min-height: ${sizes.row}px;
  flex: 1;
  align-items: center;
  gap: 2px;
  padding: ${spacing.sm}px ${spacing.xs}px;
`;
