import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type TicketReport, useGetTicketReportQuery } from '@/services/api';
import { toPeriod } from '@/shared/format/dates';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { HeaderExportButton } from '@/shared/ui/HeaderExportButton';
import { MonthPicker } from '@/shared/ui/MonthPicker';
import { QueryContent } from '@/shared/ui/QueryContent';
import { Screen } from '@/shared/ui/Screen';

import { DailySection } from '../components/DailySection';
import {
  RepeatComplaintSection,
  TechnicianSection,
  TypeSection,
  UnfinishedSection,
} from '../components/ReportSections';
import { TotalsCard } from '../components/TotalsCard';

export function TicketReportScreen() {
  const { t } = useTranslation();
  const [month, setMonth] = useState(() => toPeriod());
  const query = useGetTicketReportQuery({ month });

  return (
    <Screen
      title={t('ticketReport.title')}
      toolbar={<MonthPicker value={month} onChange={setMonth} />}
      actions={
        <HeaderExportButton
          url="/reports/tickets/export"
          params={{ month }}
          fileName={t('ticketReport.fileName', { month })}
        />
      }
    >
      <QueryContent query={query}>{report => <ReportContent report={report} />}</QueryContent>
    </Screen>
  );
}

function ReportContent({ report }: { report: TicketReport }) {
  const { t } = useTranslation();
  if (report.opened.count + report.resolved.count + report.reopened.count === 0) {
    const emptyState = {
      icon: 'chart-bar',
      title: t('ticketReport.emptyTitle'),
      message: t('ticketReport.emptyMessage'),
    } as const;
    if (report.unfinished.count === 0) return <EmptyState {...emptyState} />;
    return (
      <>
        <Card>
          <EmptyState compact {...emptyState} />
        </Card>
        <UnfinishedSection report={report} />
      </>
    );
  }
  return (
    <>
      <TotalsCard report={report} />
      <DailySection report={report} />
      <UnfinishedSection report={report} />
      <TypeSection report={report} />
      <TechnicianSection report={report} />
      <RepeatComplaintSection report={report} />
    </>
  );
}
