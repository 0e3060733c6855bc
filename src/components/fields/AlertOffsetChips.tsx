import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { ALERT_OFFSETS_DAYS, type AlertOffsetDays, normalizeOffsets } from '../../domain/alert';
import { describeAlertOffsets } from '../../i18n/describeAlertOffsets';
import { spacing } from '../../theme/tokens';
import { Chip } from '../primitives/Chip';
import { ChipRow } from '../primitives/ChipRow';

interface AlertOffsetChipsProps {
  value: readonly AlertOffsetDays[];
  onChange: (offsetsDays: AlertOffsetDays[]) => void;
}

export function AlertOffsetChips({ value, onChange }: AlertOffsetChipsProps) {
  const { t } = useTranslation();

  function toggleOffset(offsetDays: AlertOffsetDays) {
    onChange(
      value.includes(offsetDays)
        ? value.filter(days => days !== offsetDays)
        : normalizeOffsets([...value, offsetDays]),
    );
  }

  return (
    <CompactChipRow>
      {ALERT_OFFSETS_DAYS.map(days => (
        <Chip
          key={days}
          role="checkbox"
          placement="surface"
          label={days === 0 ? t('fields.alert.onTheDay') : t('fields.alert.daysShort', { days })}
          accessibilityLabel={describeAlertOffsets(t, [days])[0]}
          isSelected={value.includes(days)}
          onPress={() => toggleOffset(days)}
        />
      ))}
    </CompactChipRow>
  );
}

const CompactChipRow = styled(ChipRow)`
  column-gap: ${spacing.xs}px;
`;
