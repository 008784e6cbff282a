import moment from 'moment';
import { useTranslation } from 'react-i18next';

import type { BillingMonthTotals } from '@/services/api';
import { formatPeriod } from '@/shared/format/dates';
import { formatCompactRupiah, formatRupiah } from '@/shared/format/money';
import { BarChart } from '@/shared/ui/BarChart';
import { Card } from '@/shared/ui/Card';
import { Section } from '@/shared/ui/Section';

export function ReportChart({ months }: { months: BillingMonthTotals[] }) {
  const { t } = useTranslation();
  const descriptions = months.map(({ month, billedTotal, collectedTotal }) =>
    t('billingAdmin.report.chartMonth', {
      month: formatPeriod(month),
      billed: formatRupiah(billedTotal),
      collected: formatRupiah(collectedTotal),
    }),
  );
  return (
    <Section title={t('billingAdmin.report.chart')}>
      <Card>
        <BarChart
          accessibilityLabel={descriptions.join(' ')}
          formatValue={formatCompactRupiah}
          series={[
            { label: t('billingAdmin.report.billed'), tone: 'brand' },
            { label: t('billingAdmin.report.collected'), tone: 'success' },
          ]}
          groups={months.map(({ month, billedTotal, collectedTotal }, index) => ({
            title: formatPeriod(month),
            // Twelve labels would collide. The odd indexes include the report's own month.
            axisLabel: index % 2 === 1 ? moment(month, 'YYYY-MM').format('MMM') : undefined,
            values: [billedTotal, collectedTotal],
          }))}
        />
      </Card>
    </Section>
  );
}
