import { styled, useTheme } from 'styled-components/native';

import type { TintTone } from '../../theme/themes';
import { radii, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: TintTone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const tint = useTheme().tints[tone];
  return (
    <Container $color={tint.background}>
      {icon && <Icon name={icon} size={12} color={tint.text} />}
      <Label variant="badge" $color={tint.text}>
        {label}
      </Label>
    </Container>
  );
}

const Container = styled.View<{ $color: string }>`
  flex-shrink: 1;
  flex-direction: row;
  align-items: center;
  gap: 2px;
  padding: 2px ${spacing.sm}px;
  border-radius: ${radii.sm}px;
  background-color: ${({ $color }) => $color};
`;

const Label = styled(Text)<{ $color: string }>`
  flex-shrink: 1;
  color: ${({ $color }) => $color};
`;
