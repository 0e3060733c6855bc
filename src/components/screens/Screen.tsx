import type { ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { styled } from 'styled-components/native';

import { type ScrollOptions, useScrollProps } from './useScrollProps';

const FILL_STYLE = { flex: 1 };

export const Screen = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

export function ScrollScreen({ children, ...options }: ScrollOptions & { children: ReactNode }) {
  const scrollProps = useScrollProps(options);
  return (
    <Screen>
      <ScrollView {...scrollProps}>{children}</ScrollView>
    </Screen>
  );
}

/** Keeps a list above the keyboard on Android. On iOS, `useScrollProps` does so with insets. */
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
