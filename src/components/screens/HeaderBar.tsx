import { useState } from 'react';
import { View } from 'react-native';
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
  const [leftWidth, setLeftWidth] = useState(0);
  const [rightWidth, setRightWidth] = useState(0);

  return (
    <Container $topInset={topInset}>
      <View onLayout={event => setLeftWidth(event.nativeEvent.layout.width)}>
        <HeaderActions actions={left} />
      </View>
      <Spacer $maxWidth={rightWidth - leftWidth} />
      <Title
        role="heading"
        variant="header"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {title}
      </Title>
      <Spacer $maxWidth={leftWidth - rightWidth} />
      <View onLayout={event => setRightWidth(event.nativeEvent.layout.width)}>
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

// Pads the narrower side to center the title. It takes only free space, and takes it before Title.
const Spacer = styled.View<{ $maxWidth: number }>`
  max-width: ${({ $maxWidth }) => Math.max($maxWidth, 0)}px;
  flex-grow: 1000;
`;

const Title = styled(Text)`
  flex-grow: 1;
  flex-shrink: 1;
`;
