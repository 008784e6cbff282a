import { useTranslation } from 'react-i18next';

import type { BillingReport, ListInvoicesApiArg } from '@/services/api';
import { formatPeriod } from '@/shared/format/dates';
import { formatRupiah } from '@/shared/format/money';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Card } from '@/shared/ui/Card';
import { Stats } from '@/shared/ui/Stats';

import { TotalCard } from './TotalCard';

/** The month's invoices, whenever they were paid. */
export function ReportBilled({ report }: { report: BillingReport }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { month, billedTotal, paidTotal } = report;
  // Rounded down, so that 100% means that nothing is outstanding.
  const percent = billedTotal === 0 ? 0 : Math.floor((paidTotal * 100) / billedTotal);

  function openInvoices(status?: ListInvoicesApiArg['status']) {
    navigation.navigate('InvoiceList', { title: formatPeriod(month), filters: { month, status } });
  }

  return (
    <>
      <TotalCard
        label={t('billingAdmin.report.billed')}
        amount={billedTotal}
        progress={percent / 100}
        caption={t('billingAdmin.report.paidShare', { percent, amount: formatRupiah(paidTotal) })}
      />
      <Card>
        <Stats
          items={[
            { label: t('billing.title'), value: report.invoiceCount, onPress: openInvoices },
            {
              label: t('billingAdmin.report.outstanding'),
              value: formatRupiah(report.outstandingTotal),
              onPress: () => openInvoices('outstanding'),
            },
          ]}
        />
      </Card>
    </>
  );
}
