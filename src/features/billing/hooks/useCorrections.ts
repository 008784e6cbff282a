/** The administrator's corrections. Each asks for a reason first. */
import { nanoid } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

import {
  type CompactInvoice,
  fieldLimits,
  useReversePaymentMutation,
  useVoidInvoiceMutation,
} from '@/services/api';
import { formatInvoiceTitle } from '@/shared/billing/invoices';
import type { PaymentEntry } from '@/shared/billing/payments';
import { formatRupiah } from '@/shared/format/money';
import type { ConfirmOptions } from '@/shared/overlay/ConfirmDialog';
import { useConfirm } from '@/shared/overlay/ConfirmProvider';
import { useToast } from '@/shared/overlay/ToastProvider';

interface Correction extends Pick<ConfirmOptions, 'icon' | 'title' | 'message' | 'confirmLabel'> {
  successMessage: string;
  send: (request: {
    'Idempotency-Key': string;
    billingCorrection: { reason: string };
  }) => Promise<unknown>;
}

export function useCorrections() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const [voidInvoice] = useVoidInvoiceMutation();
  const [reversePayment] = useReversePaymentMutation();

  function confirmCorrection({ successMessage, send, ...options }: Correction) {
    const idempotencyKey = nanoid();
    confirm({
      ...options,
      tone: 'danger',
      cancelLabel: t('common.back'),
      input: { label: t('common.reason'), limits: fieldLimits.BillingCorrection.reason },
      async onConfirm(reason) {
        await send({ 'Idempotency-Key': idempotencyKey, billingCorrection: { reason } });
        toast.showSuccess(successMessage);
      },
    });
  }

  return {
    confirmVoid: (invoice: CompactInvoice, name: string) =>
      confirmCorrection({
        icon: 'file-cancel-outline',
        title: t('billing.invoice.voidTitle', { invoice: formatInvoiceTitle(invoice) }),
        message: t('billing.invoice.voidMessage', { name, amount: formatRupiah(invoice.amount) }),
        confirmLabel: t('billing.invoice.void'),
        successMessage: t('billing.invoice.voided'),
        send: request => voidInvoice({ invoiceId: invoice.id, ...request }).unwrap(),
      }),
    confirmReversal: (payment: PaymentEntry) =>
      confirmCorrection({
        icon: 'undo-variant',
        title: t('billing.payment.reverseTitle', { amount: formatRupiah(payment.amount) }),
        message: t('billing.payment.reverseMessage', { name: payment.subscriberName }),
        confirmLabel: t('billing.payment.reverseConfirm'),
        successMessage: t('billing.payment.reverseDone'),
        send: request => reversePayment({ paymentId: payment.id, ...request }).unwrap(),
      }),
  };
}
