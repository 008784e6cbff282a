import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CashRemittanceResponse } from '@/services/api';
import { formatDateTime } from '@/shared/format/dates';
import { formatRupiah } from '@/shared/format/money';
import { joinDetails } from '@/shared/format/text';
import { Badge } from '@/shared/ui/Badge';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Row } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';
import { Stats } from '@/shared/ui/Stats';
import { Text } from '@/shared/ui/Text';
import { spacing } from '@/theme';

import { describeRemittanceOutcome, getRemittanceKind } from '../cash';

interface RemittanceCardProps {
  remittance: CashRemittanceResponse;
  onReverse?: () => void;
}

export function RemittanceCard({ remittance, onReverse }: RemittanceCardProps) {
  const { t } = useTranslation();
  const { amount, expectedAmount, reversedAt, note } = remittance;
  const kind = getRemittanceKind(remittance);
  const outcome = describeRemittanceOutcome(remittance.balanceAfter);
  const sign = Math.sign(amount);
  return (
    <Card>
      <Summary
        icon={kind === 'remittance' ? 'cash-check' : 'cash-refund'}
        tone={reversedAt ? 'neutral' : outcome.tone}
        title={formatDateTime(remittance.receivedAt)}
        subtitle={t(`billingAdmin.cash.${kind}.actor`, { name: remittance.receivedByName })}
      />
      <Stats
        items={[
          {
            label: t(`billingAdmin.cash.${kind}.expected`),
            value: formatRupiah(sign * expectedAmount),
          },
          {
            label: t(`billingAdmin.cash.${kind}.amount`),
            value: formatRupiah(sign * amount),
            tone: reversedAt ? 'neutral' : undefined,
          },
        ]}
      />
      <Row wrap justify="space-between">
        {reversedAt ? (
          <Badge tone="neutral" icon="undo-variant" label={t('billing.payment.reversed')} />
        ) : (
          <Badge
            tone={outcome.tone}
            label={t(`billingAdmin.cash.outcomes.${outcome.kind}`, { amount: outcome.amount })}
          />
        )}
        {onReverse && !reversedAt && (
          <View style={styles.reverse}>
            <Button
              variant="dangerLink"
              label={t('billingAdmin.cash.reverse')}
              accessibilityLabel={t('billingAdmin.cash.reverseAmount', {
                amount: formatRupiah(sign * amount),
              })}
              onPress={onReverse}
            />
          </View>
        )}
      </Row>
      {reversedAt && (
        <Text variant="caption">
          {joinDetails(formatDateTime(reversedAt), remittance.reversalReason)}
        </Text>
      )}
      {note !== '' && <Text color="secondaryText">{note}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The button keeps its touch target without making the row taller.
  reverse: { marginVertical: -spacing.md },
});
