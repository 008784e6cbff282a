import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { i18n } from '@/i18n';
import { fieldLimits, type ScheduleResponse, useUpdateScheduleMutation } from '@/services/api';
import { integerRule } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useToast } from '@/shared/overlay/ToastProvider';

const schema = z
  .object({
    startTime: z.string(),
    endTime: z.string(),
    graceMinutes: integerRule(fieldLimits.ScheduleUpdate.graceMinutes),
    workDays: z.array(z.number()),
  })
  .refine(values => values.endTime > values.startTime, {
    path: ['endTime'],
    error: () => i18n.t('attendance.schedules.endBeforeStart'),
  });

export function useScheduleForm({ role, ...schedule }: ScheduleResponse) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [updateSchedule] = useUpdateScheduleMutation();

  return useAppForm({
    schema,
    defaultValues: { ...schedule, graceMinutes: String(schedule.graceMinutes) },
    async onSubmit(scheduleUpdate) {
      await updateSchedule({ role, scheduleUpdate }).unwrap();
      toast.showSuccess(t('attendance.schedules.saved'));
      navigation.goBack();
    },
  });
}
