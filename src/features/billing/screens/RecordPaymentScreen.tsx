import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/shared/form/FormScreen';
import type { StackScreenProps } from '@/shared/navigation/types';
import { EmptyState } from '@/shared/ui/EmptyState';
import { QueryGate } from '@/shared/ui/QueryContent';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';

import { PayableInvoices } from '../components/PayableInvoices';
import { PayAheadButton } from '../components/PayAheadButton';
import { PaymentFields } from '../components/PaymentFields';
import { type BillingAccount, useBillingAccount } from '../hooks/useBillingAccount';
import { usePaymentForm } from '../hooks/usePaymentForm';

interface PaymentFormProps {
  account: BillingAccount;
  invoiceId: string | undefined;
}

function PaymentForm({ account, invoiceId }: PaymentFormProps) {
  const { t } = useTranslation();
  const state = usePaymentForm(account, invoiceId);
  const { subscriber } = account;
  const title = t('billing.recordPayment');
  const payAheadButton = (
    <PayAheadButton account={{ subscriber, invoices: state.invoices }} onAdded={state.addInvoice} />
  );

  if (state.invoices.length === 0) {
    return (
      <Screen title={title} backIcon="close">
        <ScrollContent>
          <EmptyState
            icon="check-all"
            tone="success"
            title={t('billing.form.settledTitle')}
            message={t('billing.form.settledMessage', { name: subscriber.name })}
          >
            {payAheadButton}
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <FormScreen title={title} submitLabel={title} form={state.form}>
      <PayableInvoices subscriber={subscriber} state={state} />
      <PaymentFields state={state} />
      {payAheadButton}
    </FormScreen>
  );
}

export function RecordPaymentScreen({ route }: StackScreenProps<'RecordPayment'>) {
  const { t } = useTranslation();
  const { subscriberId, invoiceId } = route.params;
  return (
    <QueryGate
      title={t('billing.recordPayment')}
      query={useBillingAccount(subscriberId, invoiceId)}
    >
      {account => <PaymentForm account={account} invoiceId={invoiceId} />}
    </QueryGate>
  );
}
