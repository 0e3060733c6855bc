import { useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { styled } from 'styled-components/native';

import { BAR_MAX_FONT_SCALE, spacing } from '../../theme/tokens';
import { Text } from '../primitives/Text';
import { type HeaderAction, HeaderActions } from './HeaderActions';

const BAR_HEIGHT = 56;

interface HeaderBarProps {
  title: string;
  left: readonly HeaderAction[];
  right: readonly HeaderAction[];
  topInset: number;
}

/** A compact header with a centered title, for places where no native header can be used. */
export function HeaderBar({ title, left, right, topInset }: HeaderBarProps) {
  // Both sides take the width of the wider one, which keeps the title centered.
  const [sideWidth, setSideWidth] = useState(0);

  function handleSideLayout({ nativeEvent }: LayoutChangeEvent) {
    setSideWidth(current => Math.max(current, Math.floor(nativeEvent.layout.width)));
  }

  return (
    <Container $topInset={topInset}>
      <View style={{ minWidth: sideWidth }} onLayout={handleSideLayout}>
        <HeaderActions actions={left} />
      </View>
      <Title
        role="heading"
        variant="header"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {title}
      </Title>
      <View style={{ minWidth: sideWidth, alignItems: 'flex-end' }} onLayout={handleSideLayout}>
        <HeaderActions actions={right} />
      </View>
    </Container>
  );
}

const Container = styled.View<{ $topInset: number }>`
  height: ${({ $topInset }) => $topInset + BAR_HEIGHT}px;
  flex-direction: row;
  align-items: center;
  padding: ${({ $topInset }) => $topInset}px ${spacing.xs}px 0;
  background-color: ${({ theme }) => theme.colors.background};
`;

const Title = styled(Text)`
  flex: 1;
`;
