import { styled, useTheme } from 'styled-components/native';

import type { TintTone } from '../../theme/themes';
import { radii, spacing } from '../../theme/tokens';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

const DEFAULT_ICONS: Record<TintTone, IconName> = {
  neutral: 'information',
  accent: 'information',
  warning: 'alert',
  danger: 'alert-circle',
  success: 'check-circle',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: TintTone;
  icon?: IconName;
  action?: Action;
}

export function Banner({ message, title, tone = 'accent', icon, action }: BannerProps) {
  const tint = useTheme().tints[tone];
  return (
    <Container $color={tint.background}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={tint.text} />
      <Content aria-live="polite">
        {title !== undefined && (
          <Text variant="secondary" weight="semiBold">
            {title}
          </Text>
        )}
        <Text variant="secondary">{message}</Text>
        {action && <ActionButton variant="secondary" weight="semiBold" {...action} />}
      </Content>
    </Container>
  );
}

const Container = styled.View<{ $color: string }>`
  flex-direction: row;
  gap: ${spacing.md}px;
  margin: 0 ${spacing.lg}px ${spacing.lg}px;
  padding: ${spacing.md}px ${spacing.lg}px;
  border-radius: ${radii.md}px;
  background-color: ${({ $color }) => $color};
`;

const Content = styled.View`
  flex: 1;
`;

const ActionButton = styled(TextButton)`
  align-self: flex-start;
  margin: -${spacing.xs}px 0 -${spacing.md}px;
`;
