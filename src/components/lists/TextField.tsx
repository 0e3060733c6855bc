import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, type TextInput } from 'react-native';

import { Input, type InputProps } from '../primitives/Input';
import { type LabeledContent, LabeledRow } from './LabeledRow';

export type TextFieldProps = LabeledContent & InputProps;

export function TextField({
  label,
  isRequired,
  hint,
  error,
  leading,
  trailing,
  control,
  footer,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  // The input is one text line high, so the whole row is its touch target.
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
      <LabeledRow
        label={label}
        labelTone={isFocused ? 'accent' : 'secondary'}
        isRequired={isRequired}
        hint={hint}
        error={error}
        leading={leading}
        trailing={trailing}
        control={control}
        footer={footer}
      >
        <Input
          ref={inputRef}
          label={label}
          accessibilityHint={error ?? hint}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
      </LabeledRow>
    </Pressable>
  );
}
