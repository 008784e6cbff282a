import { useTranslation } from 'react-i18next';

import type { CompactInvoice } from '@/services/api';
import { getTotalBalance } from '@/shared/billing/invoices';
import { formatRupiah } from '@/shared/format/money';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Stats } from '@/shared/ui/Stats';

/** How much of `invoices` is paid, as a bar and as amounts. */
export function InvoiceProgress({ invoices }: { invoices: CompactInvoice[] }) {
  const { t } = useTranslation();
  const amount = invoices.reduce((total, invoice) => total + invoice.amount, 0);
  const paidTotal = invoices.reduce((total, invoice) => total + invoice.paidTotal, 0);
  return (
    <>
      <ProgressBar fraction={paidTotal / amount} label={t('billing.invoice.paid')} />
      <Stats
        items={[
          { label: t('billing.invoice.amount'), value: formatRupiah(amount) },
          { label: t('billing.invoice.paid'), value: formatRupiah(paidTotal) },
          { label: t('billing.invoice.left'), value: formatRupiah(getTotalBalance(invoices)) },
        ]}
      />
    </>
  );
}
