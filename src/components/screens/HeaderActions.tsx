import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { BAR_MAX_FONT_SCALE, spacing } from '../../theme/tokens';
import { useIsTaskRunning } from '../overlays/useTask';
import type { Action } from '../primitives/Button';
import type { IconName } from '../primitives/Icon';
import { IconButton, IconTouchable } from '../primitives/IconButton';
import { TextButton } from '../primitives/TextButton';

// The chevron glyph fills half of its box, so it needs a larger size to match other icons.
const ICON_SIZES: Partial<Record<IconName, number>> = { 'chevron-left': 32 };

/** With an `icon`, `label` is only the accessibility label. */
export interface HeaderAction extends Action {
  /** Draws a text action in semibold. */
  isPrimary?: boolean;
  isBusy?: boolean;
}

export function HeaderActions({ actions }: { actions: readonly HeaderAction[] }) {
  // The task overlay cannot cover a native header.
  const isTaskRunning = useIsTaskRunning();
  return (
    <Container aria-hidden={isTaskRunning}>
      {actions.map(action => (
        <HeaderButton
          key={action.label}
          {...action}
          isDisabled={action.isDisabled || isTaskRunning}
        />
      ))}
    </Container>
  );
}

function HeaderButton({ icon, isPrimary, isBusy, ...action }: HeaderAction) {
  const { colors } = useTheme();
  if (isBusy) {
    return (
      <IconTouchable label={action.label} aria-busy>
        <ActivityIndicator aria-hidden color={colors.accent} />
      </IconTouchable>
    );
  }
  if (icon) return <IconButton icon={icon} size={ICON_SIZES[icon]} {...action} />;
  return (
    <PaddedTextButton
      variant="header"
      weight={isPrimary ? 'semiBold' : 'regular'}
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      {...action}
    />
  );
}

const Container = styled.View`
  flex-direction: row;
  align-items: center;
`;

const PaddedTextButton = styled(TextButton)`
  flex-shrink: 0;
  padding: 0 ${spacing.md}px;
`;
