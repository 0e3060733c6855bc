import { styled } from 'styled-components/native';

import { sizes, spacing } from '../../theme/tokens';
import { Text } from '../primitives/Text';
import { type TextAction, TextButton } from '../primitives/TextButton';

interface SectionHeaderProps {
  title: string;
  action?: TextAction;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Container>
      <Title role="heading" variant="section">
        {title}
      </Title>
      {action && <TextButton {...action} />}
    </Container>
  );
}

const Container = styled.View`
  min-height: ${sizes.touchTarget}px;
  flex-direction: row;
  flex-wrap: wrap;
  align-content: center;
  align-items: center;
  justify-content: space-between;
  column-gap: ${spacing.md}px;
  margin: -${spacing.xs}px ${spacing.xl}px 0;
`;

const Title = styled(Text)`
  flex-shrink: 1;
`;
