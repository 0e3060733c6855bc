import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import { Icon } from '../../../components/primitives/Icon';
import { Touchable } from '../../../components/primitives/Touchable';
import { fixedColors, radii, sizes, spacing, tileColors } from '../../../theme/tokens';

const COLOR_NAMES = Object.keys(tileColors) as (keyof typeof tileColors)[];
const SWATCH_SIZE = 32;
const PADDING = 6;
const MIN_SINGLE_ROW_WINDOW_WIDTH =
  COLOR_NAMES.length * sizes.touchTarget + 2 * (spacing.lg + PADDING);
const WRAPPED_COLUMN_COUNT = 5;

interface ColorSwatchesProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorSwatches({ value, onChange }: ColorSwatchesProps) {
  const { t } = useTranslation();
  const isWrapped = useWindowDimensions().width < MIN_SINGLE_ROW_WINDOW_WIDTH;

  return (
    <Container role="radiogroup" aria-label={t('categories.editor.color')}>
      {COLOR_NAMES.map(name => {
        const color = tileColors[name];
        return (
          <SwatchButton
            key={name}
            role="radio"
            label={t(`categories.colors.${name}`)}
            aria-checked={color === value}
            $isWrapped={isWrapped}
            onPress={() => onChange(color)}
          >
            <Swatch $color={color}>
              {color === value && <Icon name="check" size={18} color={fixedColors.white} />}
            </Swatch>
          </SwatchButton>
        );
      })}
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: center;
  padding: ${PADDING}px;
`;

const SwatchButton = styled(Touchable)<{ $isWrapped: boolean }>`
  ${({ $isWrapped }) => ($isWrapped ? `width: ${100 / WRAPPED_COLUMN_COUNT}%;` : 'flex: 1;')}
  height: ${sizes.touchTarget}px;
  align-items: center;
  justify-content: center;
`;

const Swatch = styled.View<{ $color: string }>`
  width: ${SWATCH_SIZE}px;
  height: ${SWATCH_SIZE}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.pill}px;
  background-color: ${({ $color }) => $color};
`;
