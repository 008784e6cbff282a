import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  fieldLimits,
  type UnappliedPaymentResponse,
  useRefundUnappliedPaymentMutation,
} from '@/services/api';
import { MoneyField, SegmentedField, TextField } from '@/shared/form/fields';
import { FormSheet } from '@/shared/form/FormSheet';
import { textRule } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';
import { formatRupiah } from '@/shared/format/money';
import { useToast } from '@/shared/overlay/ToastProvider';

import { positiveMoneyRule } from '../limits';

const REFUND_SOURCES = ['collector', 'office'] as const;

interface RefundSheetProps {
  payment: UnappliedPaymentResponse;
  onClose: () => void;
}

export function RefundSheet({ payment, onClose }: RefundSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [refundPayment] = useRefundUnappliedPaymentMutation();
  const form = useAppForm({
    schema: z.object({
      amount: positiveMoneyRule({ maximum: payment.remainingAmount }),
      source: z.string().pipe(z.enum(REFUND_SOURCES, { error: t('common.fieldErrors.choose') })),
      reason: textRule(fieldLimits.RefundCreate.reason),
    }),
    defaultValues: {
      amount: String(payment.remainingAmount),
      // `source` changes a collector's cash balance and cannot be corrected, so it is never guessed.
      source: payment.isCollectorCash ? '' : 'office',
      reason: '',
    },
    async onSubmit(refundCreate, { idempotencyKey }) {
      await refundPayment({
        unappliedPaymentId: payment.id,
        'Idempotency-Key': idempotencyKey,
        refundCreate,
      }).unwrap();
      const amount = formatRupiah(refundCreate.amount);
      toast.showSuccess(t('billingAdmin.unapplied.refunded', { amount }));
      onClose();
    },
  });
  const { control } = form;
  const sourceValue = useWatch({ control, name: 'source' });
  const source = REFUND_SOURCES.find(value => value === sourceValue);

  return (
    <FormSheet
      title={t('billingAdmin.unapplied.refund')}
      submitLabel={t('billingAdmin.unapplied.confirmRefund')}
      form={form}
      onClose={onClose}
    >
      <MoneyField
        isLarge
        control={control}
        name="amount"
        label={t('billingAdmin.amount')}
        hint={t('billingAdmin.unapplied.refundHint')}
      />
      {payment.isCollectorCash && (
        <SegmentedField
          control={control}
          name="source"
          label={t('billingAdmin.unapplied.source')}
          hint={
            source &&
            t(`billingAdmin.unapplied.sourceHints.${source}`, { name: payment.collectedByName })
          }
          options={REFUND_SOURCES.map(value => ({
            value,
            label: t(`billingAdmin.unapplied.sources.${value}`),
          }))}
        />
      )}
      <TextField control={control} name="reason" label={t('common.reason')} />
    </FormSheet>
  );
}
