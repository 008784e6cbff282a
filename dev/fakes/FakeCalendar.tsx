import type { Moment } from 'moment';
import { useState } from 'react';
import { Pressable, Text, View } from 'react-native';

import { createStyleHook, radius, TOUCH_TARGET_SIZE, typography } from '@/theme';

const DAYS_PER_WEEK = 7;
const WEEK_COUNT = 6;

type FakeCalendarProps = {
  selectedDay: Moment;
  isSelectable: (day: Moment) => boolean;
  onSelect: (day: Moment) => void;
};

export function FakeCalendar({ selectedDay, isSelectable, onSelect }: FakeCalendarProps) {
  const styles = useStyles();
  const [month, setMonth] = useState(selectedDay);
  const firstDay = month.clone().startOf('month').startOf('isoWeek');
  const days = Array.from({ length: DAYS_PER_WEEK * WEEK_COUNT }, (_, index) =>
    firstDay.clone().add(index, 'days'),
  );

  const renderMonthButton = (label: string, symbol: string, monthOffset: number) => (
    <Pressable
      role="button"
      aria-label={label}
      style={styles.cell}
      onPress={() => setMonth(month.clone().add(monthOffset, 'months'))}
    >
      <Text style={styles.heading}>{symbol}</Text>
    </Pressable>
  );

  function renderDay(day: Moment) {
    const date = day.format('YYYY-MM-DD');
    if (!day.isSame(month, 'month')) return <View key={date} style={styles.cell} />;
    const isSelected = day.isSame(selectedDay, 'day');
    const isDisabled = !isSelectable(day);
    return (
      <Pressable
        key={date}
        role="button"
        aria-label={date}
        disabled={isDisabled}
        style={[styles.cell, isSelected && styles.selected, isDisabled && styles.disabled]}
        onPress={() => onSelect(day)}
      >
        <Text style={[styles.day, isSelected && styles.selectedText]}>{day.date()}</Text>
      </Pressable>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        {renderMonthButton('Picker previous month', '‹', -1)}
        <Text style={styles.heading}>{month.format('MMMM YYYY')}</Text>
        {renderMonthButton('Picker next month', '›', 1)}
      </View>
      <View style={styles.grid}>
        {days.slice(0, DAYS_PER_WEEK).map(day => (
          <View key={day.day()} style={styles.cell}>
            <Text style={styles.weekday}>{day.format('dd')}</Text>
          </View>
        ))}
        {days.map(renderDay)}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  heading: { ...typography.subheading, color: colors.text },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '14.28%',
    height: TOUCH_TARGET_SIZE - 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  weekday: { ...typography.small, color: colors.secondaryText },
  day: { ...typography.body, color: colors.text },
  selected: { backgroundColor: colors.primary },
  selectedText: { color: colors.onPrimary },
  disabled: { opacity: 0.35 },
}));
