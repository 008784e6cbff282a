import { useTranslation } from 'react-i18next';

import type { BillingReport } from '@/services/api';
import { formatRupiah } from '@/shared/format/money';
import type { StackRoutes } from '@/shared/navigation/types';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Card } from '@/shared/ui/Card';
import { ListGroup, ListRow } from '@/shared/ui/ListRow';
import { Section } from '@/shared/ui/Section';
import { Stats } from '@/shared/ui/Stats';

import { CollectorTotalsCard } from './CollectorTotalsCard';
import { Figure } from './Figure';

/** The money that arrived in the month, by method and by collector. */
export function ReportCollected({ report }: { report: BillingReport }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { month, unappliedTotal, refundedTotal, collectors } = report;

  function openPayments(title: string, filters: StackRoutes['CollectedPayments']['filters']) {
    navigation.navigate('CollectedPayments', { title, filters: { ...filters, month } });
  }

  const methodRows = [
    { method: 'cash', total: report.cashTotal, icon: 'cash', tone: 'success' },
    { method: 'transfer', total: report.transferTotal, icon: 'bank-transfer', tone: 'info' },
  ] as const;

  return (
    <>
      <Section title={t('billingAdmin.report.collectedInMonth')}>
        <ListGroup>
          <ListRow
            icon="sigma"
            title={t('billingAdmin.report.total')}
            trailing={<Figure isLink value={formatRupiah(report.collectedTotal)} />}
            onPress={() => openPayments(t('billing.invoice.payments'), {})}
          />
          {methodRows.map(({ method, total, ...appearance }) => (
            <ListRow
              key={method}
              {...appearance}
              title={t(`billing.methods.${method}`)}
              trailing={<Figure isLink value={formatRupiah(total)} />}
              onPress={() => openPayments(t(`billing.methods.${method}`), { method })}
            />
          ))}
        </ListGroup>
        {(unappliedTotal > 0 || refundedTotal > 0) && (
          <Card>
            <Stats
              items={[
                {
                  label: t('billingAdmin.report.unapplied'),
                  value: formatRupiah(unappliedTotal),
                  onPress: () => navigation.navigate('UnappliedPayments'),
                },
                { label: t('billingAdmin.report.refunded'), value: formatRupiah(refundedTotal) },
              ]}
            />
          </Card>
        )}
      </Section>
      {collectors.length > 0 && (
        <Section title={t('billingAdmin.report.byCollector')}>
          {collectors.map(totals => (
            <CollectorTotalsCard
              key={totals.collectorId}
              totals={totals}
              onPress={() =>
                openPayments(totals.collectorName, { collectedBy: totals.collectorId })
              }
            />
          ))}
        </Section>
      )}
    </>
  );
}
