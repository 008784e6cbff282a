import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ScheduleResponse, useListSchedulesQuery } from '@/services/api';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Row } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';
import { QueryContent } from '@/shared/ui/QueryContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Stats } from '@/shared/ui/Stats';
import { Text } from '@/shared/ui/Text';
import { createStyleHook, radius, spacing } from '@/theme';

import { formatMinutes } from '../appearance';
import { formatWeekday, ISO_WEEKDAYS } from '../weekdays';

const ROLE_ICONS = {
  collector: { icon: 'cash-multiple', tone: 'success' },
  technician: { icon: 'wrench-outline', tone: 'info' },
} as const;

function WorkDays({ workDays }: { workDays: number[] }) {
  const styles = useStyles();
  const label = workDays.map(formatWeekday).join(', ');
  return (
    <Row accessible role="img" aria-label={label} gap="xs">
      {ISO_WEEKDAYS.map(weekday => {
        const isWorkDay = workDays.includes(weekday);
        return (
          <View key={weekday} aria-hidden style={[styles.day, isWorkDay && styles.workDay]}>
            <Text
              variant={isWorkDay ? 'badge' : 'small'}
              color={isWorkDay ? 'link' : 'secondaryText'}
              maxFontSizeMultiplier={1.2}
              style={!isWorkDay && styles.restDayLabel}
            >
              {formatWeekday(weekday)}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

function ScheduleCard({ schedule }: { schedule: ScheduleResponse }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role, workDays } = schedule;
  return (
    <Card onPress={() => navigation.navigate('ScheduleForm', { role })}>
      <Summary
        {...ROLE_ICONS[role]}
        title={t(`common.roles.${role}`)}
        subtitle={t('attendance.schedules.daysAWeek', { count: workDays.length })}
        trailing={<Icon name="pencil-outline" color="secondaryText" />}
      />
      <Stats
        items={[
          { label: t('attendance.schedules.startTime'), value: schedule.startTime },
          { label: t('attendance.schedules.endTime'), value: schedule.endTime },
          { label: t('attendance.schedules.grace'), value: formatMinutes(schedule.graceMinutes) },
        ]}
      />
      <WorkDays workDays={workDays} />
    </Card>
  );
}

export function ScheduleList() {
  const { t } = useTranslation();
  return (
    <QueryContent query={useListSchedulesQuery()} skeleton={<Skeleton cardCount={2} />}>
      {({ items }) => (
        <>
          {items.map(schedule => (
            <ScheduleCard key={schedule.role} schedule={schedule} />
          ))}
          <Text variant="caption">{t('attendance.schedules.rules')}</Text>
        </>
      )}
    </QueryContent>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    backgroundColor: colors.fill,
  },
  workDay: { backgroundColor: colors.tint },
  restDayLabel: { textDecorationLine: 'line-through' },
}));
