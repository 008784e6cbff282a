import { useTranslation } from 'react-i18next';

import type { IsolationSummary } from '@/services/api';
import { Banner } from '@/shared/ui/Banner';

import type { RunOutcome } from '../hooks/useAutomaticIsolation';
import { listFailureLines } from '../isolationTexts';

function RunOutcomeBanner({ outcome }: { outcome: RunOutcome }) {
  const { t } = useTranslation();
  if (outcome.status !== 'completed') {
    return (
      <Banner tone="warning" message={t(`billingAdmin.isolation.outcomes.${outcome.status}`)} />
    );
  }
  const failureLines = listFailureLines(outcome.failures);
  const result = t('billingAdmin.isolation.outcomes.completed', { count: outcome.isolatedCount });
  if (failureLines.length > 0) {
    return <Banner tone="warning" message={[result, ...failureLines].join('\n')} />;
  }
  return <Banner tone="success" icon="check-circle-outline" message={result} />;
}

interface IsolationBannersProps {
  summary: IsolationSummary;
  runOutcome: RunOutcome | undefined;
}

/** The outcome of the run that this screen started, and the reason why runs are held. */
export function IsolationBanners({ summary, runOutcome }: IsolationBannersProps) {
  const { t } = useTranslation();
  const { dueCount, activeCount } = summary;
  return (
    <>
      {runOutcome && <RunOutcomeBanner outcome={runOutcome} />}
      {summary.automaticIsolationEnabled && summary.requiresConfirmation && (
        <Banner
          tone="danger"
          icon="hand-back-right-outline"
          message={t('billingAdmin.isolation.held', { dueCount, activeCount })}
        />
      )}
    </>
  );
}
