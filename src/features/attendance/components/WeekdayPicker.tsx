import { View } from 'react-native';

import { Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { createStyleHook, radius, spacing, TOUCH_TARGET_SIZE } from '@/theme';

import { formatWeekday, ISO_WEEKDAYS } from '../weekdays';

interface WeekdayPickerProps {
  /** ISO weekdays, in ascending order. */
  value: number[];
  onChange: (value: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps) {
  const styles = useStyles();

  function toggleWeekday(toggledWeekday: number) {
    onChange(
      ISO_WEEKDAYS.filter(weekday => value.includes(weekday) !== (weekday === toggledWeekday)),
    );
  }

  return (
    <Row gap="none" style={styles.row}>
      {ISO_WEEKDAYS.map(weekday => {
        const isSelected = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => toggleWeekday(weekday)}
            style={styles.target}
          >
            <View style={[styles.day, isSelected && styles.selectedDay]}>
              <Text
                variant="label"
                color={isSelected ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={1.2}
              >
                {formatWeekday(weekday)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // Seven targets of 48 dp need this much of the margin on a screen of 360 dp.
  row: { marginHorizontal: -spacing.xs },
  target: { flex: 1, paddingHorizontal: spacing.xs },
  day: {
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
