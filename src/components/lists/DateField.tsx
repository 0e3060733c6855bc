import { useTranslation } from 'react-i18next';

import type { CalendarDay } from '../../domain/calendarDay';
import { useFormatters } from '../../i18n/useFormatters';
import { useDatePicker } from '../overlays/useDatePicker';
import { Icon } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { type LabeledContent, LabeledRow } from './LabeledRow';

interface DateFieldProps extends Omit<LabeledContent, 'trailing' | 'control'> {
  value: CalendarDay | null;
  onChange: (day: CalendarDay) => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
}

export function DateField({ label, value, onChange, onClear, ...rowProps }: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { pickDay } = useDatePicker();
  const isClearable = value !== null && onClear !== undefined;

  async function handlePress() {
    const day = await pickDay({ title: label, value });
    if (day !== null) onChange(day);
  }

  return (
    <LabeledRow
      label={label}
      value={value === null ? t('common.chooseDate') : formatDay(value)}
      valueTone={value === null ? 'secondary' : 'primary'}
      trailing={!isClearable && <Icon name="calendar-blank-outline" size={22} tone="accent" />}
      control={
        isClearable && (
          <IconButton
            icon="close-circle"
            label={t('common.clearNamed', { name: label })}
            size={20}
            tone="muted"
            onPress={onClear}
          />
        )
      }
      onPress={handlePress}
      {...rowProps}
    />
  );
}
