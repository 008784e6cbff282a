import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatRupiah } from '@/shared/format/money';
import { joinDetails } from '@/shared/format/text';
import { Badge } from '@/shared/ui/Badge';
import { IconSquare } from '@/shared/ui/IconSquare';
import { Column, Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';

interface PlanSummaryProps {
  plan: { name: string; speedMbps: number; monthlyPrice: number };
  /** Undefined until the counts have loaded. */
  subscriberCount: number | undefined;
  isRetired?: boolean;
}

export function PlanSummary({ plan, subscriberCount, isRetired }: PlanSummaryProps) {
  const { t } = useTranslation();
  return (
    <Row gap="md" align="flex-start">
      <IconSquare icon="speedometer" tone={isRetired ? 'neutral' : 'brand'} />
      <Column grow style={styles.texts}>
        {/* The price moves below a long name, which then has the full width. */}
        <Row wrap gap="xs" justify="space-between">
          <Text variant="strong" numberOfLines={3} style={styles.name}>
            {plan.name}
          </Text>
          <Text variant="subheading">{formatRupiah(plan.monthlyPrice)}</Text>
        </Row>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="caption">
            {joinDetails(
              plan.speedMbps > 0 && t('plans.speedValue', { speed: plan.speedMbps }),
              subscriberCount !== undefined &&
                t('plans.subscriberCount', { count: subscriberCount }),
            )}
          </Text>
          {isRetired && <Badge tone="neutral" label={t('plans.retired')} />}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
  name: { flexShrink: 1 },
});
