import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/services/session/useCurrentUser';
import { SelectField } from '@/shared/form/fields';
import { FormScreen } from '@/shared/form/FormScreen';
import type { StackScreenProps } from '@/shared/navigation/types';
import { RouterPicker } from '@/shared/pickers/RouterPicker';
import { SubscriberPicker } from '@/shared/pickers/SubscriberPicker';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';

import { AssigneeField } from '../components/AssigneeField';
import { SubscriberWarnings } from '../components/SubscriberWarnings';
import { AppointmentFields, TicketFields } from '../components/TicketFields';
import { useNewTicketForm } from '../hooks/useTicketForm';

const SUBJECT_KINDS = ['subscriber', 'router'] as const;

export function TicketFormScreen({ route }: StackScreenProps<'TicketForm'>) {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const form = useNewTicketForm(route.params);
  const { control } = form;
  const [subjectKind, subject] = useWatch({ control, name: ['subjectKind', 'subject'] });
  const subscriberId = subjectKind === 'subscriber' ? subject?.id : undefined;

  function changeSubjectKind(newKind: typeof subjectKind) {
    if (newKind === subjectKind) return;
    form.setValue('subjectKind', newKind);
    form.setValue('subject', null);
  }

  return (
    <FormScreen
      title={t('tickets.form.addTitle')}
      form={form}
      submitLabel={t('tickets.form.create')}
    >
      {isAdmin && (
        <SegmentedControl
          accessibilityLabel={t('tickets.form.subjectKind')}
          options={SUBJECT_KINDS.map(value => ({
            value,
            label: t(`tickets.form.subjectKinds.${value}`),
          }))}
          value={subjectKind}
          onChange={changeSubjectKind}
        />
      )}
      <SelectField
        control={control}
        name="subject"
        label={t(`tickets.fields.${subjectKind}`)}
        hint={subjectKind === 'router' ? t('tickets.form.routerHint') : undefined}
        Picker={subjectKind === 'router' ? RouterPicker : SubscriberPicker}
      />
      {subscriberId ? <SubscriberWarnings subscriberId={subscriberId} /> : null}
      <TicketFields control={control} />
      {isAdmin && <AssigneeField control={control} subscriberId={subscriberId} />}
      <AppointmentFields control={control} />
    </FormScreen>
  );
}
