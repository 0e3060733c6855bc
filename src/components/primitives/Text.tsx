import type { TextProps as NativeTextProps } from 'react-native';
import { styled } from 'styled-components/native';

import { getToneColor, type Tone } from '../../theme/themes';
import {
  fonts,
  type FontWeight,
  MAX_FONT_SCALE,
  type TextVariant,
  typography,
} from '../../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', tone = 'primary', weight, align, ...props }: TextProps) {
  return (
    <StyledText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      $variant={variant}
      $tone={tone}
      $fontFamily={weight ? fonts[weight] : typography[variant].fontFamily}
      $align={align}
      // iOS shrinks only the font, so a line that rounding makes too high would never fit.
      $hasLineHeight={!props.adjustsFontSizeToFit}
      {...props}
    />
  );
}

const StyledText = styled.Text<{
  $variant: TextVariant;
  $tone: Tone;
  $fontFamily: string;
  $align: TextProps['align'];
  $hasLineHeight: boolean;
}>`
  color: ${({ theme, $tone }) => getToneColor(theme, $tone)};
  font-family: ${({ $fontFamily }) => $fontFamily};
  font-size: ${({ $variant }) => typography[$variant].fontSize}px;
  ${({ $variant, $hasLineHeight }) => $hasLineHeight && `line-height: ${typography[$variant].lineHeight}px;`}
  ${({ $align }) => $align && `text-align: ${$align};`}
`;
