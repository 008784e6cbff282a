import { useTranslation } from 'react-i18next';

import type { Position } from '@/services/device/location';
import { useAppDispatch, useAppSelector } from '@/services/store/hooks';
import type { AttendanceState } from '@/services/tracking/attendanceState';
import { captureAttendance, checkOutWithoutPosition } from '@/services/tracking/captureAttendance';
import { requestLocationAccess, resolveAccessProblem } from '@/services/tracking/locationAccess';
import { selectLocationAccess } from '@/services/tracking/trackingSlice';
import { formatTime } from '@/shared/format/dates';
import { useAction } from '@/shared/hooks/useAction';
import { useConfirm } from '@/shared/overlay/ConfirmProvider';
import { useToast } from '@/shared/overlay/ToastProvider';

/** Checks in or out, and explains whatever prevents it. */
export function useAttendanceCapture(attendance: AttendanceState, knownPosition?: Position | null) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const canAskForBackground = useAppSelector(selectLocationAccess)?.background === 'undetermined';

  function explainBackgroundPermission(): void {
    confirm({
      icon: 'map-marker-radius-outline',
      title: t('tracking.backgroundRequest.title'),
      message: t('tracking.backgroundRequest.message'),
      confirmLabel: t('tracking.backgroundRequest.confirm'),
      cancelLabel: t('tracking.backgroundRequest.cancel'),
      onConfirm: () => dispatch(requestLocationAccess('background')),
    });
  }

  function offerCheckOutWithoutPosition(): void {
    confirm({
      icon: 'map-marker-off-outline',
      tone: 'warning',
      title: t('attendance.checkOutWithoutPosition.title'),
      message: t('attendance.checkOutWithoutPosition.message'),
      confirmLabel: t('attendance.checkOut'),
      async onConfirm() {
        await dispatch(checkOutWithoutPosition());
        toast.showSuccess(t('attendance.recorded.withoutPosition'));
      },
    });
  }

  const capture = useAction(async (kind: 'checkIn' | 'checkOut') => {
    const result = await dispatch(captureAttendance(kind, knownPosition));
    if (result === 'recorded') {
      if (kind === 'checkIn' && canAskForBackground) explainBackgroundPermission();
      else toast.showSuccess(t(`attendance.recorded.${kind}`));
    } else if (result === 'recordedWithoutPosition') {
      toast.showSuccess(t('attendance.recorded.withoutPosition'));
    } else if (result === 'noPosition') {
      toast.showError(t('attendance.noPosition'));
    } else if (kind === 'checkOut') {
      offerCheckOutWithoutPosition();
    } else {
      confirm({
        icon: 'map-marker-off-outline',
        tone: 'warning',
        title: t(`tracking.access.${result}.title`),
        message: t(`tracking.access.${result}.message`),
        confirmLabel: t(`tracking.access.${result}.action`),
        onConfirm: () => dispatch(resolveAccessProblem(result)),
      });
    }
  });

  function checkOut(): void {
    const { reminderAt } = attendance.record ?? {};
    const isEarly = reminderAt && attendance.now < Date.parse(reminderAt);
    if (!isEarly) return void capture.run('checkOut');
    confirm({
      icon: 'logout',
      title: t('attendance.earlyCheckOut.title'),
      message: t('attendance.earlyCheckOut.message', { time: formatTime(reminderAt) }),
      confirmLabel: t('attendance.checkOut'),
      onConfirm: () => void capture.run('checkOut'),
    });
  }

  return { checkIn: () => void capture.run('checkIn'), checkOut, isRunning: capture.isRunning };
}
