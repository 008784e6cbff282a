import { useTranslation } from 'react-i18next';

import type { PlanResponse } from '@/services/api';
import { formatRupiah } from '@/shared/format/money';
import { joinDetails } from '@/shared/format/text';
import { Badge } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';
import { Column } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';

interface PlanCardProps {
  plan: PlanResponse;
  onPress: () => void;
}

export function PlanCard({ plan, onPress }: PlanCardProps) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <Summary
        icon="speedometer"
        tone={plan.active ? 'brand' : 'neutral'}
        title={plan.name}
        subtitle={joinDetails(
          plan.speedMbps > 0 && t('plans.speedValue', { speed: plan.speedMbps }),
          t('plans.subscriberCount', { count: plan.subscriberCount }),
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
