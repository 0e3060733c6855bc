import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { type AlertOffsetDays, computeFireTime } from '../../domain/alert';
import type { CalendarDay } from '../../domain/calendarDay';
import { useServices } from '../../services/ServicesContext';
import { useNotificationPermission } from '../../store/useNotificationPermission';
import { useSettings } from '../../store/useSettings';
import { spacing } from '../../theme/tokens';
import { DateField } from '../lists/DateField';
import { Banner } from '../primitives/Banner';
import { Text } from '../primitives/Text';
import { AlertOffsetChips } from './AlertOffsetChips';
import type { DraftInputProps } from './inputProps';
import { useAlertTimeText } from './useAlertTimeText';

export function AlertDateInput({
  draft,
  onChange,
  footer,
  ...rowProps
}: DraftInputProps<'alertDate'>) {
  const { isDenied, requestPermission, openSettings } = useNotificationPermission();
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
            {isDenied && hasOffsets && <DeniedBanner onOpenSettings={openSettings} />}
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
  const { clock } = useServices();
  const settings = useSettings();
  const time = useAlertTimeText();
  const areAllPast =
    offsetsDays.length > 0 &&
    offsetsDays.every(offsetDays => computeFireTime(day, offsetDays, settings) <= clock.now());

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
      {areAllPast && (
        <Text variant="caption" tone="warning" aria-live="polite">
          {t('fields.alert.allPast')}
        </Text>
      )}
    </>
  );
}

function DeniedBanner({ onOpenSettings }: { onOpenSettings: () => Promise<void> }) {
  const { t } = useTranslation();
  return (
    <BannerContainer>
      <Banner
        tone="warning"
        icon="bell-off"
        title={t('fields.alert.deniedTitle')}
        message={t('fields.alert.deniedMessage')}
        action={{ label: t('fields.alert.openSettings'), onPress: onOpenSettings }}
      />
    </BannerContainer>
  );
}

// Cancels the page margins of Banner, which the row already supplies.
const BannerContainer = styled.View`
  margin: ${spacing.sm}px -${spacing.lg}px -${spacing.sm}px;
`;
