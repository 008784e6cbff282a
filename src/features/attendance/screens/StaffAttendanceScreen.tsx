import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type AttendanceMonth, useGetAttendanceMonthQuery } from '@/services/api';
import { formatLongDate, toPeriod } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import type { StackScreenProps } from '@/shared/navigation/types';
import { Card } from '@/shared/ui/Card';
import { IconButton } from '@/shared/ui/IconButton';
import { Avatar } from '@/shared/ui/IconSquare';
import { Summary } from '@/shared/ui/ListRow';
import { MonthPicker } from '@/shared/ui/MonthPicker';
import { QueryContent } from '@/shared/ui/QueryContent';
import { Screen } from '@/shared/ui/Screen';
import { Section } from '@/shared/ui/Section';
import { Stats } from '@/shared/ui/Stats';

import { describeLateness, describeTimes, formatMinutes, formatWorkedHours } from '../appearance';
import { ExportButton } from '../components/ExportButton';
import { MonthCalendar } from '../components/MonthCalendar';
import { MonthTotals } from '../components/MonthTotals';
import { RecordCard } from '../components/RecordCard';

function MonthDetails({ month }: { month: AttendanceMonth }) {
  const { t } = useTranslation();
  const { user, counts } = month;
  const records = month.days.flatMap(day => day.record ?? []).reverse();
  return (
    <>
      <Card>
        <Summary
          leading={<Avatar name={user.displayName} />}
          title={user.displayName}
          subtitle={t(`common.roles.${user.role}`)}
        />
        <Stats
          items={[
            { label: t('attendance.month.daysIn'), value: counts.onTimeCount + counts.lateCount },
            {
              label: t('attendance.record.worked'),
              value: formatWorkedHours(counts.workedMinutes),
            },
            { label: t('attendance.month.lateTotal'), value: formatMinutes(counts.lateMinutes) },
          ]}
        />
      </Card>
      <Card>
        <MonthCalendar month={month} />
        <MonthTotals counts={counts} />
      </Card>
      {records.length > 0 && (
        <Section title={t('attendance.month.records')}>
          {records.map(record => (
            <RecordCard
              key={record.id}
              userId={user.id}
              date={record.date}
              state={record.status}
              record={record}
              title={formatLongDate(record.date)}
              subtitle={joinDetails(describeTimes(record), describeLateness(record))}
            />
          ))}
        </Section>
      )}
    </>
  );
}

export function StaffAttendanceScreen({ navigation, route }: StackScreenProps<'StaffAttendance'>) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const [month, setMonth] = useState(route.params.month ?? toPeriod());
  const query = useGetAttendanceMonthQuery({ userId, month });
  const user = query.data?.user;
  return (
    <Screen
      title={t('attendance.title')}
      toolbar={
        <MonthPicker value={month} maxPeriod={toPeriod(query.data?.today)} onChange={setMonth} />
      }
      actions={
        user && (
          <>
            <ExportButton month={month} user={user} />
            <IconButton
              icon="calendar-plus-outline"
              label={t('attendance.leave.add')}
              onPress={() =>
                navigation.navigate('LeaveForm', { user: { id: userId, name: user.displayName } })
              }
            />
          </>
        )
      }
    >
      <QueryContent query={query}>{data => <MonthDetails month={data} />}</QueryContent>
    </Screen>
  );
}
