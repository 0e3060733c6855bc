import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { DateTimePickerProps } from '../../../src/services/components';
import { radii, sizes, spacing, typography } from '../../../src/theme/tokens';
import { Backdrop } from '../Backdrop';
import { Calendar } from './Calendar';
import { TimeWheels } from './TimeWheels';

export function DateTimePicker(props: DateTimePickerProps) {
  const { mode, title, confirmLabel, cancelLabel, locale, onConfirm, onCancel } = props;
  const { colors } = useTheme();
  const [value, setValue] = useState(props.value);

  return (
    <Modal transparent visible animationType="fade" onRequestClose={onCancel}>
      <View style={styles.overlay}>
        <Backdrop onPress={onCancel} />
        <View testID="date-time-picker" style={[styles.sheet, { backgroundColor: colors.surface }]}>
          <View style={[styles.header, { borderColor: colors.separator }]}>
            <Pressable role="button" onPress={() => onCancel()} style={styles.button}>
              <Text style={[typography.body, { color: colors.accent }]}>{cancelLabel}</Text>
            </Pressable>
            <Text numberOfLines={1} style={[styles.title, { color: colors.text }]}>
              {title}
            </Text>
            <Pressable
              role="button"
              testID="picker-confirm"
              onPress={() => onConfirm(value)}
              style={[styles.button, styles.confirmButton]}
            >
              <Text style={[typography.header, { color: colors.accent }]}>{confirmLabel}</Text>
            </Pressable>
          </View>
          {mode === 'date' ? (
            <Calendar value={value} locale={locale} onChange={setValue} />
          ) : (
            <TimeWheels
              value={value}
              locale={locale}
              uses24HourClock={props.uses24HourClock}
              onChange={setValue}
            />
          )}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    paddingBottom: spacing.lg,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
  },
  title: { ...typography.header, flex: 1, textAlign: 'center' },
  button: { minWidth: 76, minHeight: sizes.touchTarget, justifyContent: 'center' },
  confirmButton: { alignItems: 'flex-end' },
});
