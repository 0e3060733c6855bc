import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from 'styled-components/native';

import { typography } from '../../theme/tokens';

// lineHeight is omitted because it shifts the text of a single-line input on iOS.
const INPUT_STYLE = {
  minWidth: 0,
  minHeight: typography.body.lineHeight,
  padding: 0,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};

/** `maxLength` is excluded: truncating while typing breaks Korean and Japanese composition. */
export interface InputProps extends Omit<TextInputProps, 'maxLength'> {
  /** The accessibility label. */
  label: string;
  ref?: Ref<TextInput>;
}

/** A themed text input without a frame. A multiline input grows with its text. */
export function Input({ label, multiline, style, ...props }: InputProps) {
  const { colors } = useTheme();
  return (
    <TextInput
      aria-label={label}
      multiline={multiline}
      scrollEnabled={!multiline}
      textAlignVertical={multiline ? 'top' : 'center'}
      returnKeyType={multiline ? 'default' : 'done'}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      style={[INPUT_STYLE, { color: colors.text }, style]}
      {...props}
    />
  );
}
