import { styled } from 'styled-components/native';

import { sizes, spacing } from '../../theme/tokens';
import { Text } from '../primitives/Text';
import { type TextAction, TextButton } from '../primitives/TextButton';

interface ListSummaryProps {
  text: string;
  action?: TextAction;
}

export function ListSummary({ text, action }: ListSummaryProps) {
  return (
    <Container>
      <Summary variant="caption" tone="secondary" aria-live="polite">
        {text}
      </Summary>
      {action && <TextButton variant="caption" weight="semiBold" {...action} />}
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
  margin: 0 ${spacing.xxxl}px;
`;

const Summary = styled(Text)`
  flex-shrink: 1;
`;
