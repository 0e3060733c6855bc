import { styled } from 'styled-components/native';

import { Icon, type IconName } from '../../../components/primitives/Icon';
import { Text } from '../../../components/primitives/Text';
import { spacing } from '../../../theme/tokens';
import { ChartBlock } from './ChartBlock';

/** Explains why a section has no chart. */
export function MessageBlock({ icon, message }: { icon: IconName; message: string }) {
  return (
    <Container>
      <Icon name={icon} size={28} tone="muted" />
      <Text variant="secondary" tone="secondary" align="center">
        {message}
      </Text>
    </Container>
  );
}

const Container = styled(ChartBlock)`
  align-items: center;
  gap: ${spacing.sm}px;
  padding-top: ${spacing.xxl}px;
  padding-bottom: ${spacing.xxl}px;
`;
