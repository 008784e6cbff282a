import moment from 'moment';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, SegmentedField, SelectField, TextField } from '@/shared/form/fields';
import { FormScreen } from '@/shared/form/FormScreen';
import type { StackScreenProps } from '@/shared/navigation/types';

import { FieldStaffPicker } from '../components/FieldStaffPicker';
import { LEAVE_TYPES, useLeaveForm } from '../hooks/useLeaveForm';

export function LeaveFormScreen({ route }: StackScreenProps<'LeaveForm'>) {
  const { t } = useTranslation();
  const form = useLeaveForm(route.params);
  const { control } = form;
  const startDate = useWatch({ control, name: 'startDate' });
  return (
    <FormScreen title={t('attendance.leave.add')} form={form}>
      <SelectField
        control={control}
        name="userId"
        label={t('attendance.leave.person')}
        Picker={FieldStaffPicker}
      />
      <SegmentedField
        control={control}
        name="type"
        label={t('attendance.leave.type')}
        options={LEAVE_TYPES.map(value => ({ value, label: t(`attendance.leave.types.${value}`) }))}
      />
      <DateField control={control} name="startDate" label={t('attendance.leave.startDate')} />
      <DateField
        isOptional
        control={control}
        name="endDate"
        label={t('attendance.leave.endDate')}
        placeholder={t('attendance.leave.oneDay')}
        minimumDate={moment(startDate).toDate()}
      />
      <TextField
        isOptional
        multiline
        control={control}
        name="note"
        label={t('attendance.leave.note')}
      />
    </FormScreen>
  );
}
