import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/services/session/useCurrentUser';
import type { AttendanceState } from '@/services/tracking/attendanceState';
import { useAccessProblem, useSharingStatus } from '@/shared/attendance/useLocationAccess';
import { formatLongDate, formatTime } from '@/shared/format/dates';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { PendingBadge } from '@/shared/sync/PendingBadge';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Divider, Row } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { TOUCH_TARGET_SIZE } from '@/theme';

import { RecordStats } from './RecordStats';
import { StateBadge } from './StateBadge';
import { describeLateness, getDayState } from '../appearance';

const SHARING_APPEARANCE = {
  sharing: { icon: 'map-marker-radius', tone: 'success' },
  whileOpen: { icon: 'map-marker-radius', tone: 'warning' },
  notSharing: { icon: 'map-marker-off-outline', tone: 'neutral' },
} as const;

interface TodayCardProps {
  attendance: AttendanceState;
}

function SharingRow({ attendance: { phase, record } }: TodayCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: userId, gpsIntervalSec } = useCurrentUser();
  const sharingStatus = useSharingStatus();
  const status = phase === 'checkedIn' ? sharingStatus : 'notSharing';
  const problem = useAccessProblem();

  function describeStatus(): string {
    if (phase !== 'checkedIn') return t('tracking.sharing.onlyAtWork');
    if (status !== 'notSharing') return t('tracking.sharing.interval', { count: gpsIntervalSec });
    return t(problem ? `tracking.access.${problem}.title` : 'tracking.startFailed');
  }

  const summary = {
    ...SHARING_APPEARANCE[status],
    title: t(`tracking.sharing.${status}`),
    subtitle: describeStatus(),
  };
  if (!record?.checkInAt) return <Summary {...summary} />;
  return (
    <Touchable
      onPress={() => navigation.navigate('StaffTrail', { userId, date: record.date })}
      style={{ minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' }}
    >
      <Summary {...summary} trailing={<Icon name="chevron-right" color="secondaryText" />} />
    </Touchable>
  );
}

export function TodayCard({ attendance }: TodayCardProps) {
  const { t } = useTranslation();
  const { phase, record, workDay, now, isPending } = attendance;
  const isPreviousDate = record && record.date < workDay.date;
  const lateness = describeLateness(record);
  const isOvertime =
    phase === 'checkedIn' && (!record?.reminderAt || now >= Date.parse(record.reminderAt));

  return (
    <Card>
      <Row wrap>
        <Text role="heading" variant="subheading" style={{ flexGrow: 1 }}>
          {isPreviousDate ? formatLongDate(record.date) : t('attendance.today')}
        </Text>
        {isPending && <PendingBadge />}
        <StateBadge state={getDayState({ record, dayOff: workDay.dayOff })} />
      </Row>
      <RecordStats record={record} now={now} />
      {lateness && (
        <Text variant="label" tone="warning">
          {lateness}
        </Text>
      )}
      {isOvertime && (
        <Text variant="caption">
          {t('attendance.closesAt', { time: formatTime(record?.automaticCheckOutAt) })}
        </Text>
      )}
      {record?.checkOutSource === 'automatic' && (
        <Text variant="caption">{t('attendance.closedAutomatically')}</Text>
      )}
      <Divider />
      <SharingRow attendance={attendance} />
    </Card>
  );
}
