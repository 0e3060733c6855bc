import { useTranslation } from 'react-i18next';

import { type CalendarDay, toCalendarDay, toLocalNoon } from '../../domain/calendarDay';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../services/ServicesContext';
import { usePresentModal } from './ModalQueue';

interface TimeOfDay {
  hour: number;
  minute: number;
}

/** Each function resolves with null if the user cancels. */
export function useDatePicker() {
  const { t } = useTranslation();
  const { clock, DateTimePicker } = useServices();
  const { locale, uses24HourClock } = useFormatters();
  const presentModal = usePresentModal();

  function pickDate(mode: 'date' | 'time', title: string, value: Date) {
    return presentModal<Date>('dateTimePicker', onResult => (
      <DateTimePicker
        mode={mode}
        value={value}
        title={title}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        locale={locale}
        uses24HourClock={uses24HourClock}
        onConfirm={onResult}
        onCancel={() => onResult(null)}
      />
    ));
  }

  /** Starts at today when `value` is missing. */
  async function pickDay({
    title,
    value,
  }: {
    title: string;
    value?: CalendarDay | null;
  }): Promise<CalendarDay | null> {
    const date = await pickDate('date', title, toLocalNoon(value ?? toCalendarDay(clock.now())));
    return date && toCalendarDay(date);
  }

  async function pickTime({
    title,
    value,
  }: {
    title: string;
    value: TimeOfDay;
  }): Promise<TimeOfDay | null> {
    // A fixed day is used because a DST transition on the current day can skip `value.hour`.
    const date = await pickDate('time', title, new Date(2024, 0, 15, value.hour, value.minute));
    return date && { hour: date.getHours(), minute: date.getMinutes() };
  }

  return { pickDay, pickTime };
}
