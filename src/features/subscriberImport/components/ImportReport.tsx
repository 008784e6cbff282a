import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SubscriberImportResult } from '@/services/api';
import { formatInteger, formatRupiah } from '@/shared/format/money';
import { PlanSummary } from '@/shared/plans/PlanSummary';
import { Banner } from '@/shared/ui/Banner';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Row } from '@/shared/ui/Layout';
import { ListGroup } from '@/shared/ui/ListRow';
import { Section } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';
import { spacing } from '@/theme';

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
        {COUNT_TILES.map(({ name, icon, tone }) => {
          const countTone = result[name] > 0 ? tone : 'neutral';
          return (
            <View key={name} style={styles.tile}>
              <Card style={styles.tileContent}>
                <Text variant="title" tone={countTone}>
                  {formatInteger(result[name])}
                </Text>
                <Row gap="xs">
                  <Icon name={icon} tone={countTone} size={18} />
                  <Text variant="caption">{t(`subscriberImport.report.${name}`)}</Text>
                </Row>
              </Card>
            </View>
          );
        })}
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
          <View key={plan.name} style={styles.plan}>
            <PlanSummary plan={plan} subscriberCount={plan.subscriberCount} />
          </View>
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '45%' },
  tileContent: { gap: 2, paddingVertical: spacing.sm },
  plan: { paddingVertical: spacing.md },
});
