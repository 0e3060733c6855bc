import type { TextProps as NativeTextProps } from 'react-native';
import { styled } from 'styled-components/native';

import { getToneColor, type Tone } from '../../theme/themes';
import { fonts, type FontWeight, type TextVariant, typography } from '../../theme/tokens';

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
      $variant={variant}
      $tone={tone}
      $fontFamily={weight ? fonts[weight] : typography[variant].fontFamily}
      $align={align}
      {...props}
    />
  );
}

const StyledText = styled.Text<{
  $variant: TextVariant;
  $tone: Tone;
  $fontFamily: string;
  $align: TextProps['align'];
}>`
  color: ${({ theme, $tone }) => getToneColor(theme, $tone)};
  font-family: ${({ $fontFamily }) => $fontFamily};
  font-size: ${({ $variant }) => typography[$variant].fontSize}px;
  line-height: ${({ $variant }) => typography[$variant].lineHeight}px;
  ${({ $align }) => $align && `text-align: ${$align};`}
`;
