import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, SegmentedField, TextField } from '@/shared/form/fields';

import type { TicketFormControl } from '../hooks/useTicketForm';
import { getPriorityOptions, getTypeOptions } from '../options';

/** What can be edited after a ticket is opened. A router's ticket is always maintenance. */
export function TicketFields({ control }: { control: TicketFormControl }) {
  const { t } = useTranslation();
  const subjectKind = useWatch({ control, name: 'subjectKind' });
  return (
    <>
      {subjectKind === 'subscriber' && (
        <SegmentedField
          control={control}
          name="type"
          label={t('tickets.fields.type')}
          options={getTypeOptions()}
        />
      )}
      <TextField
        multiline
        control={control}
        name="description"
        label={t('tickets.fields.description')}
        placeholder={t(`tickets.form.descriptionPlaceholders.${subjectKind}`)}
        hint={t('tickets.form.descriptionHint')}
      />
      <SegmentedField
        control={control}
        name="priority"
        label={t('tickets.fields.priority')}
        options={getPriorityOptions()}
      />
    </>
  );
}

export function AppointmentFields({ control }: { control: TicketFormControl }) {
  const { t } = useTranslation();
  const scheduledDate = useWatch({ control, name: 'scheduledDate' });
  return (
    <>
      <DateField
        isOptional
        control={control}
        name="scheduledDate"
        label={t('tickets.fields.appointment')}
        placeholder={t('tickets.form.noAppointment')}
        minimumDate={new Date()}
      />
      {scheduledDate !== '' && (
        <DateField
          mode="time"
          control={control}
          name="scheduledTime"
          label={t('tickets.fields.appointmentTime')}
        />
      )}
    </>
  );
}
