import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/services/device/DeviceContext';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { CHECK_OUT_REMINDER_ID } from '@/services/tracking/checkOutReminder';
import { formatTime } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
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

  const { phase, record, workDay } = attendance;
  if (phase === 'notCheckedIn') {
    return workDay.dayOff ? describeDayOff(workDay.dayOff) : t('attendance.notCheckedIn');
  }
  if (phase === 'checkedOut') {
    return t('attendance.checkedOutAt', { time: formatTime(record?.checkOutAt) });
  }
  return joinDetails(
    t('attendance.checkedInAt', { time: formatTime(record?.checkInAt) }),
    t(`tracking.statusLine.${sharingStatus}`),
  );
}

/**
 * Returns to Today, which offers Check out after the shift. It must not subscribe while Today is
 * focused: the first subscriber consumes the press that launched the app, such as a ticket's.
 */
function useReminderPresses(): void {
  const { notifications } = useDevice();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const screen = useCurrentUser().role === 'collector' ? 'CollectorToday' : 'TechnicianToday';
  useEffect(() => {
    if (isFocused) return;
    return notifications.onPress(data => {
      if (data.reminderId !== CHECK_OUT_REMINDER_ID) return;
      navigation.navigate('Tabs', { screen }, { pop: true });
    });
  }, [isFocused, navigation, notifications, screen]);
}

/** The top of an employee's Today screen: who they are, and whether they are being tracked. */
export function TodayHero({ children }: { children?: ReactNode }) {
  const { displayName } = useCurrentUser();
  useReminderPresses();
  return (
    <Hero name={displayName} subtitle={useStatusLine()} action={<NotificationBell />}>
      {children}
    </Hero>
  );
}
