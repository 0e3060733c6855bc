import { FAB } from 'react-native-paper';
import { styled } from 'styled-components/native';

import { sizes, spacing } from '../../theme/tokens';
import { useSnackbarClearance } from '../overlays/useSnackbarClearance';
import { useBottomInset } from '../screens/useBottomInset';
import { Icon, type IconName } from './Icon';
import { type PressHandler, usePressHandler } from './usePressHandler';

interface FabProps {
  /** The accessibility label. */
  label: string;
  icon?: IconName;
  onPress: PressHandler;
}

export function Fab({ label, icon = 'plus', onPress }: FabProps) {
  const bottom = useBottomInset() + spacing.lg;
  const handlePress = usePressHandler(onPress);
  useSnackbarClearance(bottom + sizes.fab);

  return (
    <Container $bottom={bottom}>
      <FAB
        accessibilityLabel={label}
        icon={() => <Icon name={icon} tone="onAccent" />}
        onPress={handlePress}
      />
    </Container>
  );
}

const Container = styled.View<{ $bottom: number }>`
  position: absolute;
  right: ${spacing.lg}px;
  bottom: ${({ $bottom }) => $bottom}px;
`;
