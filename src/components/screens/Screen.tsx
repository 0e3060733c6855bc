import type { ReactNode } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { styled } from 'styled-components/native';

import { type ScrollOptions, useScrollProps } from './useScrollProps';

const FILL_STYLE = { flex: 1 };
const SCROLL_EVENT_INTERVAL_MS = 16;

// An iOS large title follows the scroll view in the chain of first subviews. View flattening would
// end that chain at an empty view, which draws the background and precedes its former children.
export const Screen = styled.View.attrs({ collapsable: false })`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

interface ScrollScreenProps extends ScrollOptions, Pick<ScrollViewProps, 'onScroll'> {
  children: ReactNode;
}

export function ScrollScreen({ children, onScroll, ...options }: ScrollScreenProps) {
  const scrollProps = useScrollProps(options);
  return (
    <Screen>
      <ScrollView
        {...scrollProps}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={onScroll}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

/** Keeps a list above the keyboard on Android. On iOS, `hasKeyboardInset` does so. */
export function KeyboardScreen({ children }: { children: ReactNode }) {
  return (
    <Screen>
      {Platform.OS === 'android' ? (
        <KeyboardAvoidingView automaticOffset behavior="padding" style={FILL_STYLE}>
          {children}
        </KeyboardAvoidingView>
      ) : (
        children
      )}
    </Screen>
  );
}
