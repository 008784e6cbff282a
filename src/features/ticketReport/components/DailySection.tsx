import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TicketReport } from '@/services/api';
import { formatDate } from '@/shared/format/dates';
import { Sheet } from '@/shared/overlay/Sheet';
import { BarChart } from '@/shared/ui/BarChart';
import { Card } from '@/shared/ui/Card';
import { Section } from '@/shared/ui/Section';

import { FigureTable } from './FigureTable';
import { SERIES } from '../series';

const AXIS_LABEL_INTERVAL_DAYS = 7;

export function DailySection({ report }: { report: TicketReport }) {
  const { t } = useTranslation();
  const [isTableOpen, setIsTableOpen] = useState(false);
  const closeTable = () => setIsTableOpen(false);
  const title = t('ticketReport.daily.title');
  const series = SERIES.map(item => ({ ...item, label: t(`ticketReport.counts.${item.name}`) }));
  const activeDays = report.days.filter(day => SERIES.some(({ name }) => day[name].count > 0));

  return (
    <Section
      title={title}
      action={{ label: t('ticketReport.daily.showTable'), onPress: () => setIsTableOpen(true) }}
    >
      <Card>
        <BarChart
          accessibilityLabel={t('ticketReport.daily.chartLabel')}
          isStacked
          // Opened and reopened tickets add to the backlog, and resolved ones reduce it.
          series={series.map(item => ({ ...item, isBelowAxis: item.name === 'resolved' }))}
          groups={report.days.map((day, index) => ({
            title: formatDate(day.date),
            axisLabel: index % AXIS_LABEL_INTERVAL_DAYS ? undefined : moment(day.date).format('D'),
            values: SERIES.map(({ name }) => day[name].count),
          }))}
        />
      </Card>
      {isTableOpen && (
        <Sheet title={title} onClose={closeTable}>
          <FigureTable
            columns={series}
            rows={activeDays.map(day => ({ label: formatDate(day.date), figures: day }))}
            onNavigate={closeTable}
          />
        </Sheet>
      )}
    </Section>
  );
}
