import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isSameDay } from 'date-fns/isSameDay';
import { lightFormat } from 'date-fns/lightFormat';
import { setDate } from 'date-fns/setDate';
import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { radii, sizes, spacing, typography } from '../../../src/theme/tokens';
import { clock } from '../device';

const DAYS_PER_WEEK = 7;
/** Six rows fit every month, so the sheet keeps one height. */
const CELL_COUNT = 6 * DAYS_PER_WEEK;
const MONTH_STEPS = [
  { monthCount: -12, label: 'Previous year', iconPath: 'M11 6l-6 6 6 6M18 6l-6 6 6 6' },
  { monthCount: -1, label: 'Previous month', iconPath: 'M15 6l-6 6 6 6' },
  { monthCount: 1, label: 'Next month', iconPath: 'M9 6l6 6-6 6' },
  { monthCount: 12, label: 'Next year', iconPath: 'M6 6l6 6-6 6M13 6l6 6-6 6' },
];

interface CalendarProps {
  value: Date;
  locale: string;
  onChange(value: Date): void;
}

function DayButton({ date, value, locale, onChange }: CalendarProps & { date: Date }) {
  const { colors } = useTheme();
  const isSelected = isSameDay(date, value);
  const isToday = isSameDay(date, clock.now());
  const unselectedColor = isToday ? colors.accent : colors.text;
  return (
    <Pressable
      role="button"
      testID={`picker-day-${lightFormat(date, 'yyyy-MM-dd')}`}
      aria-label={date.toLocaleDateString(locale, { dateStyle: 'full' })}
      onPress={() => onChange(date)}
      style={[styles.day, isSelected && { backgroundColor: colors.accent }]}
    >
      <Text
        style={[
          isSelected || isToday ? typography.header : typography.body,
          { color: isSelected ? colors.onAccent : unselectedColor },
        ]}
      >
        {date.getDate()}
      </Text>
    </Pressable>
  );
}

/** Like the phone's picker, it changes the day and keeps the time of `value`. */
export function Calendar(props: CalendarProps) {
  const { colors } = useTheme();
  const [firstDay, setFirstDay] = useState(() => setDate(props.value, 1));
  const dates = Array.from({ length: CELL_COUNT }, (_, index) =>
    addDays(firstDay, index - firstDay.getDay()),
  );

  return (
    <View style={styles.calendar}>
      <View style={styles.monthBar}>
        <Text
          testID={`picker-month-${lightFormat(firstDay, 'yyyy-MM')}`}
          style={[styles.monthLabel, { color: colors.text }]}
        >
          {firstDay.toLocaleDateString(props.locale, { year: 'numeric', month: 'long' })}
        </Text>
        {MONTH_STEPS.map(({ monthCount, label, iconPath }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            onPress={() => setFirstDay(day => addMonths(day, monthCount))}
            style={styles.stepButton}
          >
            <Svg width={24} height={24} fill="none" stroke={colors.accent} strokeWidth={2}>
              <Path d={iconPath} strokeLinecap="round" strokeLinejoin="round" />
            </Svg>
          </Pressable>
        ))}
      </View>
      <View style={styles.grid}>
        {dates.slice(0, DAYS_PER_WEEK).map(date => (
          <Text key={date.getDay()} style={[styles.weekday, { color: colors.textSecondary }]}>
            {date.toLocaleDateString(props.locale, { weekday: 'short' })}
          </Text>
        ))}
        {dates.map(date => (
          <View key={date.getTime()} style={styles.cell}>
            {date.getMonth() === firstDay.getMonth() && <DayButton {...props} date={date} />}
          </View>
        ))}
      </View>
    </View>
  );
}

const COLUMN_WIDTH = '14.28%';

const styles = StyleSheet.create({
  calendar: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  monthBar: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.sm },
  monthLabel: { ...typography.header, flex: 1 },
  stepButton: {
    width: 36,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: {
    ...typography.badge,
    width: COLUMN_WIDTH,
    paddingVertical: spacing.sm,
    textAlign: 'center',
  },
  cell: { width: COLUMN_WIDTH, height: sizes.touchTarget, alignItems: 'center' },
  day: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
