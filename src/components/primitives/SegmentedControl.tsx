import { styled } from 'styled-components/native';

import { BAR_MAX_FONT_SCALE, radii, shadows, sizes, spacing } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessibility label of the whole control. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <Container role="radiogroup" aria-label={label}>
      <Track />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
          >
            {isSelected && <Thumb style={shadows.control} />}
            <Text
              variant="secondary"
              weight={isSelected ? 'semiBold' : 'regular'}
              align="center"
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Segment>
        );
      })}
    </Container>
  );
}

// The track is drawn shorter than the segments, which keep the full touch target height.
const TRACK_INSET = 4;
const THUMB_INSET = 2;

const Container = styled.View`
  flex-direction: row;
`;

const Track = styled.View`
  position: absolute;
  top: ${TRACK_INSET}px;
  right: 0;
  bottom: ${TRACK_INSET}px;
  left: 0;
  border-radius: ${radii.sm + THUMB_INSET}px;
  background-color: ${({ theme }) => theme.colors.fill};
`;

const Segment = styled(Touchable)`
  min-height: ${sizes.touchTarget}px;
  flex: 1;
  justify-content: center;
  padding: ${spacing.md}px ${spacing.xs}px;
`;

const Thumb = styled.View`
  position: absolute;
  top: ${TRACK_INSET + THUMB_INSET}px;
  right: ${THUMB_INSET}px;
  bottom: ${TRACK_INSET + THUMB_INSET}px;
  left: ${THUMB_INSET}px;
  border-radius: ${radii.sm}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;
