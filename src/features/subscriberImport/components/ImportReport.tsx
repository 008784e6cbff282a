import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SubscriberImportResult } from '@/services/api';
import { formatInteger, formatRupiah } from '@/shared/format/money';
import { joinDetails } from '@/shared/format/text';
import { Banner } from '@/shared/ui/Banner';
import { Card } from '@/shared/ui/Card';
import { Column, Row } from '@/shared/ui/Layout';
import { ListGroup, ListRow, Summary } from '@/shared/ui/ListRow';
import { Section } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';

import { IssueSection } from './IssueSection';

const COUNT_TILES = [
  { name: 'createdCount', icon: 'account-plus-outline', tone: 'success' },
  { name: 'updatedCount', icon: 'pencil-outline', tone: 'brand' },
  { name: 'unchangedCount', icon: 'equal', tone: 'neutral' },
  { name: 'rejectedCount', icon: 'close-circle-outline', tone: 'danger' },
] as const;
const MAX_LISTED_PLAN_COUNT = 30;

interface ImportReportProps {
  result: SubscriberImportResult;
}

/** What an import did, or what it would do. */
export function ImportReport({ result }: ImportReportProps) {
  const { t } = useTranslation();
  return (
    <>
      <Row wrap align="stretch">
        {COUNT_TILES.map(({ name, icon, tone }) => (
          <Column key={name} style={styles.tile}>
            <Card>
              <Summary
                icon={icon}
                tone={result[name] > 0 ? tone : 'neutral'}
                title={formatInteger(result[name])}
                subtitle={t(`subscriberImport.report.${name}`)}
              />
            </Card>
          </Column>
        ))}
      </Row>
      {result.arrearsCount > 0 && (
        <Banner
          tone="info"
          icon="cash-clock"
          message={t('subscriberImport.report.arrears', {
            count: result.arrearsCount,
            amount: formatRupiah(result.arrearsTotal),
          })}
        />
      )}
      <IssueSection
        title={t('subscriberImport.report.errors')}
        tone="danger"
        issues={result.errors}
        getCause={({ code }) => t(`subscriberImport.rowErrors.${code}`)}
      />
      <IssueSection
        title={t('subscriberImport.report.warnings')}
        tone="warning"
        issues={result.warnings}
        getCause={({ code }) => t(`subscriberImport.rowWarnings.${code}`)}
      />
      {result.newPlans.length > 0 && <NewPlanSection result={result} />}
    </>
  );
}

function NewPlanSection({ result: { newPlans } }: ImportReportProps) {
  const { t } = useTranslation();
  // A wrongly mapped column makes a plan of every row.
  const hiddenCount = newPlans.length - MAX_LISTED_PLAN_COUNT;
  return (
    <Section title={t('subscriberImport.report.newPlans')}>
      {hiddenCount > 0 && (
        <Banner
          tone="warning"
          message={t('subscriberImport.report.manyPlans', { count: newPlans.length })}
        />
      )}
      <ListGroup>
        {newPlans.slice(0, MAX_LISTED_PLAN_COUNT).map(plan => (
          <ListRow
            key={plan.name}
            icon="speedometer"
            title={plan.name}
            subtitle={joinDetails(
              plan.speedMbps > 0 && t('plans.speedValue', { speed: plan.speedMbps }),
              t('plans.subscriberCount', { count: plan.subscriberCount }),
            )}
            trailing={<Text variant="strong">{formatRupiah(plan.monthlyPrice)}</Text>}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexBasis: '45%' } });
