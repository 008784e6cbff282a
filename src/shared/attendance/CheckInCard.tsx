import { useTranslation } from 'react-i18next';

import { type AttendanceState, getLateMinutes } from '@/services/tracking/attendanceState';
import { formatDuration, formatTime } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Summary } from '@/shared/ui/ListRow';

import { describeShift } from './describeAttendance';
import { TrackingWarnings } from './TrackingWarnings';
import { useAttendance } from './useAttendance';
import { useAttendanceCapture } from './useAttendanceCapture';

interface PromptProps {
  attendance: AttendanceState;
}

function CheckInPrompt({ attendance }: PromptProps) {
  const { t } = useTranslation();
  const { checkIn, isRunning } = useAttendanceCapture(attendance);
  const { workDay, now } = attendance;
  const lateMinutes = getLateMinutes(workDay, now);
  return (
    <Card>
      <Summary
        icon="clock-check-outline"
        tone={lateMinutes > 0 ? 'warning' : 'brand'}
        title={t('attendance.prompt.checkInTitle')}
        subtitle={joinDetails(
          describeShift(workDay),
          lateMinutes > 0
            ? t('attendance.lateBy', { duration: formatDuration(lateMinutes * 60) })
            : t('attendance.onTimeUntil', { time: formatTime(workDay.graceEndAt) }),
        )}
      />
      <Button
        icon="login"
        label={t('attendance.checkIn')}
        isLoading={isRunning}
        onPress={checkIn}
      />
    </Card>
  );
}

function CheckOutPrompt({ attendance }: PromptProps) {
  const { t } = useTranslation();
  const { checkOut, isRunning } = useAttendanceCapture(attendance);
  return (
    <Card>
      <Summary
        icon="clock-end"
        title={t('attendance.reminder.title')}
        subtitle={t('attendance.closesAt', {
          time: formatTime(attendance.record?.automaticCheckOutAt),
        })}
      />
      <Button
        variant="secondary"
        icon="logout"
        label={t('attendance.checkOut')}
        isLoading={isRunning}
        onPress={checkOut}
      />
    </Card>
  );
}

/** For a Today screen. Renders nothing when there is nothing to do or to warn about. */
export function CheckInCard() {
  const attendance = useAttendance().data;
  if (!attendance) return null;
  const { phase, record, workDay, now } = attendance;

  if (phase === 'checkedIn') {
    const hasShiftEnded = record?.reminderAt && now >= Date.parse(record.reminderAt);
    return (
      <>
        <TrackingWarnings />
        {hasShiftEnded ? <CheckOutPrompt attendance={attendance} /> : null}
      </>
    );
  }
  const isCheckInDue =
    phase === 'notCheckedIn' && !workDay.dayOff && now < Date.parse(workDay.shiftEndAt);
  return isCheckInDue ? <CheckInPrompt attendance={attendance} /> : null;
}
