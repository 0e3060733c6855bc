import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, Text, type TextInput } from 'react-native';
import LibraryDialog from 'react-native-dialog';
import { useTheme } from 'styled-components/native';

import { useDelayedFocus } from '../../../components/primitives/useDelayedFocus';
import { radii, sizes, spacing, typography } from '../../../theme/tokens';
import type { DialogInput } from '../../components';

// Dialog.Input has a fixed height, which clips larger text.
const MAX_FONT_SCALE = 1.5;

export function DialogTextInput({
  label,
  value,
  isSecure,
  errorMessage,
  onChangeText,
  onSubmit,
}: DialogInput) {
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  useDelayedFocus(inputRef);

  useEffect(() => {
    if (errorMessage) AccessibilityInfo.announceForAccessibility(errorMessage);
  }, [errorMessage]);

  return (
    <>
      <LibraryDialog.Input
        textInputRef={inputRef}
        accessibilityLabel={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={() => onSubmit()}
        secureTextEntry={isSecure}
        autoCapitalize={isSecure ? 'none' : 'sentences'}
        autoCorrect={!isSecure}
        returnKeyType="done"
        submitBehavior="submit"
        hitSlop={spacing.sm}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        underlineColorAndroid="transparent"
        style={[styles.input, { color: colors.text }]}
        wrapperStyle={[
          styles.wrapper,
          {
            backgroundColor: colors.background,
            borderColor: errorMessage ? colors.danger : colors.separator,
          },
        ]}
      />
      {errorMessage ? (
        <Text accessibilityRole="alert" style={[styles.error, { color: colors.danger }]}>
          {errorMessage}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  wrapper: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginHorizontal: 0,
    marginTop: spacing.lg,
    marginBottom: 0,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.sm,
  },
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    paddingVertical: 0,
  },
  error: { ...typography.caption, marginTop: spacing.sm },
});
