import { StyleSheet, View } from 'react-native';

/** Not a Pressable, which would take a modal's initial focus. */
export function Backdrop({ onPress }: { onPress(): void }) {
  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: 'rgba(0, 0, 0, 0.45)' }]}
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
    />
  );
}
