import type { ViewProps } from 'react-native';
import { styled } from 'styled-components/native';

import { useFormatters } from '../../i18n/useFormatters';
import { fixedColors, radii, spacing } from '../../theme/tokens';
import { Text } from '../primitives/Text';

interface PhotoCounterProps extends ViewProps {
  index: number;
  photoCount: number;
}

export function PhotoCounter({ index, photoCount, ...viewProps }: PhotoCounterProps) {
  const { formatCount } = useFormatters();
  return (
    <Container {...viewProps}>
      <Label
        variant="caption"
        weight="semiBold"
      >{`${formatCount(index + 1)} / ${formatCount(photoCount)}`}</Label>
    </Container>
  );
}

const Container = styled.View`
  padding: 2px ${spacing.sm}px;
  border-radius: ${radii.sm}px;
  background-color: ${fixedColors.photoLabel};
`;

const Label = styled(Text)`
  color: ${fixedColors.white};
`;
