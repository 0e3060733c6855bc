import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { IconButton } from '../../../components/primitives/IconButton';
import { SegmentedControl } from '../../../components/primitives/SegmentedControl';
import type { CalendarDay } from '../../../domain/calendarDay';
import { clampDay } from '../../../domain/statistics/dayRange';
import {
  getAdjacentPeriod,
  getCalendarPeriod,
  type Period,
  PERIOD_UNITS,
  type PeriodUnit,
} from '../../../domain/statistics/period';
import { useToday } from '../../../store/useToday';
import { spacing } from '../../../theme/tokens';
import { useFirstWeekday } from '../hooks/useFirstWeekday';
import { PeriodTitle } from './PeriodTitle';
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
