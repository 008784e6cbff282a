import { useTranslation } from 'react-i18next';

import type { IsolationCandidate } from '@/services/api';
import { formatDate } from '@/shared/format/dates';
import { formatRupiah } from '@/shared/format/money';
import { joinDetails } from '@/shared/format/text';
import { Badge } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';
import { Avatar } from '@/shared/ui/IconSquare';
import { Row } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';

import { Figure } from './Figure';

interface IsolationCandidateCardProps {
  candidate: IsolationCandidate;
  onPress: () => void;
}

export function IsolationCandidateCard({ candidate, onPress }: IsolationCandidateCardProps) {
  const { t } = useTranslation();
  const { name, skipReason, isolationDeferredUntil } = candidate;
  return (
    <Card onPress={onPress}>
      <Summary
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails(candidate.number, candidate.area)}
        trailing={<Figure value={formatRupiah(candidate.balance)} />}
      />
      <Row wrap>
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
      </Row>
    </Card>
  );
}
