import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TicketAge, TicketReport } from '@/services/api';
import { joinDetails } from '@/shared/format/text';
import { TICKET_TYPE_ICONS } from '@/shared/tickets/ticketAppearance';
import { Badge } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';
import { Avatar } from '@/shared/ui/IconSquare';
import { Column } from '@/shared/ui/Layout';
import { ListGroup, ListRow, Summary } from '@/shared/ui/ListRow';
import { Section } from '@/shared/ui/Section';
import { Stats } from '@/shared/ui/Stats';
import { Text } from '@/shared/ui/Text';
import { spacing, type Tone } from '@/theme';

import { FigureTable } from './FigureTable';
import { useFigures } from '../hooks/useFigures';

const AGE_TONES: Record<TicketAge, Tone> = {
  under_1_day: 'success',
  from_1_to_3_days: 'info',
  from_3_to_7_days: 'warning',
  over_7_days: 'danger',
};

interface ReportProps {
  report: TicketReport;
}

export function TypeSection({ report }: ReportProps) {
  const { t } = useTranslation();
  const { buildCountStat, buildMedianStat } = useFigures();
  return (
    <Section title={t('ticketReport.byType')}>
      <ListGroup>
        {report.types.map(({ type, opened, resolved, medianTimeToResolveSec }) => {
          const title = t(`tickets.types.${type}`);
          return (
            <Column key={type} gap="md" style={styles.group}>
              <Summary {...TICKET_TYPE_ICONS[type]} title={title} />
              <Stats
                items={[
                  buildCountStat('opened', opened, title),
                  buildCountStat('resolved', resolved, title),
                  buildMedianStat('resolve', medianTimeToResolveSec),
                ]}
              />
            </Column>
          );
        })}
      </ListGroup>
    </Section>
  );
}

export function TechnicianSection({ report }: ReportProps) {
  const { t } = useTranslation();
  const { openFigure, buildCountStat, buildMedianStat } = useFigures();
  if (report.technicians.length === 0) return null;
  return (
    <Section title={t('ticketReport.byTechnician')}>
      <ListGroup>
        {report.technicians.map(({ id, displayName: name, unfinished, ...figures }) => {
          const unfinishedTitle = joinDetails(t('ticketReport.counts.unfinished'), name);
          return (
            <Column key={id} style={styles.technician}>
              <ListRow
                leading={<Avatar name={name} />}
                title={name}
                subtitle={t('ticketReport.unfinishedCount', { count: unfinished.count })}
                onPress={
                  unfinished.count > 0 ? () => openFigure(unfinished, unfinishedTitle) : undefined
                }
              />
              <Stats
                items={[
                  buildCountStat('resolved', figures.resolved, name),
                  buildMedianStat('arrive', figures.medianTimeToArriveSec),
                  buildMedianStat('resolve', figures.medianTimeToResolveSec),
                ]}
              />
            </Column>
          );
        })}
      </ListGroup>
    </Section>
  );
}

export function UnfinishedSection({ report }: ReportProps) {
  const { t } = useTranslation();
  const ageRows = report.ages.map(({ age, ...figures }) => ({
    label: t(`ticketReport.ages.${age}`),
    tone: AGE_TONES[age],
    figures,
  }));
  const totalRow = {
    label: t('ticketReport.ages.any'),
    figures: { unfinished: report.unfinished, maintenance: report.unfinishedMaintenance },
  };
  return (
    <Section title={t('ticketReport.byAge')} caption={t('ticketReport.asOfNow')}>
      <Card style={styles.table}>
        <FigureTable
          columns={[
            { name: 'unfinished', label: t('ticketReport.allTypes') },
            { name: 'maintenance', label: t('ticketReport.counts.maintenance') },
          ]}
          rows={[...ageRows, totalRow]}
        />
      </Card>
    </Section>
  );
}

export function RepeatComplaintSection({ report }: ReportProps) {
  const { t } = useTranslation();
  const { openFigure } = useFigures();
  const { repeatComplaints: subscribers, repeatComplaintSubscriberCount: total } = report;
  return (
    <Section title={t('ticketReport.repeats.title')}>
      <ListGroup>
        {subscribers.map(({ id, name, number, complaints }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} tone="warning" />}
            title={name}
            subtitle={number}
            badge={
              <Badge
                tone="warning"
                label={t('ticketReport.repeats.count', { count: complaints.count })}
              />
            }
            onPress={() => openFigure(complaints, joinDetails(t('tickets.types.complaint'), name))}
          />
        ))}
        {total === 0 && (
          <ListRow
            icon="check-circle-outline"
            tone="success"
            title={t('ticketReport.repeats.none')}
          />
        )}
      </ListGroup>
      {total > subscribers.length && (
        <Text variant="caption">
          {t('ticketReport.repeats.truncated', { listedCount: subscribers.length, total })}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  technician: { paddingBottom: spacing.sm },
  table: { paddingBottom: 0 },
});
