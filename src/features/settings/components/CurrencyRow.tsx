import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencySheet } from '../../../components/fields/CurrencySheet';
import { Row } from '../../../components/lists/Row';
import { useSettings } from '../../../store/useSettings';
import { tileColors } from '../../../theme/tokens';
import { useUpdateSettingsMutation } from '../api';

export function CurrencyRow() {
  const { t } = useTranslation();
  const { defaultCurrency } = useSettings();
  const [updateSettings] = useUpdateSettingsMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('settings.defaultCurrency');

  return (
    <>
      <Row
        icon="cash"
        iconColor={tileColors.green}
        title={title}
        value={defaultCurrency}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CurrencySheet
          title={title}
          value={defaultCurrency}
          onSelect={currency => updateSettings({ defaultCurrency: currency }).unwrap()}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
