import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ScheduleResponse, useGetScheduleQuery } from '@/services/api';
import { FieldFrame } from '@/shared/form/FieldFrame';
import { DateField, TextField } from '@/shared/form/fields';
import { FormScreen } from '@/shared/form/FormScreen';
import type { StackScreenProps } from '@/shared/navigation/types';
import { Banner } from '@/shared/ui/Banner';
import { Column, Row } from '@/shared/ui/Layout';
import { QueryGate } from '@/shared/ui/QueryContent';

import { WeekdayPicker } from '../components/WeekdayPicker';
import { useScheduleForm } from '../hooks/useScheduleForm';

function ScheduleForm({ title, schedule }: { title: string; schedule: ScheduleResponse }) {
  const { t } = useTranslation();
  const form = useScheduleForm(schedule);
  const { control } = form;
  const { field: workDays } = useController({ control, name: 'workDays' });

  return (
    <FormScreen title={title} form={form}>
      <Row gap="md" align="flex-start">
        {(['startTime', 'endTime'] as const).map(name => (
          <Column key={name} grow>
            <DateField
              control={control}
              name={name}
              mode="time"
              label={t(`attendance.schedules.${name}`)}
            />
          </Column>
        ))}
      </Row>
      <TextField
        control={control}
        name="graceMinutes"
        inputMode="numeric"
        label={t('attendance.schedules.graceMinutes')}
        hint={t('attendance.schedules.graceHint')}
      />
      <FieldFrame label={t('attendance.schedules.workDays')}>
        <WeekdayPicker value={workDays.value} onChange={workDays.onChange} />
      </FieldFrame>
      <Banner tone="info" icon="information-outline" message={t('attendance.schedules.effect')} />
    </FormScreen>
  );
}

export function ScheduleFormScreen({ route }: StackScreenProps<'ScheduleForm'>) {
  const { t } = useTranslation();
  const title = t(`attendance.schedules.formTitles.${route.params.role}`);
  return (
    <QueryGate title={title} query={useGetScheduleQuery(route.params)}>
      {schedule => <ScheduleForm title={title} schedule={schedule} />}
    </QueryGate>
  );
}
