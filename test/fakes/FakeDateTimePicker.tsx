import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { Modal, Pressable, Text, TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../src/services/components';

export const PICKER_INPUT_LABELS = { date: 'Picked date', time: 'Picked time' };

/** Edits the local date or time of `value` as text. Like the phone, it keeps the other part. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, title, confirmLabel, cancelLabel, onConfirm, onCancel } = props;
  const [parts, setParts] = useState({
    date: lightFormat(value, 'yyyy-MM-dd'),
    time: lightFormat(value, 'HH:mm'),
  });

  function handleConfirm() {
    const localDateTime = `${parts.date}T${parts.time}`;
    const pickedValue = new Date(localDateTime);
    if (Number.isNaN(pickedValue.getTime())) throw new Error(`Invalid ${mode}: ${parts[mode]}`);
    onConfirm(pickedValue);
  }

  return (
    <Modal onRequestClose={() => onCancel()}>
      <Text role="heading">{title}</Text>
      <TextInput
        aria-label={PICKER_INPUT_LABELS[mode]}
        value={parts[mode]}
        onChangeText={text => setParts({ ...parts, [mode]: text })}
        onSubmitEditing={handleConfirm}
      />
      <Pressable role="button" onPress={() => onCancel()}>
        <Text>{cancelLabel}</Text>
      </Pressable>
      <Pressable role="button" onPress={handleConfirm}>
        <Text>{confirmLabel}</Text>
      </Pressable>
    </Modal>
  );
}
