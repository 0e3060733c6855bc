import { useEffect, useRef } from 'react';
import { Modal, Pressable, Text, TextInput, View } from 'react-native';

import type { DialogProps } from '../../src/services/components';

export const DIALOG_TEST_ID = 'dialog';

export function FakeDialog(props: DialogProps) {
  const { isVisible, title, message, input, buttons, onRequestClose, onHidden } = props;
  const wasVisible = useRef(isVisible);

  useEffect(() => {
    const hasClosed = wasVisible.current && !isVisible;
    wasVisible.current = isVisible;
    if (hasClosed) onHidden();
  }, [isVisible, onHidden]);

  return (
    <Modal visible={isVisible} onRequestClose={onRequestClose}>
      <View role="alertdialog" testID={DIALOG_TEST_ID}>
        <Text role="heading">{title}</Text>
        {message ? <Text>{message}</Text> : null}
        {input && (
          <TextInput
            aria-label={input.label}
            placeholder={input.label}
            value={input.value}
            secureTextEntry={input.isSecure}
            onChangeText={input.onChangeText}
            onSubmitEditing={() => input.onSubmit()}
          />
        )}
        {input?.errorMessage ? <Text role="alert">{input.errorMessage}</Text> : null}
        {buttons.map(button => (
          <Pressable key={button.label} role="button" onPress={() => button.onPress()}>
            <Text>{button.label}</Text>
          </Pressable>
        ))}
      </View>
    </Modal>
  );
}
