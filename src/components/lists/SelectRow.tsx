import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option, OptionValue } from '../screens/OptionList';
import { OptionSheet } from '../screens/OptionSheet';
import { Row, type RowProps } from './Row';

interface SelectRowProps<Value extends OptionValue> extends Omit<RowProps, 'value' | 'onPress'> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  /** Replaces the selected option's label in the row. */
  valueLabel?: string;
  /** Shown when no option has `value`. */
  placeholder?: string;
  sheetTitle?: string;
  isSearchable?: boolean;
  onChange: (value: Value) => unknown;
}

export function SelectRow<Value extends OptionValue>({
  title,
  options,
  value,
  valueLabel,
  placeholder,
  sheetTitle = title,
  isSearchable,
  onChange,
  ...rowProps
}: SelectRowProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  return (
    <>
      <Row
        title={title}
        value={valueLabel ?? selectedOption?.label ?? placeholder ?? t('common.notSet')}
        hasChevron
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      {isOpen && (
        <OptionSheet
          title={sheetTitle}
          options={options}
          value={value}
          isSearchable={isSearchable}
          selectsBeforeClose
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
