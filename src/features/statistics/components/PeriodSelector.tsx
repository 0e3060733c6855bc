import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { formatPeriod } from '../../../components/charts/seriesLabels';
import { Icon } from '../../../components/primitives/Icon';
import { IconButton } from '../../../components/primitives/IconButton';
import { SegmentedControl } from '../../../components/primitives/SegmentedControl';
import { Text } from '../../../components/primitives/Text';
import { Touchable } from '../../../components/primitives/Touchable';
import type { CalendarDay } from '../../../domain/calendarDay';
import { clampDay, containsDay } from '../../../domain/statistics/dayRange';
import {
  getAdjacentPeriod,
  getCalendarPeriod,
  type Period,
  PERIOD_UNITS,
  type PeriodUnit,
} from '../../../domain/statistics/period';
import { useFormatters } from '../../../i18n/useFormatters';
import { useToday } from '../../../store/useToday';
import { sizes, spacing } from '../../../theme/tokens';
import { useFirstWeekday } from '../hooks/useFirstWeekday';
import { RangeSheet } from './RangeSheet';

interface PeriodSelectorProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodSelector({ period, onChange }: PeriodSelectorProps) {
  const { t } = useTranslation();
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const [isRangeSheetOpen, setIsRangeSheetOpen] = useState(false);

  function selectUnit(unit: PeriodUnit, day: CalendarDay) {
    if (unit === 'custom') {
      setIsRangeSheetOpen(true);
    } else {
      onChange(getCalendarPeriod(unit, day, firstWeekday));
    }
  }

  return (
    <Container>
      <SegmentedControl
        label={t('statistics.period.label')}
        options={PERIOD_UNITS.map(value => ({
          value,
          label: t(`statistics.period.units.${value}`),
        }))}
        value={period.unit}
        onChange={unit => selectUnit(unit, clampDay(today, period))}
      />
      <Stepper>
        <StepButton period={period} direction={-1} onChange={onChange} />
        <PeriodTitle period={period} onPress={() => selectUnit(period.unit, today)} />
        <StepButton period={period} direction={1} onChange={onChange} />
      </Stepper>
      {isRangeSheetOpen && (
        <RangeSheet
          initialRange={period}
          onSelect={range => onChange({ unit: 'custom', ...range })}
          onClose={() => setIsRangeSheetOpen(false)}
        />
      )}
    </Container>
  );
}

function StepButton({ period, direction, onChange }: PeriodSelectorProps & { direction: -1 | 1 }) {
  const { t } = useTranslation();
  const adjacentPeriod = getAdjacentPeriod(period, direction);
  return (
    <IconButton
      icon={direction < 0 ? 'chevron-left' : 'chevron-right'}
      label={t(direction < 0 ? 'statistics.period.previous' : 'statistics.period.next')}
      size={28}
      isDisabled={adjacentPeriod === null}
      onPress={() => adjacentPeriod && onChange(adjacentPeriod)}
    />
  );
}

/** A press changes a custom range, and returns from any other period to the current one. */
function PeriodTitle({ period, onPress }: { period: Period; onPress: () => void }) {
  const { t } = useTranslation();
  const text = formatPeriod(period, useFormatters());
  const isCurrent = containsDay(period, useToday());
  const isCustom = period.unit === 'custom';
  const title = (
    <Title variant="header" align="center" aria-live="polite">
      {text}
    </Title>
  );

  if (isCurrent && !isCustom) return title;
  return (
    <TitleButton
      label={t(isCustom ? 'statistics.period.change' : 'statistics.period.goToToday', {
        period: text,
      })}
      onPress={onPress}
    >
      {title}
      <Icon name={isCustom ? 'chevron-down' : 'calendar-today-outline'} size={18} tone="accent" />
    </TitleButton>
  );
}

const Container = styled.View`
  margin: -${spacing.xs}px ${spacing.lg}px ${spacing.xs}px;
`;

// The margin aligns the chevrons, rather than their touch targets, with the content.
const Stepper = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  margin: 0 -${spacing.sm}px;
`;

const TitleButton = styled(Touchable)`
  min-height: ${sizes.touchTarget}px;
  flex-shrink: 1;
  flex-direction: row;
  align-items: center;
  gap: 6px;
`;

const Title = styled(Text)`
  flex-shrink: 1;
`;
