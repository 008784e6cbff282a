import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { i18n } from '@/i18n';
import { type AttendanceDay, fieldLimits, useCorrectAttendanceMutation } from '@/services/api';
import { textRule } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';
import { formatTime } from '@/shared/format/dates';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useToast } from '@/shared/overlay/ToastProvider';

import { findNextInstant } from '../correctionTimes';

const fieldsSchema = z.object({
  wasAtWork: z.boolean(),
  checkInAt: z.string(),
  checkOutAt: z.string(),
  latenessExcused: z.boolean(),
  reason: textRule(fieldLimits.AttendanceCorrectionCreate.reason),
});

/** A check-out time before the check-in time is on the next date. */
function createSchema({ dayStartAt }: AttendanceDay) {
  return fieldsSchema.transform(({ wasAtWork, latenessExcused, reason, ...times }) => {
    const checkInAt = wasAtWork ? findNextInstant(dayStartAt, times.checkInAt) : null;
    const checkOutAt =
      checkInAt && times.checkOutAt ? findNextInstant(checkInAt, times.checkOutAt) : null;
    return { checkInAt, checkOutAt, latenessExcused: wasAtWork && latenessExcused, reason };
  });
}

function isFutureInstant(instant: string | null): boolean {
  return instant !== null && Date.parse(instant) > Date.now();
}

function getDefaultCheckOutAt({ record, shiftEndAt }: AttendanceDay): string | null {
  if (record?.checkInAt) return record.checkOutAt;
  return isFutureInstant(shiftEndAt) ? null : shiftEndAt;
}

export function useCorrectionForm(day: AttendanceDay) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [correctAttendance] = useCorrectAttendanceMutation();
  const error = () => i18n.t('attendance.correction.futureTime');
  const checkOutAt = getDefaultCheckOutAt(day);

  return useAppForm({
    schema: createSchema(day)
      .refine(values => !isFutureInstant(values.checkInAt), { path: ['checkInAt'], error })
      .refine(values => !isFutureInstant(values.checkOutAt), { path: ['checkOutAt'], error }),
    defaultValues: {
      wasAtWork: true,
      checkInAt: formatTime(day.record?.checkInAt ?? day.shiftStartAt),
      checkOutAt: checkOutAt ? formatTime(checkOutAt) : '',
      latenessExcused: day.record?.latenessExcused ?? false,
      reason: '',
    },
    async onSubmit(values, { idempotencyKey }) {
      await correctAttendance({
        'Idempotency-Key': idempotencyKey,
        attendanceCorrectionCreate: { userId: day.user.id, date: day.date, ...values },
      }).unwrap();
      toast.showSuccess(t('attendance.correction.saved'));
      navigation.goBack();
    },
  });
}
