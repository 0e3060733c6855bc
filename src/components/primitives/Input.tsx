import { type Ref, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from 'styled-components/native';

import { MAX_FONT_SCALE, typography } from '../../theme/tokens';
import { useDelayedFocus } from './useDelayedFocus';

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
export function Input({
  label,
  autoFocus = false,
  multiline,
  returnKeyType = multiline ? 'default' : 'done',
  style,
  ref,
  ...props
}: InputProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  useDelayedFocus(inputRef, autoFocus && Platform.OS === 'android');

  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      autoFocus={autoFocus && Platform.OS !== 'android'}
      multiline={multiline}
      scrollEnabled={!multiline}
      textAlignVertical={multiline ? 'top' : 'center'}
      returnKeyType={returnKeyType}
      // An iOS number pad has its return key in a toolbar, whose default label is always English.
      inputAccessoryViewButtonLabel={t(returnKeyType === 'next' ? 'common.next' : 'common.done')}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      style={[INPUT_STYLE, { color: colors.text }, style]}
      {...props}
    />
  );
}
