import { Modal, Pressable, StyleSheet, Text, TextInput, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { DialogButton, DialogInput, DialogProps } from '../../src/services/components';
import { radii, sizes, spacing, typography } from '../../src/theme/tokens';
import { Backdrop } from './Backdrop';

/** Like iOS, the dialog stacks its buttons unless there are at most two short ones. */
const MAX_INLINE_LABEL_LENGTH = 12;

function Input({ label, value, isSecure, errorMessage, onChangeText, onSubmit }: DialogInput) {
  const { colors } = useTheme();
  const borderColor = errorMessage ? colors.danger : colors.separator;
  return (
    <>
      <TextInput
        autoFocus
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        secureTextEntry={isSecure}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={() => onSubmit()}
        style={[
          styles.input,
          { color: colors.text, backgroundColor: colors.background, borderColor },
        ]}
      />
      {errorMessage ? (
        <Text role="alert" style={[styles.message, { color: colors.danger }]}>
          {errorMessage}
        </Text>
      ) : null}
    </>
  );
}

function Button({ button, isInline }: { button: DialogButton; isInline: boolean }) {
  const { colors } = useTheme();
  const color = button.variant === 'destructive' ? colors.danger : colors.accent;
  return (
    <Pressable
      role="button"
      onPress={() => button.onPress()}
      style={({ pressed }) => [
        styles.button,
        isInline && styles.inlineButton,
        { backgroundColor: pressed ? colors.fill : colors.surface },
      ]}
    >
      <Text style={[styles.buttonLabel, button.variant === 'cancel' && typography.body, { color }]}>
        {button.label}
      </Text>
    </Pressable>
  );
}

export function Dialog(props: DialogProps) {
  const { isVisible, title, message, input, buttons, onRequestClose, onHidden } = props;
  const { colors } = useTheme();
  const isInline =
    buttons.length <= 2 && buttons.every(({ label }) => label.length <= MAX_INLINE_LABEL_LENGTH);

  return (
    <Modal
      transparent
      animationType="fade"
      visible={isVisible}
      onRequestClose={onRequestClose}
      onDismiss={onHidden}
    >
      <View style={styles.overlay}>
        <Backdrop onPress={onRequestClose} />
        <View
          role="alertdialog"
          aria-label={title}
          style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.separator }]}
        >
          <View style={styles.content}>
            <Text style={[styles.title, { color: colors.text }]}>{title}</Text>
            {message ? (
              <Text style={[styles.message, { color: colors.text }]}>{message}</Text>
            ) : null}
            {input && <Input {...input} />}
          </View>
          <View
            style={[
              styles.buttons,
              { flexDirection: isInline ? 'row' : 'column', backgroundColor: colors.separator },
            ]}
          >
            {buttons.map(button => (
              <Button key={button.label} button={button} isInline={isInline} />
            ))}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: { width: 280, borderRadius: radii.lg, borderWidth: 1, overflow: 'hidden' },
  content: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  title: { ...typography.header, textAlign: 'center' },
  message: { ...typography.caption, textAlign: 'center' },
  input: {
    ...typography.body,
    marginTop: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.sm,
    borderWidth: 1,
  },
  buttons: { gap: 1, paddingTop: 1 },
  button: { minHeight: sizes.touchTarget, justifyContent: 'center', padding: spacing.sm },
  inlineButton: { flex: 1 },
  buttonLabel: { ...typography.header, fontSize: typography.body.fontSize, textAlign: 'center' },
});
