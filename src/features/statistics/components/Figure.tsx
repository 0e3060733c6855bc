import { styled } from 'styled-components/native';

import { Text } from '../../../components/primitives/Text';

interface FigureProps {
  label: string;
  /** Formatted for display. */
  value: string;
  size?: 'large' | 'small';
  /** False inside a button, which has its own accessibility label. */
  isAccessible?: boolean;
}

export function Figure({ label, value, size = 'large', isAccessible = true }: FigureProps) {
  return (
    <Container
      accessible={isAccessible}
      aria-label={isAccessible ? `${label}, ${value}` : undefined}
    >
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      {size === 'large' ? (
        <Text variant="figure">{value}</Text>
      ) : (
        <Text weight="semiBold">{value}</Text>
      )}
    </Container>
  );
}

const Container = styled.View`
  flex-shrink: 1;
`;
