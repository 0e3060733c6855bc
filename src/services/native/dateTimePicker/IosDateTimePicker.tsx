import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useEffect, useRef, useState } from 'react';
import { Animated, Keyboard, Modal, Pressable, StyleSheet, useAnimatedValue } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { usePresentationRetry } from '../../../components/overlays/usePresentationRetry';
import { radii, spacing } from '../../../theme/tokens';
import type { DateTimePickerProps } from '../../components';
import { SheetHeader } from './SheetHeader';

const ANIMATION_CONFIG = { duration: 220, useNativeDriver: true };
// Exceeds the height of the header, the wheels and the bottom inset.
const SLIDE_DISTANCE = 360;
// Equals react-native-dialog's backdrop, which is not configurable.
const BACKDROP_COLOR = 'rgba(0, 0, 0, 0.3)';

/** A bottom sheet with wheels, the only display style that follows `locale` reliably. */
export function IosDateTimePicker({
  mode,
  value,
  title,
  confirmLabel,
  cancelLabel,
  locale,
  uses24HourClock,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { modalKey, handleShow } = usePresentationRetry();
  const [selectedValue, setSelectedValue] = useState(value);
  const isClosingRef = useRef(false);
  const progress = useAnimatedValue(0);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] });

  useEffect(() => {
    Keyboard.dismiss();
    Animated.timing(progress, { ...ANIMATION_CONFIG, toValue: 1 }).start();
  }, [progress]);

  function closeSheet(onClosed: () => void) {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    Animated.timing(progress, { ...ANIMATION_CONFIG, toValue: 0 }).start(() => onClosed());
  }

  const handleCancel = () => closeSheet(onCancel);
  const handleConfirm = () => closeSheet(() => onConfirm(selectedValue));

  return (
    <Modal key={modalKey} transparent onRequestClose={handleCancel} onShow={handleShow}>
      <Animated.View style={[styles.backdrop, { opacity: progress }]}>
        <Pressable accessible={false} onPress={handleCancel} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={handleCancel}
        style={[
          styles.sheet,
          {
            backgroundColor: colors.surface,
            paddingBottom: insets.bottom,
            transform: [{ translateY }],
          },
        ]}
      >
        <SheetHeader
          title={title}
          cancelLabel={cancelLabel}
          confirmLabel={confirmLabel}
          onCancel={handleCancel}
          onConfirm={handleConfirm}
        />
        <NativeDateTimePicker
          display="spinner"
          mode={mode}
          value={selectedValue}
          onValueChange={(_event, date) => setSelectedValue(date)}
          // An explicit locale discards the device's 24-hour setting; the ICU keyword restores it.
          locale={`${locale}@hours=${uses24HourClock ? 'h23' : 'h12'}`}
          themeVariant={isDark ? 'dark' : 'light'}
          style={styles.picker}
        />
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: BACKDROP_COLOR },
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  picker: { alignSelf: 'center', marginVertical: spacing.sm },
});
