import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../../components';
import { logger } from '../logger';

/** Opens the system's dialog, which has no title and follows the device language. */
export function AndroidDateTimePicker({
  mode,
  value,
  confirmLabel,
  cancelLabel,
  uses24HourClock,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const handleResult = useEffectEvent((date: Date | null) => (date ? onConfirm(date) : onCancel()));

  const openPicker = useEffectEvent((onResult: (date: Date | null) => void) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: uses24HourClock,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => onResult(date),
      onDismiss: () => onResult(null),
      onError(error) {
        logger.logError(`Opening the ${mode} picker failed`, error);
        onResult(null);
      },
    });
  });

  useEffect(() => {
    let isOpen = true;
    openPicker(date => {
      if (!isOpen) return;
      isOpen = false;
      handleResult(date);
    });
    return () => {
      if (!isOpen) return;
      isOpen = false;
      DateTimePickerAndroid.dismiss(mode).catch(error =>
        logger.logError(`Dismissing the ${mode} picker failed`, error),
      );
    };
  }, [mode]);

  return null;
}
