import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import type { ValueOfType } from '../../domain/fieldValue';
import { describeAlertOffsets } from '../../i18n/describeAlertOffsets';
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
      footer={
        <>
          <ReminderLine>
            <Icon
              name={hasFutureReminder ? 'bell-outline' : 'bell-off-outline'}
              size={14}
              tone="secondary"
            />
            <ReminderText variant="caption" tone="secondary">
              {offsetsDays.length === 0
                ? t('fields.alert.noReminder')
                : [...describeAlertOffsets(t, offsetsDays), time].join(' · ')}
            </ReminderText>
          </ReminderLine>
          {isDenied && hasFutureReminder && <NotificationsOffBanner />}
        </>
      }
    />
  );
}

const ReminderLine = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  margin-top: -${spacing.sm}px;
`;

const ReminderText = styled(Text)`
  flex-shrink: 1;
`;
