import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { i18n } from '@/i18n';
import { fieldLimits, useCreateHolidayMutation } from '@/services/api';
import { DateField, TextField } from '@/shared/form/fields';
import { FormSheet } from '@/shared/form/FormSheet';
import { textRule } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';
import { useToast } from '@/shared/overlay/ToastProvider';

const schema = z.object({
  date: z.string().min(1, { error: () => i18n.t('attendance.holidays.dateRequired') }),
  name: textRule(fieldLimits.HolidayCreate.name),
});

export function HolidaySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [createHoliday] = useCreateHolidayMutation();
  const form = useAppForm({
    schema,
    defaultValues: { date: '', name: '' },
    async onSubmit(holidayCreate, { idempotencyKey }) {
      await createHoliday({ 'Idempotency-Key': idempotencyKey, holidayCreate }).unwrap();
      toast.showSuccess(t('attendance.holidays.saved'));
      onClose();
    },
  });
  return (
    <FormSheet title={t('attendance.holidays.add')} form={form} onClose={onClose}>
      <DateField control={form.control} name="date" label={t('attendance.holidays.date')} />
      <TextField
        control={form.control}
        name="name"
        label={t('attendance.holidays.name')}
        placeholder={t('attendance.holidays.namePlaceholder')}
        autoCapitalize="words"
      />
    </FormSheet>
  );
}
