import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { fieldLimits, useCreateInvoiceMutation } from '@/services/api';
import { textRule } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';
import { toPeriod } from '@/shared/format/dates';
import { useCompanyDate } from '@/shared/hooks/useCompanyDate';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useToast } from '@/shared/overlay/ToastProvider';

import { positiveMoneyRule } from '../limits';

export const ONE_OFF_KINDS = ['installation', 'arrears', 'other'] as const;

const schema = z.object({
  kind: z.enum(ONE_OFF_KINDS),
  amount: positiveMoneyRule(fieldLimits.InvoiceCreate.amount),
  period: z.string(),
  dueDate: z.string(),
  note: textRule(fieldLimits.InvoiceCreate.note),
});

export function useInvoiceForm(subscriberId: string) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [createInvoice] = useCreateInvoiceMutation();

  const today = useCompanyDate();
  return useAppForm({
    schema,
    defaultValues: {
      kind: 'installation',
      amount: '',
      period: toPeriod(today),
      dueDate: today,
      note: '',
    },
    async onSubmit(values, { idempotencyKey }) {
      const invoiceCreate = { ...values, subscriberId };
      const invoice = await createInvoice({
        'Idempotency-Key': idempotencyKey,
        invoiceCreate,
      }).unwrap();
      toast.showSuccess(t('billingAdmin.invoiceForm.saved'));
      navigation.replace('InvoiceDetail', { invoiceId: invoice.id });
    },
  });
}
