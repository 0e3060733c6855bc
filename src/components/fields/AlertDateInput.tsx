import { useTranslation } from 'react-i18next';

import type { AlertOffsetDays } from '../../domain/alert';
import type { CalendarDay } from '../../domain/calendarDay';
import { useNotificationPermission } from '../../store/useNotificationPermission';
import { DateField } from '../lists/DateField';
import { Text } from '../primitives/Text';
import { AlertOffsetChips } from './AlertOffsetChips';
import type { DraftInputProps } from './inputProps';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { useReminderSchedule } from './useReminderSchedule';

export function AlertDateInput({
  draft,
  onChange,
  footer,
  ...rowProps
}: DraftInputProps<'alertDate'>) {
  const { isDenied, requestPermission } = useNotificationPermission();
  const hasOffsets = draft.offsetsDays.length > 0;

  function handleDayChange(day: CalendarDay) {
    onChange({ ...draft, day });
    if (hasOffsets) void requestPermission();
  }

  function handleOffsetsChange(offsetsDays: AlertOffsetDays[]) {
    onChange({ ...draft, offsetsDays });
    if (!hasOffsets) void requestPermission();
  }

  return (
    <DateField
      {...rowProps}
      value={draft.day}
      onChange={handleDayChange}
      onClear={() => onChange({ ...draft, day: null })}
      footer={
        draft.day === null ? (
          footer
        ) : (
          <>
            <Reminders
              day={draft.day}
              offsetsDays={draft.offsetsDays}
              onChange={handleOffsetsChange}
            />
            {isDenied && hasOffsets && <NotificationsOffBanner />}
            {footer}
          </>
        )
      }
    />
  );
}

interface RemindersProps {
  day: CalendarDay;
  offsetsDays: AlertOffsetDays[];
  onChange: (offsetsDays: AlertOffsetDays[]) => void;
}

function Reminders({ day, offsetsDays, onChange }: RemindersProps) {
  const { t } = useTranslation();
  const { time, hasFutureReminder } = useReminderSchedule(day, offsetsDays);

  return (
    <>
      <Text variant="caption" tone="secondary">
        {t('fields.alert.remindBefore', { time })}
      </Text>
      <AlertOffsetChips value={offsetsDays} onChange={onChange} />
      {offsetsDays.length === 0 && (
        <Text variant="caption" tone="secondary" aria-live="polite">
          {t('fields.alert.noReminder')}
        </Text>
      )}
      {offsetsDays.length > 0 && !hasFutureReminder && (
        <Text variant="caption" tone="warning" aria-live="polite">
          {t('fields.alert.allPast')}
        </Text>
      )}
    </>
  );
}
