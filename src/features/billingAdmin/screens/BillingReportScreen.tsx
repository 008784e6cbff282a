import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type BillingReport, useGetBillingReportQuery } from '@/services/api';
import { toPeriod } from '@/shared/format/dates';
import { useCompanyDate } from '@/shared/hooks/useCompanyDate';
import type { StackScreenProps } from '@/shared/navigation/types';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { HeaderExportButton } from '@/shared/ui/HeaderExportButton';
import { MonthPicker } from '@/shared/ui/MonthPicker';
import { QueryContent } from '@/shared/ui/QueryContent';
import { Screen } from '@/shared/ui/Screen';

import { ReportArrears } from '../components/ReportArrears';
import { ReportBilled } from '../components/ReportBilled';
import { ReportChart } from '../components/ReportChart';
import { ReportCollected } from '../components/ReportCollected';

function hasFigures({ months, arrears, collectors, ...report }: BillingReport): boolean {
  return (
    months.some(month => month.billedTotal > 0 || month.collectedTotal > 0) ||
    arrears.some(bucket => bucket.total > 0) ||
    collectors.length > 0 ||
    report.unappliedTotal + report.refundedTotal > 0
  );
}

export function BillingReportScreen({ navigation }: StackScreenProps<'BillingReport'>) {
  const { t } = useTranslation();
  const today = useCompanyDate();
  const [month, setMonth] = useState(() => toPeriod(today));
  const query = useGetBillingReportQuery({ month });

  return (
    <Screen
      title={t('billingAdmin.report.title')}
      actions={
        <HeaderExportButton
          url="/reports/billing/export"
          params={{ month }}
          fileName={t('billingAdmin.report.fileName', { month })}
        />
      }
      toolbar={<MonthPicker value={month} maxPeriod={toPeriod(today)} onChange={setMonth} />}
    >
      <QueryContent query={query}>
        {report =>
          hasFigures(report) ? (
            <>
              <ReportBilled report={report} />
              <ReportChart months={report.months} />
              <ReportCollected report={report} />
              <ReportArrears buckets={report.arrears} />
            </>
          ) : (
            <EmptyState
              icon="chart-line"
              title={t('billingAdmin.report.emptyTitle')}
              message={t('billingAdmin.report.emptyMessage')}
            >
              <Button
                icon="receipt-text-plus-outline"
                label={t('billingAdmin.generate.title')}
                onPress={() => navigation.navigate('GenerateInvoices')}
              />
            </EmptyState>
          )
        }
      </QueryContent>
    </Screen>
  );
}
