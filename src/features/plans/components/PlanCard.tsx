import { useTranslation } from 'react-i18next';

import type { PlanListItem } from '@/services/api';
import { formatRupiah } from '@/shared/format/money';
import { joinDetails } from '@/shared/format/text';
import { Badge } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';
import { Column } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';

interface PlanCardProps {
  plan: PlanListItem;
  /** Undefined until the counts have loaded. */
  subscriberCount: number | undefined;
  onPress: () => void;
}

export function PlanCard({ plan, subscriberCount, onPress }: PlanCardProps) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <Summary
        icon="speedometer"
        tone={plan.active ? 'brand' : 'neutral'}
        title={plan.name}
        subtitle={joinDetails(
          plan.speedMbps > 0 && t('plans.speedValue', { speed: plan.speedMbps }),
          subscriberCount !== undefined && t('plans.subscriberCount', { count: subscriberCount }),
        )}
        trailing={
          <Column align="flex-end" gap="xs">
            <Text variant="subheading">{formatRupiah(plan.monthlyPrice)}</Text>
            {!plan.active && <Badge tone="neutral" label={t('plans.retired')} />}
          </Column>
        }
      />
    </Card>
  );
}
