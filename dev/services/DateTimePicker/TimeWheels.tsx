import { setHours } from 'date-fns/setHours';
import { setMinutes } from 'date-fns/setMinutes';
import { useEffect, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { radii, sizes, spacing, typography } from '../../../src/theme/tokens';

const ROW_HEIGHT = sizes.touchTarget;
const WHEEL_HEIGHT = 5 * ROW_HEIGHT;
const MINUTE_LABELS = Array.from({ length: 60 }, (_, minute) => String(minute).padStart(2, '0'));

interface WheelProps {
  unit: 'hour' | 'minute';
  labels: string[];
  selectedIndex: number;
  onSelect(index: number): void;
}

function Wheel({ unit, labels, selectedIndex, onSelect }: WheelProps) {
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: selectedIndex * ROW_HEIGHT, animated: false });
  }, [selectedIndex]);

  return (
    <ScrollView ref={scrollViewRef} style={styles.wheel} contentContainerStyle={styles.rows}>
      {labels.map((label, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Pressable
            key={label}
            role="button"
            testID={`picker-${unit}-${index}`}
            onPress={() => onSelect(index)}
            style={[styles.row, isSelected && { backgroundColor: colors.fill }]}
          >
            <Text
              style={
                isSelected
                  ? [typography.section, { color: colors.text }]
                  : [typography.body, { color: colors.textSecondary }]
              }
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

interface TimeWheelsProps {
  value: Date;
  locale: string;
  uses24HourClock: boolean;
  onChange(value: Date): void;
}

export function TimeWheels({ value, locale, uses24HourClock, onChange }: TimeWheelsProps) {
  const hourFormat = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
    timeZone: 'UTC',
  });
  const hourLabels = Array.from({ length: 24 }, (_, hour) =>
    hourFormat.format(Date.UTC(2000, 0, 1, hour)),
  );

  return (
    <View style={styles.wheels}>
      <Wheel
        unit="hour"
        labels={hourLabels}
        selectedIndex={value.getHours()}
        onSelect={hour => onChange(setHours(value, hour))}
      />
      <Wheel
        unit="minute"
        labels={MINUTE_LABELS}
        selectedIndex={value.getMinutes()}
        onSelect={minute => onChange(setMinutes(value, minute))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  wheel: { flexGrow: 0, width: 124, height: WHEEL_HEIGHT },
  rows: { paddingVertical: (WHEEL_HEIGHT - ROW_HEIGHT) / 2 },
  row: {
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
});
