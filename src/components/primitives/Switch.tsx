import Animated from 'react-native-reanimated';
import { styled, useTheme } from 'styled-components/native';

import { fixedColors, radii, shadows } from '../../theme/tokens';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 2;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const TRANSITION_DURATION_MS = 160;

/** Draws the state only. The enclosing control, such as SwitchRow, has the role and the handler. */
export function Switch({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  return (
    <Track $color={isOn ? colors.accent : colors.switchTrack}>
      <Animated.View
        style={{
          transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
          transitionProperty: 'transform',
          transitionDuration: TRANSITION_DURATION_MS,
        }}
      >
        <Thumb style={shadows.control} />
      </Animated.View>
    </Track>
  );
}

const Track = styled.View<{ $color: string }>`
  width: ${TRACK_WIDTH}px;
  align-items: flex-start;
  padding: ${TRACK_PADDING}px;
  border-radius: ${radii.pill}px;
  background-color: ${({ $color }) => $color};
`;

const Thumb = styled.View`
  width: ${THUMB_SIZE}px;
  height: ${THUMB_SIZE}px;
  border-radius: ${radii.pill}px;
  background-color: ${fixedColors.white};
`;
