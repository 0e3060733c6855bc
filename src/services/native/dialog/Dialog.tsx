import { Platform, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import LibraryDialog from 'react-native-dialog';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { usePresentationRetry } from '../../../components/overlays/usePresentationRetry';
import { radii, spacing, typography } from '../../../theme/tokens';
import type { DialogProps } from '../../components';
import { DialogButtons } from './DialogButtons';
import { DialogTextInput } from './DialogTextInput';
import { useDialogLifecycle } from './useDialogLifecycle';

const IS_IOS = Platform.OS === 'ios';
const MAX_WIDTH = IS_IOS ? 300 : 340;

/** Returns the style that keeps the dialog inside the safe area and above the keyboard. */
function useDialogBounds() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  const verticalMargin = Math.max(insets.top, insets.bottom) + spacing.xxl;
  return {
    width: Math.min(MAX_WIDTH, width - 2 * spacing.xxl),
    maxHeight: height - keyboardHeight - 2 * verticalMargin,
    // The library avoids the keyboard on iOS only, and an edge-to-edge window does not resize.
    marginBottom: IS_IOS ? 0 : keyboardHeight,
  };
}

export function Dialog({
  isVisible,
  title,
  message,
  input,
  buttons,
  onRequestClose,
  onHidden,
}: DialogProps) {
  const { colors } = useTheme();
  const bounds = useDialogBounds();
  const { modalKey, handleShow } = usePresentationRetry();
  const lifecycleProps = { ...useDialogLifecycle(isVisible, onHidden), onShow: handleShow };
  const surfaceStyle = { backgroundColor: colors.surface };

  return (
    <LibraryDialog.Container
      key={modalKey}
      {...lifecycleProps}
      useNativeDriver
      keyboardVerticalOffset={0}
      onBackdropPress={() => onRequestClose()}
      onRequestClose={() => onRequestClose()}
      contentStyle={[styles.container, surfaceStyle, bounds]}
      blurStyle={surfaceStyle}
      headerStyle={styles.emptyHeader}
    >
      {/* The library's header cannot scroll, so the title and message are not direct children. */}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <LibraryDialog.Title
          lineBreakStrategyIOS="hangul-word"
          accessibilityRole="header"
          style={[styles.title, { color: colors.text }]}
        >
          {title}
        </LibraryDialog.Title>
        {message ? (
          <LibraryDialog.Description
            lineBreakStrategyIOS="hangul-word"
            style={[styles.message, { color: colors.textSecondary }]}
          >
            {message}
          </LibraryDialog.Description>
        ) : null}
        {input && <DialogTextInput {...input} />}
      </ScrollView>
      <DialogButtons buttons={buttons} isDisabled={!lifecycleProps.visible} />
    </LibraryDialog.Container>
  );
}

const styles = StyleSheet.create({
  container: { minWidth: 0, margin: 0, padding: 0, borderRadius: radii.lg },
  emptyHeader: { margin: 0 },
  scrollView: { flexGrow: 0 },
  content: IS_IOS ? { padding: spacing.xl } : { padding: spacing.xxl, paddingBottom: spacing.md },
  title: { ...(IS_IOS ? typography.header : typography.section), fontWeight: undefined },
  message: { ...typography.secondary, marginTop: spacing.sm },
});
