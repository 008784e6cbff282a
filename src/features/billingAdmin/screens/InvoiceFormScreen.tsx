import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { MAX_MONTHS_AHEAD } from '@/config';
import { type GetSubscriberApiResponse, useGetSubscriberQuery } from '@/services/api';
import { DateField, MoneyField, SegmentedField, TextField } from '@/shared/form/fields';
import { FormScreen } from '@/shared/form/FormScreen';
import { joinDetails } from '@/shared/format/text';
import type { StackScreenProps } from '@/shared/navigation/types';
import { Card } from '@/shared/ui/Card';
import { Avatar } from '@/shared/ui/IconSquare';
import { Summary } from '@/shared/ui/ListRow';
import { QueryGate } from '@/shared/ui/QueryContent';

import { ONE_OFF_KINDS, useInvoiceForm } from '../hooks/useInvoiceForm';

export function InvoiceFormScreen({ route }: StackScreenProps<'InvoiceForm'>) {
  const { t } = useTranslation();
  const query = useGetSubscriberQuery(route.params);
  return (
    <QueryGate title={t('billingAdmin.invoiceForm.title')} query={query}>
      {subscriber => <InvoiceForm subscriber={subscriber} />}
    </QueryGate>
  );
}

function InvoiceForm({ subscriber }: { subscriber: GetSubscriberApiResponse }) {
  const { t } = useTranslation();
  const form = useInvoiceForm(subscriber.id);
  const { control } = form;
  return (
    <FormScreen
      title={t('billingAdmin.invoiceForm.title')}
      submitLabel={t('billingAdmin.invoiceForm.submit')}
      form={form}
    >
      <Card>
        <Summary
          leading={<Avatar name={subscriber.name} />}
          title={subscriber.name}
          subtitle={joinDetails(subscriber.number, subscriber.address)}
        />
      </Card>
      <SegmentedField
        control={control}
        name="kind"
        label={t('billingAdmin.invoiceForm.kind')}
        options={ONE_OFF_KINDS.map(value => ({ value, label: t(`billing.kinds.${value}`) }))}
      />
      <MoneyField isLarge control={control} name="amount" label={t('billingAdmin.amount')} />
      <DateField
        control={control}
        name="period"
        mode="month"
        label={t('billingAdmin.invoiceForm.period')}
        maximumDate={moment().add(MAX_MONTHS_AHEAD, 'months').endOf('month').toDate()}
      />
      <DateField
        control={control}
        name="dueDate"
        label={t('billingAdmin.invoiceForm.dueDate')}
        hint={t('billingAdmin.invoiceForm.dueDateHint')}
      />
      <TextField
        isOptional
        multiline
        control={control}
        name="note"
        label={t('billingAdmin.note')}
        placeholder={t('billingAdmin.invoiceForm.notePlaceholder')}
      />
    </FormScreen>
  );
}
