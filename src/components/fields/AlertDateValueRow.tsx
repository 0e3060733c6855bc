import { useTranslation } from 'react-i18next';

import type { ValueOfType } from '../../domain/fieldValue';
import { useFormatters } from '../../i18n/useFormatters';
import { DueBadge } from '../items/DueBadge';
import { LabeledRow } from '../lists/LabeledRow';
import { formatAlertOffset } from './formatAlertOffset';
import { useAlertTimeText } from './useAlertTimeText';

interface AlertDateValueRowProps {
  label: string;
  value: ValueOfType<'alertDate'>;
}

export function AlertDateValueRow({ label, value }: AlertDateValueRowProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const time = useAlertTimeText();
  const offsets = value.offsetsDays.map(days => formatAlertOffset(t, days)).join(', ');

  return (
    <LabeledRow
      label={label}
      value={formatDay(value.day)}
      hint={
        offsets === ''
          ? t('fields.alert.noReminder')
          : t('fields.alert.reminders', { time, offsets })
      }
      trailing={<DueBadge day={value.day} />}
    />
  );
}
