import { useState } from 'react';

import { OptionList, type OptionListContent, type OptionValue } from './OptionList';
import { Sheet } from './Sheet';
import { useSheet } from './useSheet';

interface BaseProps<Value extends OptionValue> extends OptionListContent<Value> {
  title: string;
  /** Called once the sheet is hidden. Must unmount it. */
  onClose: () => void;
}

interface OptionSheetProps<Value extends OptionValue> extends BaseProps<Value> {
  value?: Value | null;
  /** Calls `onSelect` at the press. It must then not present a modal screen or another sheet. */
  selectsBeforeClose?: boolean;
  /** Called once the sheet is hidden, after `onClose`. */
  onSelect: (value: Value) => unknown;
}

export function OptionSheet<Value extends OptionValue>({
  title,
  value,
  selectsBeforeClose = false,
  onSelect,
  onClose,
  ...listProps
}: OptionSheetProps<Value>) {
  const sheet = useSheet(onClose);

  async function handlePress(selectedValue: Value) {
    if (!sheet.isVisible) return;
    if (selectsBeforeClose) {
      sheet.close();
      await onSelect(selectedValue);
    } else {
      sheet.close(() => onSelect(selectedValue));
    }
  }

  return (
    <Sheet sheet={sheet} title={title}>
      <OptionList role="radio" selectedValues={[value]} onPress={handlePress} {...listProps} />
    </Sheet>
  );
}

interface MultiOptionSheetProps<Value extends OptionValue> extends BaseProps<Value> {
  values: readonly Value[];
  doneLabel?: string;
  /** Disables Done while nothing is selected. */
  isRequired?: boolean;
  /** Called once the sheet is hidden, after `onClose`. */
  onDone: (values: Value[]) => unknown;
}

export function MultiOptionSheet<Value extends OptionValue>({
  title,
  values,
  doneLabel,
  isRequired = false,
  onDone,
  onClose,
  ...listProps
}: MultiOptionSheetProps<Value>) {
  const sheet = useSheet(onClose);
  const [selectedValues, setSelectedValues] = useState([...values]);

  function toggleValue(value: Value) {
    setSelectedValues(current =>
      current.includes(value) ? current.filter(other => other !== value) : [...current, value],
    );
  }

  return (
    <Sheet
      sheet={sheet}
      title={title}
      doneLabel={doneLabel}
      isDoneDisabled={isRequired && selectedValues.length === 0}
      onDone={() => sheet.close(() => onDone(selectedValues))}
    >
      <OptionList
        role="checkbox"
        selectedValues={selectedValues}
        onPress={toggleValue}
        {...listProps}
      />
    </Sheet>
  );
}
