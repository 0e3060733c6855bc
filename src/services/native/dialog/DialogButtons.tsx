import { Platform, Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { fonts, radii, sizes, spacing, typography } from '../../../theme/tokens';
import type { DialogButton } from '../../components';

const MAX_ROW_BUTTON_COUNT = 2;
const MAX_ROW_FONT_SCALE = 1.2;

interface DialogButtonsProps {
  buttons: DialogButton[];
  isDisabled: boolean;
}

/** Replaces Dialog.Button, which has no accessibility role and a fixed or undersized height. */
export function DialogButtons({ buttons, isDisabled }: DialogButtonsProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isStacked = buttons.length > MAX_ROW_BUTTON_COUNT || fontScale > MAX_ROW_FONT_SCALE;
  const cancelButtons = buttons.filter(button => button.variant === 'cancel');
  const actionButtons = buttons.filter(button => button.variant !== 'cancel');
  const orderedButtons = isStacked
    ? [...actionButtons, ...cancelButtons]
    : [...cancelButtons, ...actionButtons];

  return (
    <View style={isStacked ? styles.column : styles.row}>
      {orderedButtons.map(({ label, variant, onPress }, index) => (
        <Pressable
          key={label}
          accessibilityRole="button"
          disabled={isDisabled}
          onPress={() => onPress()}
          style={({ pressed }) => [
            styles.button,
            !isStacked && styles.rowButton,
            !isStacked && index > 0 && styles.trailingRowButton,
            { borderColor: colors.separator },
            pressed && { backgroundColor: colors.fill },
          ]}
        >
          <Text
            style={[
              styles.label,
              variant !== 'cancel' && { fontFamily: fonts.semiBold },
              { color: variant === 'destructive' ? colors.danger : colors.accent },
            ]}
          >
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const iosStyles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flexDirection: 'column' },
  button: {
    minHeight: sizes.row,
    justifyContent: 'center',
    padding: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  rowButton: { flex: 1 },
  trailingRowButton: { borderLeftWidth: StyleSheet.hairlineWidth },
  label: { ...typography.body, textAlign: 'center' },
});

const androidStyles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'flex-end', padding: spacing.md, paddingTop: 0 },
  column: { alignItems: 'flex-end', padding: spacing.md, paddingTop: 0 },
  button: {
    minHeight: sizes.row,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  rowButton: { minWidth: sizes.row },
  trailingRowButton: { flexShrink: 1, marginLeft: spacing.sm },
  label: { ...typography.body, textAlign: 'right' },
});

const styles = Platform.OS === 'ios' ? iosStyles : androidStyles;
