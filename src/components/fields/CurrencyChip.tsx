import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../primitives/Chip';
import { ControlPaddingContext } from '../primitives/ControlPaddingContext';
import { CurrencySheet } from './CurrencySheet';

interface CurrencyChipProps {
  /** The label of the amount that the currency belongs to. */
  label: string;
  currency: string;
  onChange: (currency: string) => void;
}

export function CurrencyChip({ label, currency, onChange }: CurrencyChipProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        placement="surface"
        label={currency}
        accessibilityLabel={t('fields.currency.button', { label, currency })}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        // The sheet's buttons must not inherit the padding of the row's control slot.
        <ControlPaddingContext value={0}>
          <CurrencySheet value={currency} onSelect={onChange} onClose={() => setIsOpen(false)} />
        </ControlPaddingContext>
      )}
    </>
  );
}
