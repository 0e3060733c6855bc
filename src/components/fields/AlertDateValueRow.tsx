import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import type { ValueOfType } from '../../domain/fieldValue';
import { useFormatters } from '../../i18n/useFormatters';
import { useNotificationPermission } from '../../store/useNotificationPermission';
import { spacing } from '../../theme/tokens';
import { DueBadge } from '../items/DueBadge';
import { LabeledRow } from '../lists/LabeledRow';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { useReminderSchedule } from './useReminderSchedule';

interface AlertDateValueRowProps {
  label: string;
  value: ValueOfType<'alertDate'>;
}

export function AlertDateValueRow({ label, value: { day, offsetsDays } }: AlertDateValueRowProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { isDenied } = useNotificationPermission();
  const { time, hasFutureReminder } = useReminderSchedule(day, offsetsDays);

  return (
    <LabeledRow
      label={label}
      value={formatDay(day)}
      trailing={<DueBadge day={day} />}
      footer={isDenied && hasFutureReminder && <NotificationsOffBanner />}
    >
      <ReminderLine>
        <Icon
          name={hasFutureReminder ? 'bell-outline' : 'bell-off-outline'}
          size={14}
          tone="secondary"
        />
        <ReminderText variant="caption" tone="secondary">
          {describeReminders(t, offsetsDays, time)}
        </ReminderText>
      </ReminderLine>
    </LabeledRow>
  );
}

/** Returns text such as "On the day · 7, 30 days before · 9:00 AM". */
function describeReminders(t: TFunction, offsetsDays: readonly number[], time: string): string {
  if (offsetsDays.length === 0) return t('fields.alert.noReminder');
  const parts: string[] = [];
  if (offsetsDays.includes(0)) parts.push(t('fields.alert.onTheDay'));
  const positiveOffsets = offsetsDays.filter(days => days > 0);
  if (positiveOffsets.length > 0) {
    const count = Math.max(...positiveOffsets);
    parts.push(t('fields.alert.daysBefore', { days: positiveOffsets.join(', '), count }));
  }
  return [...parts, time].join(' · ');
}

const ReminderLine = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
`;

const ReminderText = styled(Text)`
  flex-shrink: 1;
`;
