import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { styled } from 'styled-components/native';

import { spacing } from '../../theme/tokens';

const SCROLL_STYLE = { flexGrow: 0, flexShrink: 0 };
const CONTENT_STYLE = { gap: spacing.sm, paddingHorizontal: spacing.lg };

/** Wraps chips onto further lines. Each chip includes its own vertical spacing. */
export const ChipRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  column-gap: ${spacing.sm}px;
`;

/** One line of chips that scrolls from edge to edge of the page. */
export function ScrollingChipRow({ style, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollsToTop={false}
      style={[SCROLL_STYLE, style]}
      contentContainerStyle={CONTENT_STYLE}
      {...props}
    />
  );
}
