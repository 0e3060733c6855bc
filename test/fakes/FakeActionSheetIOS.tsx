import { useEffect, useState } from 'react';
import { ActionSheetIOS, type ActionSheetIOSOptions, Modal, Pressable, Text } from 'react-native';

interface OpenSheet extends ActionSheetIOSOptions {
  onSelect(index: number): void;
}

/** Draws the native iOS action sheet, so that a test queries a menu as it does on Android. */
export function FakeActionSheetIOS() {
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  useEffect(() => {
    const spy = jest
      .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
      .mockImplementation((options, onSelect) => setSheet({ ...options, onSelect }));
    return () => spy.mockRestore();
  }, []);

  if (sheet === null) return null;

  const handleSelect = (index: number) => {
    setSheet(null);
    sheet.onSelect(index);
  };

  return (
    <Modal aria-modal>
      {sheet.title ? <Text>{sheet.title}</Text> : null}
      {sheet.message ? <Text>{sheet.message}</Text> : null}
      {sheet.options.map((label, index) => (
        <Pressable
          key={index}
          role="button"
          disabled={sheet.disabledButtonIndices?.includes(index)}
          onPress={() => handleSelect(index)}
        >
          <Text>{label}</Text>
        </Pressable>
      ))}
    </Modal>
  );
}
