import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '@/services/api/usePagedQuery';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';

import { IsolationRunSummary } from '../components/IsolationRunSummary';

export function IsolationRunsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('billingAdmin.isolation.runs')}>
      <PagedList
        query={usePagedQuery('listIsolationRuns', {})}
        renderItem={run => (
          <Card>
            <IsolationRunSummary run={run} />
          </Card>
        )}
        empty={<EmptyState icon="history" title={t('billingAdmin.isolation.noRuns')} />}
      />
    </Screen>
  );
}
