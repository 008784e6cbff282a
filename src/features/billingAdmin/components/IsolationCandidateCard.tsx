import { useTranslation } from 'react-i18next';

import type { IsolationCandidate } from '@/services/api';
import { AmountSummary } from '@/shared/billing/AmountSummary';
import { formatDate } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { Badge } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';
import { Avatar } from '@/shared/ui/IconSquare';

interface IsolationCandidateCardProps {
  candidate: IsolationCandidate;
  onPress: () => void;
}

export function IsolationCandidateCard({ candidate, onPress }: IsolationCandidateCardProps) {
  const { t } = useTranslation();
  const { name, skipReason, isolationDeferredUntil } = candidate;
  return (
    <Card onPress={onPress}>
      <AmountSummary
        leading={<Avatar name={name} />}
        title={name}
        maxTitleLines={2}
        amount={candidate.balance}
        details={joinDetails(candidate.number, candidate.area)}
        badges={
          <>
            <Badge
              tone="danger"
              label={t('billingAdmin.isolation.dueSince', {
                date: formatDate(candidate.oldestDueDate),
              })}
            />
            {skipReason && (
              <Badge
                tone="info"
                label={t(`billingAdmin.isolation.skipReasons.${skipReason}`, {
                  date: isolationDeferredUntil && formatDate(isolationDeferredUntil),
                })}
              />
            )}
          </>
        }
      />
    </Card>
  );
}
