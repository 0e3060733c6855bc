import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../../components/lists/DateField';
import { Group } from '../../../components/lists/Group';
import { Row } from '../../../components/lists/Row';
import { ScrollScreen } from '../../../components/screens/Screen';
import { Sheet } from '../../../components/screens/Sheet';
import { useSheet } from '../../../components/screens/useSheet';
import { areRangesEqual, type DayRange } from '../../../domain/statistics/dayRange';
import {
  findRangeProblem,
  getPresetRange,
  MAX_RANGE_YEAR_COUNT,
  RANGE_PRESETS,
  type RangeProblem,
  SUPPORTED_RANGE,
} from '../../../domain/statistics/period';
import { useFormatters } from '../../../i18n/useFormatters';
import { useToday } from '../../../store/useToday';
import { useFirstWeekday } from '../hooks/useFirstWeekday';

interface RangeSheetProps {
  initialRange: DayRange;
  onSelect: (range: DayRange) => void;
  onClose: () => void;
}

export function RangeSheet({ initialRange, onSelect, onClose }: RangeSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const sheet = useSheet(onClose);
  const [start, setStart] = useState(initialRange.start);
  const [end, setEnd] = useState(initialRange.end);
  const error = useRangeError({ start, end });

  function selectRange(range: DayRange) {
    onSelect(range);
    sheet.close();
  }

  return (
    <Sheet
      sheet={sheet}
      title={t('statistics.range.title')}
      isDoneDisabled={error !== undefined}
      onDone={() => selectRange({ start, end })}
    >
      <ScrollScreen>
        <Group>
          <DateField label={t('statistics.range.start')} value={start} onChange={setStart} />
          <DateField
            label={t('statistics.range.end')}
            value={end}
            error={error}
            onChange={setEnd}
          />
        </Group>
        <Group header={t('statistics.range.presetsHeader')}>
          {RANGE_PRESETS.map(preset => {
            const range = getPresetRange(preset, today, firstWeekday);
            return (
              <Row
                key={preset}
                title={t(`statistics.range.presets.${preset}`)}
                hasCheckmark={areRangesEqual(range, { start, end })}
                onPress={() => selectRange(range)}
              />
            );
          })}
        </Group>
      </ScrollScreen>
    </Sheet>
  );
}

function useRangeError(range: DayRange): string | undefined {
  const { t } = useTranslation();
  const { formatYear } = useFormatters();
  const messages: Record<RangeProblem, string> = {
    reversed: t('validation.reversedRange'),
    tooLong: t('statistics.range.tooLong', { max: MAX_RANGE_YEAR_COUNT }),
    unsupported: t('statistics.range.unsupported', {
      firstYear: formatYear(SUPPORTED_RANGE.start),
      lastYear: formatYear(SUPPORTED_RANGE.end),
    }),
  };
  const problem = findRangeProblem(range);
  return problem === null ? undefined : messages[problem];
}
