import { Fragment } from 'react';
import { styled } from 'styled-components/native';

import { findMatchRanges } from '../../domain/text';
import { fonts } from '../../theme/tokens';
import { Text, type TextProps } from './Text';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  query?: string;
}

export function HighlightedText({ text, query, ...textProps }: HighlightedTextProps) {
  const ranges = query ? findMatchRanges(text, query) : [];
  return (
    <Text {...textProps}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Match>{text.slice(start, end)}</Match>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  );
}

const Match = styled.Text`
  color: ${({ theme }) => theme.colors.accent};
  font-family: ${fonts.bold};
`;
