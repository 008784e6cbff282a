import { useTranslation } from 'react-i18next';

import { type IsolationSummary, useListIsolationRunsQuery } from '@/services/api';
import { SwitchRow } from '@/shared/form/SwitchRow';
import { formatInteger } from '@/shared/format/money';
import type { StackScreenProps } from '@/shared/navigation/types';
import { Button } from '@/shared/ui/Button';
import { ListGroup, ListRow } from '@/shared/ui/ListRow';
import { QueryContent } from '@/shared/ui/QueryContent';
import { Screen } from '@/shared/ui/Screen';

import { Figure } from '../components/Figure';
import { IsolationBanners } from '../components/IsolationBanners';
import { OnlineButton } from '../components/OnlineButton';
import { RecentIsolationRuns } from '../components/RecentIsolationRuns';
import { useAutomaticIsolation } from '../hooks/useAutomaticIsolation';

const RECENT_RUN_COUNT = 3;

export function AutomaticIsolationScreen({ navigation }: StackScreenProps<'AutomaticIsolation'>) {
  const { t } = useTranslation();
  const { query, pollingInterval, runOutcome, confirmEnabling, confirmDisabling, confirmRun } =
    useAutomaticIsolation();
  const runsQuery = useListIsolationRunsQuery({ limit: RECENT_RUN_COUNT }, { pollingInterval });
  const refetch = () => Promise.all([query.refetch(), runsQuery.refetch()]);
  const openDueList = () => navigation.navigate('IsolationCandidates', { skipped: false });

  const countRows = [
    { name: 'dueCount', icon: 'lan-disconnect', tone: 'danger', onPress: openDueList },
    {
      name: 'skippedCount',
      icon: 'shield-check-outline',
      tone: 'info',
      onPress: () => navigation.navigate('IsolationCandidates', { skipped: true }),
    },
    {
      name: 'pendingRestoreCount',
      icon: 'lan-pending',
      tone: 'warning',
      onPress: () => navigation.navigate('PendingRestores'),
    },
  ] as const;

  /** Subscribers who would lose their connection are listed first. */
  function startEnabling(summary: IsolationSummary) {
    if (summary.dueCount > 0) openDueList();
    else confirmEnabling(summary);
  }

  function renderFooter(summary: IsolationSummary) {
    if (!summary.automaticIsolationEnabled) {
      const labelKey = summary.dueCount > 0 ? 'reviewToEnable' : 'enableAfterReview';
      return (
        <Button
          label={t(`billingAdmin.isolation.${labelKey}`)}
          onPress={() => startEnabling(summary)}
        />
      );
    }
    if (summary.requiresConfirmation) {
      return <Button label={t('billingAdmin.isolation.reviewToConfirm')} onPress={openDueList} />;
    }
    return (
      <OnlineButton
        icon="play"
        label={t('billingAdmin.isolation.runNow')}
        disabled={summary.dueCount === 0}
        onPress={() => confirmRun(summary)}
      />
    );
  }

  return (
    <Screen
      title={t('billingAdmin.isolation.title')}
      footer={query.data && renderFooter(query.data)}
    >
      <QueryContent query={{ ...query, refetch }}>
        {summary => (
          <>
            <IsolationBanners summary={summary} runOutcome={runOutcome} />
            <ListGroup>
              <SwitchRow
                label={t('billingAdmin.isolation.switchLabel')}
                hint={t(
                  summary.automaticIsolationEnabled
                    ? 'billingAdmin.isolation.enabledHint'
                    : 'billingAdmin.isolation.disabledHint',
                )}
                value={summary.automaticIsolationEnabled}
                onChange={isEnabled => (isEnabled ? startEnabling(summary) : confirmDisabling())}
              />
            </ListGroup>
            <ListGroup>
              {countRows.map(({ name, ...row }) => (
                <ListRow
                  key={name}
                  {...row}
                  title={t(`billingAdmin.isolation.counts.${name}`)}
                  subtitle={t(`billingAdmin.isolation.countHints.${name}`)}
                  trailing={<Figure isLink value={formatInteger(summary[name])} />}
                />
              ))}
            </ListGroup>
            <RecentIsolationRuns query={runsQuery} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
