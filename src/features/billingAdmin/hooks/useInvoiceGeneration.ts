import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type InvoiceGenerationPreview,
  type InvoiceGenerationResult,
  useGenerateInvoicesMutation,
  usePreviewInvoiceGenerationQuery,
} from '@/services/api';
import { formatPeriod, toPeriod } from '@/shared/format/dates';
import { formatRupiah } from '@/shared/format/money';
import { preventLineBreaks } from '@/shared/format/text';
import { useCompanyDate } from '@/shared/hooks/useCompanyDate';
import { useConfirm } from '@/shared/overlay/ConfirmProvider';

export function useInvoiceGeneration() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const today = useCompanyDate();
  const [period, setPeriod] = useState(() => toPeriod(today));
  const [result, setResult] = useState<InvoiceGenerationResult>();
  const query = usePreviewInvoiceGenerationQuery({ period }, { refetchOnMountOrArgChange: true });
  const [generateInvoices] = useGenerateInvoicesMutation();

  function confirmGeneration({ invoiceCount, totalAmount }: InvoiceGenerationPreview) {
    const request = { 'Idempotency-Key': nanoid(), invoiceGeneration: { period } };
    confirm({
      icon: 'receipt-text-plus-outline',
      title: t('billingAdmin.generate.confirmTitle', {
        month: preventLineBreaks(formatPeriod(period)),
      }),
      message: t('billingAdmin.generate.confirmMessage', {
        count: invoiceCount,
        amount: formatRupiah(totalAmount),
      }),
      confirmLabel: t('billingAdmin.generate.confirm'),
      onConfirm: async () => setResult(await generateInvoices(request).unwrap()),
    });
  }

  function selectPeriod(nextPeriod: string) {
    setPeriod(nextPeriod);
    setResult(undefined);
  }

  return { period, selectPeriod, query, result, confirmGeneration };
}
