import moment from 'moment';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AttendanceMonth, AttendanceMonthDay } from '@/services/api';
import { formatLongDate } from '@/shared/format/dates';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Icon } from '@/shared/ui/Icon';
import { Column, Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { createStyleHook, radius, spacing, TOUCH_TARGET_SIZE, useTheme } from '@/theme';

import { getDayState, STATE_APPEARANCE } from '../appearance';
import { formatWeekday, groupByWeek, ISO_WEEKDAYS } from '../weekdays';

const MARK_SIZE = 13;
const MAX_FONT_SCALE = 1.2;

interface DayCellProps {
  day: AttendanceMonthDay;
  isToday: boolean;
  onPress: () => void;
}

function DayCell({ day, isToday, onPress }: DayCellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const state = getDayState(day);
  const { tone, mark } = STATE_APPEARANCE[state];
  const isBlank = state === 'not_yet';
  const label = [formatLongDate(day.date), !isBlank && t(`attendance.states.${state}`)];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(': ')}
      onPress={onPress}
      style={[
        styles.cell,
        !isBlank && { backgroundColor: tones[tone].background },
        isToday && styles.today,
      ]}
    >
      <Text
        variant={isBlank || state === 'day_off' ? 'label' : 'action'}
        tone={isBlank ? undefined : tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {moment(day.date).date()}
      </Text>
      <Row gap="none" style={styles.marks}>
        {mark && <Icon name={mark} size={MARK_SIZE} tone={tone} />}
        {day.record?.needsReview && <Icon name="flag-outline" size={MARK_SIZE} tone="danger" />}
      </Row>
    </Touchable>
  );
}

/** Memoized, because the Attendance tab renders every second. */
export const MonthCalendar = memo(function MonthCalendar({ month }: { month: AttendanceMonth }) {
  const navigation = useAppNavigation();
  const styles = useStyles();
  // Renders the weekday names again when the language changes.
  useTranslation();
  return (
    <Column gap="xs">
      <Row aria-hidden gap="xs">
        {ISO_WEEKDAYS.map(weekday => (
          <Text
            key={weekday}
            variant="small"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {formatWeekday(weekday)}
          </Text>
        ))}
      </Row>
      {groupByWeek(month.days).map((week, weekIndex) => (
        <Row key={weekIndex} gap="xs" align="stretch">
          {week.map((day, dayIndex) =>
            day ? (
              <DayCell
                key={day.date}
                day={day}
                isToday={day.date === month.today}
                onPress={() =>
                  navigation.navigate('AttendanceDay', { userId: month.user.id, date: day.date })
                }
              />
            ) : (
              <View key={dayIndex} style={styles.cell} />
            ),
          )}
        </Row>
      ))}
    </Column>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  weekday: { flex: 1 },
  cell: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingBottom: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  // Absolute, so that the numbers of a week share one baseline with or without a mark.
  marks: { position: 'absolute', bottom: 2 },
  today: { borderColor: colors.link },
}));
