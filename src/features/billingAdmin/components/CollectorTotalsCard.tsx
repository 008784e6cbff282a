import { useTranslation } from 'react-i18next';

import type { CollectorTotals } from '@/services/api';
import { formatRupiah } from '@/shared/format/money';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Avatar } from '@/shared/ui/IconSquare';
import { Column, Divider, Row } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';

interface CollectorTotalsCardProps {
  totals: CollectorTotals;
  onPress: () => void;
}

export function CollectorTotalsCard({ totals, onPress }: CollectorTotalsCardProps) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <Summary
        leading={<Avatar name={totals.collectorName} />}
        title={totals.collectorName}
        subtitle={t('billingAdmin.report.paymentCount', { count: totals.paymentCount })}
        trailing={<Icon name="chevron-right" color="secondaryText" />}
      />
      <Column gap="xs">
        <AmountLine label={t('billing.methods.cash')} amount={totals.cashTotal} />
        <AmountLine label={t('billing.methods.transfer')} amount={totals.transferTotal} />
        <AmountLine isTotal label={t('billingAdmin.report.total')} amount={totals.total} />
      </Column>
      {(totals.cashTotal > 0 || totals.remittedTotal !== 0) && (
        <>
          <Divider />
          <AmountLine label={t('billingAdmin.report.remitted')} amount={totals.remittedTotal} />
        </>
      )}
    </Card>
  );
}

interface AmountLineProps {
  label: string;
  amount: number;
  isTotal?: boolean;
}

function AmountLine({ label, amount, isTotal }: AmountLineProps) {
  const variant = isTotal ? 'strong' : 'body';
  return (
    <Row wrap justify="space-between">
      <Text variant={variant} color={isTotal ? 'text' : 'secondaryText'}>
        {label}
      </Text>
      <Text variant={variant}>{formatRupiah(amount)}</Text>
    </Row>
  );
}
