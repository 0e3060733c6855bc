import { StyleSheet, Text, TouchableOpacity, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { BAR_MAX_FONT_SCALE, fonts, sizes, spacing, typography } from '../../../theme/tokens';

// Equal button widths keep the title centered.
const MIN_BUTTON_WIDTH = '30%';

interface SheetHeaderProps {
  title: string;
  cancelLabel: string;
  confirmLabel: string;
  onCancel(): void;
  onConfirm(): void;
}

/** Unlike HeaderBar, has no page background, which would hide the top of the sheet in dark mode. */
export function SheetHeader({
  title,
  cancelLabel,
  confirmLabel,
  onCancel,
  onConfirm,
}: SheetHeaderProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.header, { borderColor: colors.separator }]}>
      <TouchableOpacity accessibilityRole="button" onPress={onCancel} style={styles.button}>
        <Text
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={[styles.cancelLabel, { color: colors.accent }]}
        >
          {cancelLabel}
        </Text>
      </TouchableOpacity>
      <Text
        accessibilityRole="header"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={[styles.title, { color: colors.text }]}
      >
        {title}
      </Text>
      <TouchableOpacity accessibilityRole="button" onPress={onConfirm} style={styles.button}>
        <Text
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={[styles.confirmLabel, { color: colors.accent }]}
        >
          {confirmLabel}
        </Text>
      </TouchableOpacity>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  button: {
    minWidth: MIN_BUTTON_WIDTH,
    minHeight: sizes.row,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  cancelLabel: { ...typography.header, fontFamily: fonts.regular },
  confirmLabel: { ...typography.header, textAlign: 'right' },
  title: { ...typography.header, flex: 1, textAlign: 'center' },
});
