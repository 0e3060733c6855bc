import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CURRENCY_CODES } from '../../domain/currencies';
import { useFormatters } from '../../i18n/useFormatters';
import { useSettings } from '../../store/useSettings';
import { OptionSheet } from '../screens/OptionSheet';

const COMMON_CURRENCY_CODES = ['USD', 'EUR', 'JPY', 'KRW'];

interface CurrencySheetProps {
  /** An ISO 4217 code. */
  value: string | null;
  title?: string;
  onSelect: (currency: string) => unknown;
  onClose: () => void;
}

export function CurrencySheet({ value, title, onSelect, onClose }: CurrencySheetProps) {
  const { t } = useTranslation();
  const { getCurrencyName } = useFormatters();
  const { defaultCurrency } = useSettings();
  // The order is fixed at mount, so that a selection does not move rows while the sheet closes.
  const [suggestedCodes] = useState(() => [
    ...new Set([value ?? defaultCurrency, defaultCurrency, ...COMMON_CURRENCY_CODES]),
  ]);
  const otherCodes = CURRENCY_CODES.filter(code => !suggestedCodes.includes(code));

  const buildOptions = (codes: string[], section: string) =>
    codes.map(code => ({ value: code, label: getCurrencyName(code), detail: code, section }));

  return (
    <OptionSheet
      title={title ?? t('fields.currency.title')}
      options={[
        ...buildOptions(suggestedCodes, t('fields.currency.suggested')),
        ...buildOptions(otherCodes, t('fields.currency.others')),
      ]}
      value={value}
      selectsBeforeClose
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
