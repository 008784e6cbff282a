import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IsolationRunPage } from '@/services/api';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ListGroup } from '@/shared/ui/ListRow';
import { type DataQuery, QueryFallback } from '@/shared/ui/QueryContent';
import { Section } from '@/shared/ui/Section';
import { spacing } from '@/theme';

import { IsolationRunSummary } from './IsolationRunSummary';

export function RecentIsolationRuns({ query }: { query: DataQuery<IsolationRunPage> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const page = query.data;
  const seeAll = { label: t('common.seeAll'), onPress: () => navigation.navigate('IsolationRuns') };
  return (
    <Section
      title={t('billingAdmin.isolation.runs')}
      action={page?.nextCursor ? seeAll : undefined}
    >
      {!page && <QueryFallback compact query={query} />}
      {page?.items.length === 0 && (
        <Card>
          <EmptyState compact icon="history" title={t('billingAdmin.isolation.noRuns')} />
        </Card>
      )}
      {page && page.items.length > 0 && (
        <ListGroup>
          {page.items.map(run => (
            <View key={run.id} style={{ paddingVertical: spacing.md }}>
              <IsolationRunSummary run={run} />
            </View>
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
