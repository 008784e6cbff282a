import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { type SubscriberResponse, useGetSubscriberQuery } from '@/services/api';
import { SelectField, TextField } from '@/shared/form/fields';
import { FormScreen } from '@/shared/form/FormScreen';
import type { StackScreenProps } from '@/shared/navigation/types';
import { PlanPicker } from '@/shared/pickers/PlanPicker';
import { IconButton } from '@/shared/ui/IconButton';
import { QueryGate } from '@/shared/ui/QueryContent';

import {
  BillingSection,
  ContactSection,
  NetworkSection,
  RecordSection,
} from '../components/FormSections';
import { useSubscriberActions } from '../hooks/useSubscriberActions';
import { useSubscriberForm } from '../hooks/useSubscriberForm';

export function SubscriberFormScreen({ route }: StackScreenProps<'SubscriberForm'>) {
  const { t } = useTranslation();
  const query = useGetSubscriberQuery(route.params ?? skipToken);
  if (!route.params) return <SubscriberForm />;
  return (
    <QueryGate title={t('subscribers.form.editTitle')} query={query}>
      {subscriber => <SubscriberForm subscriber={subscriber} />}
    </QueryGate>
  );
}

function SubscriberForm({ subscriber }: { subscriber?: SubscriberResponse }) {
  const { t } = useTranslation();
  const form = useSubscriberForm(subscriber);
  const { control } = form;
  return (
    <FormScreen
      title={t(subscriber ? 'subscribers.form.editTitle' : 'subscribers.form.addTitle')}
      form={form}
      actions={subscriber && <DeleteButton subscriber={subscriber} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('subscribers.fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SelectField
        control={control}
        name="planId"
        Picker={PlanPicker}
        label={t('subscribers.fields.plan')}
      />
      <ContactSection control={control} />
      <NetworkSection control={control} />
      <BillingSection control={control} />
      <RecordSection control={control} isNew={!subscriber} />
    </FormScreen>
  );
}

function DeleteButton({ subscriber }: { subscriber: SubscriberResponse }) {
  const { t } = useTranslation();
  const { confirmDeletion } = useSubscriberActions(subscriber);
  return (
    <IconButton
      icon="trash-can-outline"
      label={t('subscribers.delete.action')}
      onPress={confirmDeletion}
    />
  );
}
