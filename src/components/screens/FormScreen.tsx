import { type ReactNode, useRef } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { ErrorScrollArea } from './ErrorScrollArea';
import { Screen } from './Screen';
import { useScrollProps } from './useScrollProps';

// Leaves the focused row's padding and error message visible above the keyboard.
const KEYBOARD_OFFSET = 56;

interface FormScreenProps {
  /** Each change scrolls to the first row that shows an error. */
  submitCount?: number;
  children: ReactNode;
}

export function FormScreen({ submitCount, children }: FormScreenProps) {
  const scrollProps = useScrollProps();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  return (
    <Screen>
      <KeyboardAwareScrollView
        {...scrollProps}
        ref={scrollRef}
        keyboardDismissMode="interactive"
        bottomOffset={KEYBOARD_OFFSET}
      >
        <ErrorScrollArea
          submitCount={submitCount}
          onScrollTo={y => scrollRef.current?.scrollTo({ y })}
        >
          {children}
        </ErrorScrollArea>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
