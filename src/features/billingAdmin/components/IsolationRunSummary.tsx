import { useTranslation } from 'react-i18next';

import type { IsolationRunResponse, IsolationRunStatus } from '@/services/api';
import { formatDateTime } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import type { IconName } from '@/shared/ui/Icon';
import { Summary } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';
import type { Tone } from '@/theme';

import { listFailureLines } from '../isolationTexts';

const RUN_APPEARANCE: Record<IsolationRunStatus, { icon: IconName; tone: Tone }> = {
  running: { icon: 'progress-clock', tone: 'brand' },
  completed: { icon: 'check-circle-outline', tone: 'success' },
  held: { icon: 'hand-back-right-outline', tone: 'danger' },
  superseded: { icon: 'hand-back-right-outline', tone: 'neutral' },
  interrupted: { icon: 'alert-outline', tone: 'warning' },
};

export function IsolationRunSummary({ run }: { run: IsolationRunResponse }) {
  const { t } = useTranslation();
  const { status, dueCount, isolatedCount, failures } = run;
  return (
    <Summary
      {...RUN_APPEARANCE[failures.length > 0 ? 'interrupted' : status]}
      title={t(`billingAdmin.isolation.runStatuses.${status}`, { count: dueCount, isolatedCount })}
      subtitle={
        <>
          <Text variant="caption">
            {joinDetails(
              formatDateTime(run.startedAt),
              run.startedByName ?? t('billingAdmin.isolation.scheduled'),
            )}
          </Text>
          {failures.length > 0 && (
            <Text variant="caption" tone="warning">
              {listFailureLines(failures).join('\n')}
            </Text>
          )}
        </>
      }
    />
  );
}
