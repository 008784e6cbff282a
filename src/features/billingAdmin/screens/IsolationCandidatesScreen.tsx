import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '@/services/api/usePagedQuery';
import type { StackScreenProps } from '@/shared/navigation/types';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { EmptyState } from '@/shared/ui/EmptyState';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';

import { IsolationBanners } from '../components/IsolationBanners';
import { IsolationCandidateCard } from '../components/IsolationCandidateCard';
import { OnlineButton } from '../components/OnlineButton';
import { useAutomaticIsolation } from '../hooks/useAutomaticIsolation';

/** Lists whom a run would isolate or skip. Enabling and confirming are offered below that list. */
export function IsolationCandidatesScreen(props: StackScreenProps<'IsolationCandidates'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { skipped } = props.route.params;
  const { query, pollingInterval, runOutcome, confirmEnabling, confirmRun } =
    useAutomaticIsolation();
  const candidates = usePagedQuery('listIsolationCandidates', { skipped }, { pollingInterval });
  const summary = query.data;
  const countName = skipped ? 'skippedCount' : 'dueCount';

  function renderFooter() {
    if (skipped || !summary || !candidates.items || candidates.error) return null;
    if (!summary.automaticIsolationEnabled) {
      return (
        <OnlineButton
          label={t('billingAdmin.isolation.enableAfterReview')}
          onPress={() => confirmEnabling(summary, navigation.goBack)}
        />
      );
    }
    if (summary.dueCount === 0) return null;
    return (
      <OnlineButton
        variant="danger"
        label={t('billingAdmin.isolation.isolateCount', { count: summary.dueCount })}
        onPress={() => confirmRun(summary)}
      />
    );
  }

  return (
    <Screen title={t(`billingAdmin.isolation.counts.${countName}`)} footer={renderFooter()}>
      <PagedList
        query={{
          ...candidates,
          refetch: () => Promise.all([candidates.refetch(), query.refetch()]),
        }}
        scrollResetKey={runOutcome?.status}
        header={
          summary && (
            <>
              {!skipped && <IsolationBanners summary={summary} runOutcome={runOutcome} />}
              {summary[countName] > 0 && (
                <Text variant="caption">
                  {t(`billingAdmin.isolation.listHints.${countName}`, {
                    count: summary[countName],
                  })}
                </Text>
              )}
            </>
          )
        }
        renderItem={candidate => (
          <IsolationCandidateCard
            candidate={candidate}
            onPress={() =>
              props.navigation.navigate('SubscriberDetail', { subscriberId: candidate.id })
            }
          />
        )}
        empty={
          <EmptyState
            icon="shield-check-outline"
            tone="success"
            title={t(`billingAdmin.isolation.emptyTitles.${countName}`)}
            message={t(`billingAdmin.isolation.emptyMessages.${countName}`)}
          />
        }
      />
    </Screen>
  );
}
