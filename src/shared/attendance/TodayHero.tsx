import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/services/session/useCurrentUser';
import { formatTime } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { NotificationBell } from '@/shared/notifications/NotificationBell';
import { Hero } from '@/shared/ui/Hero';

import { describeDayOff } from './describeAttendance';
import { useAttendance } from './useAttendance';
import { useSharingStatus } from './useLocationAccess';

function useStatusLine(): string {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const attendance = useAttendance().data;
  const sharingStatus = useSharingStatus();
  if (!attendance) return t(`common.roles.${role}`);

  const { phase, record, workDay, now } = attendance;
  if (phase === 'notCheckedIn') {
    if (workDay.dayOff) return describeDayOff(workDay.dayOff);
    const hasShiftEnded = now >= Date.parse(workDay.shiftEndAt);
    return t(hasShiftEnded ? 'attendance.missedShift' : 'attendance.notCheckedIn');
  }
  if (phase === 'checkedOut') {
    const key = record?.checkOutSource === 'automatic' ? 'closedAutomaticallyAt' : 'checkedOutAt';
    return t(`attendance.${key}`, { time: formatTime(record?.checkOutAt) });
  }
  return joinDetails(
    t('attendance.checkedInAt', { time: formatTime(record?.checkInAt) }),
    t(`tracking.statusLine.${sharingStatus}`),
  );
}

/** The top of an employee's Today screen: who they are, and whether they are being tracked. */
export function TodayHero({ children }: { children?: ReactNode }) {
  const { displayName } = useCurrentUser();
  return (
    <Hero name={displayName} subtitle={useStatusLine()} action={<NotificationBell />}>
      {children}
    </Hero>
  );
}
