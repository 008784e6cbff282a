import { useTranslation } from 'react-i18next';

import { type AttendanceDay, useGetAttendanceDayQuery } from '@/services/api';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { describeShift } from '@/shared/attendance/describeAttendance';
import { ContactActions } from '@/shared/contact/ContactActions';
import { formatLongDate, toPeriod } from '@/shared/format/dates';
import { useNow } from '@/shared/hooks/useNow';
import type { StackScreenProps } from '@/shared/navigation/types';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Avatar } from '@/shared/ui/IconSquare';
import { Summary, ListGroup, ListRow } from '@/shared/ui/ListRow';
import { QueryContent } from '@/shared/ui/QueryContent';
import { Screen } from '@/shared/ui/Screen';
import { Section } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';

import { describeLateness, getDayState } from '../appearance';
import { CaptureCard } from '../components/CaptureCard';
import { CorrectionCard } from '../components/CorrectionCard';
import { RecordStats } from '../components/RecordStats';
import { ReviewCard } from '../components/ReviewCard';
import { StateBadge } from '../components/StateBadge';

const CLOCK_INTERVAL_MS = 30_000;

interface DayProps {
  day: AttendanceDay;
  isAdmin: boolean;
}

function DayLinks({ day: { user, date, record, dayOff }, isAdmin }: DayProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!isAdmin && !record?.checkInAt) return null;
  return (
    <ListGroup>
      {record?.checkInAt && (
        <ListRow
          icon="map-marker-path"
          title={t('tracking.trail.open')}
          onPress={() => navigation.navigate('StaffTrail', { userId: user.id, date })}
        />
      )}
      {isAdmin && !record?.checkInAt && !dayOff && (
        <ListRow
          icon="beach"
          tone="info"
          title={t('attendance.leave.add')}
          onPress={() =>
            navigation.navigate('LeaveForm', {
              user: { id: user.id, name: user.displayName },
              date,
            })
          }
        />
      )}
      {isAdmin && (
        <ListRow
          icon="calendar-month-outline"
          tone="accent"
          title={t('attendance.day.openMonth')}
          onPress={() =>
            navigation.navigate(
              'StaffAttendance',
              { userId: user.id, month: toPeriod(date) },
              { pop: true },
            )
          }
        />
      )}
    </ListGroup>
  );
}

function DayDetails({ day, isAdmin, now }: DayProps & { now: number }) {
  const { t } = useTranslation();
  const { user, record, corrections } = day;
  const lateness = describeLateness(record);
  const isCurrentDate = now >= Date.parse(day.dayStartAt) && now < Date.parse(day.dayEndAt);
  return (
    <>
      <Card>
        <Summary
          leading={<Avatar name={user.displayName} />}
          title={user.displayName}
          subtitle={describeShift(day)}
          badge={<StateBadge state={getDayState(day)} />}
        />
        <RecordStats record={record} now={now} />
        {lateness && (
          <Text variant="label" tone="warning">
            {lateness}
          </Text>
        )}
        {isAdmin && isCurrentDate && <ContactActions phone={user.phone} />}
      </Card>
      {record && (
        <>
          <ReviewCard record={record} reviewedByName={day.reviewedByName} />
          <CaptureCard record={record} kind="checkIn" />
          <CaptureCard record={record} kind="checkOut" />
        </>
      )}
      <DayLinks day={day} isAdmin={isAdmin} />
      {corrections.length > 0 && (
        <Section title={t('attendance.correction.history')}>
          {corrections.map(correction => (
            <CorrectionCard key={correction.id} correction={correction} />
          ))}
        </Section>
      )}
    </>
  );
}

export function AttendanceDayScreen({ navigation, route }: StackScreenProps<'AttendanceDay'>) {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const now = useNow(CLOCK_INTERVAL_MS);
  const query = useGetAttendanceDayQuery(route.params);
  const canCorrect = isAdmin && query.data && Date.parse(query.data.dayStartAt) <= now;
  return (
    <Screen
      title={formatLongDate(route.params.date)}
      footer={
        canCorrect && (
          <Button
            icon="pencil-outline"
            label={t('attendance.correction.open')}
            onPress={() => navigation.navigate('AttendanceCorrection', route.params)}
          />
        )
      }
    >
      <QueryContent query={query}>
        {day => <DayDetails day={day} isAdmin={isAdmin} now={now} />}
      </QueryContent>
    </Screen>
  );
}
