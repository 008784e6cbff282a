import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { i18n } from '@/i18n';
import { fieldLimits, useCreateLeaveMutation } from '@/services/api';
import { requiredSelectionRule, textRule } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';
import { toLocalDate } from '@/shared/format/dates';
import type { StackRoutes } from '@/shared/navigation/types';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useToast } from '@/shared/overlay/ToastProvider';

export const LEAVE_TYPES = ['annual', 'sick', 'other'] as const;
const MAX_LEAVE_DAY_COUNT = 366;

export function countLeaveDays(leave: { startDate: string; endDate: string }): number {
  return moment(leave.endDate).diff(leave.startDate, 'days') + 1;
}

const schema = z
  .object({
    userId: requiredSelectionRule,
    type: z.enum(LEAVE_TYPES),
    startDate: z.string(),
    endDate: z.string(),
    note: textRule(fieldLimits.LeaveCreate.note),
  })
  .transform(values => ({ ...values, endDate: values.endDate || values.startDate }))
  .refine(values => countLeaveDays(values) >= 1, {
    path: ['endDate'],
    error: () => i18n.t('attendance.leave.endBeforeStart'),
  })
  .refine(values => countLeaveDays(values) <= MAX_LEAVE_DAY_COUNT, {
    path: ['endDate'],
    error: () => i18n.t('attendance.leave.tooLong', { count: MAX_LEAVE_DAY_COUNT }),
  });

export function useLeaveForm(params: StackRoutes['LeaveForm']) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [createLeave] = useCreateLeaveMutation();

  return useAppForm({
    schema,
    defaultValues: {
      userId: params?.user ?? null,
      type: 'annual',
      startDate: params?.date ?? toLocalDate(),
      endDate: '',
      note: '',
    },
    async onSubmit(leaveCreate, { idempotencyKey }) {
      await createLeave({ 'Idempotency-Key': idempotencyKey, leaveCreate }).unwrap();
      toast.showSuccess(t('attendance.leave.saved'));
      navigation.goBack();
    },
  });
}
