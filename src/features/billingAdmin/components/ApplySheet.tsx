import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  type InvoiceResponse,
  type UnappliedPaymentResponse,
  useApplyUnappliedPaymentMutation,
} from '@/services/api';
import { formatInvoiceCaption } from '@/shared/billing/invoices';
import { MoneyField } from '@/shared/form/fields';
import { FormSheet } from '@/shared/form/FormSheet';
import { useAppForm } from '@/shared/form/useAppForm';
import { formatRupiah } from '@/shared/format/money';
import { joinDetails } from '@/shared/format/text';
import { useToast } from '@/shared/overlay/ToastProvider';
import { Banner } from '@/shared/ui/Banner';
import { Card } from '@/shared/ui/Card';
import { Avatar } from '@/shared/ui/IconSquare';
import { Summary } from '@/shared/ui/ListRow';
import { Stats } from '@/shared/ui/Stats';

import { positiveMoneyRule } from '../limits';

interface ApplySheetProps {
  payment: UnappliedPaymentResponse;
  invoice: InvoiceResponse;
  onClose: () => void;
}

export function ApplySheet({ payment, invoice, onClose }: ApplySheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [applyPayment] = useApplyUnappliedPaymentMutation();
  const maximum = Math.min(payment.remainingAmount, invoice.balance);
  const isOtherSubscriber =
    payment.subscriberId !== null && payment.subscriberId !== invoice.subscriberId;
  const form = useAppForm({
    schema: z.object({ amount: positiveMoneyRule({ maximum }) }),
    defaultValues: { amount: String(maximum) },
    async onSubmit({ amount }, { idempotencyKey }) {
      await applyPayment({
        unappliedPaymentId: payment.id,
        'Idempotency-Key': idempotencyKey,
        unappliedPaymentApplication: { invoiceId: invoice.id, amount },
      }).unwrap();
      toast.showSuccess(t('billingAdmin.unapplied.applied', { amount: formatRupiah(amount) }));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('billingAdmin.unapplied.apply')}
      submitLabel={t('billingAdmin.unapplied.confirmApply')}
      form={form}
      onClose={onClose}
    >
      <Card>
        <Summary
          leading={<Avatar name={invoice.subscriberName} />}
          title={invoice.subscriberName}
          subtitle={joinDetails(invoice.subscriberNumber, formatInvoiceCaption(invoice))}
        />
        <Stats
          items={[
            { label: t('billingAdmin.unapplied.owed'), value: formatRupiah(invoice.balance) },
            {
              label: t('billingAdmin.unapplied.available'),
              value: formatRupiah(payment.remainingAmount),
            },
          ]}
        />
      </Card>
      {isOtherSubscriber && (
        <Banner
          tone="warning"
          message={t('billingAdmin.unapplied.otherSubscriber', { name: payment.payerName })}
        />
      )}
      <MoneyField isLarge control={form.control} name="amount" label={t('billingAdmin.amount')} />
    </FormSheet>
  );
}
