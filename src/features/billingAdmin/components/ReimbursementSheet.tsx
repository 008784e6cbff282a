import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { fieldLimits, useCreateCashReimbursementMutation } from '@/services/api';
import { MoneyField, TextField } from '@/shared/form/fields';
import { FormSheet } from '@/shared/form/FormSheet';
import { textRule } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';
import { useToast } from '@/shared/overlay/ToastProvider';

import { CollectorSummary } from './CollectorSummary';
import type { CashSheetProps } from './RemittanceSheet';
import { positiveMoneyRule } from '../limits';

/** Records cash that the office returns to a collector whose balance is negative. */
export function ReimbursementSheet({ balance, onClose }: CashSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [createReimbursement] = useCreateCashReimbursementMutation();
  const owedAmount = Math.max(-balance.cashBalance, 0);
  const form = useAppForm({
    schema: z.object({
      amount: positiveMoneyRule({ maximum: owedAmount }),
      note: textRule(fieldLimits.CashReimbursementCreate.note),
    }),
    defaultValues: { amount: String(owedAmount), note: '' },
    async onSubmit(values, { idempotencyKey }) {
      await createReimbursement({
        'Idempotency-Key': idempotencyKey,
        cashReimbursementCreate: { ...values, collectorId: balance.collectorId },
      }).unwrap();
      toast.showSuccess(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet title={t('billingAdmin.cash.reimburse')} form={form} onClose={onClose}>
      <CollectorSummary balance={balance} />
      <MoneyField
        isLarge
        control={form.control}
        name="amount"
        label={t('billingAdmin.amount')}
        hint={t('billingAdmin.cash.reimburseHint')}
      />
      <TextField isOptional control={form.control} name="note" label={t('billingAdmin.note')} />
    </FormSheet>
  );
}
