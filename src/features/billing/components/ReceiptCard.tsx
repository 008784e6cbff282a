import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';
import { IconCircle } from '@/shared/ui/IconSquare';
import { Column, Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';
import { createStyleHook, spacing } from '@/theme';

import type { ReceiptDescription } from '../describeReceipt';

const APPEARANCES = {
  received: { icon: 'check-bold', tone: 'success' },
  provisional: { icon: 'clock-check-outline', tone: 'warning' },
  reversed: { icon: 'undo-variant', tone: 'neutral' },
} as const;

/** iOS draws a dashed border only if all four sides have it, so three of them are clipped. */
function DashedDivider() {
  const styles = useStyles();
  return (
    <View style={styles.dividerClip}>
      <View style={styles.dividerBorder} />
    </View>
  );
}

interface ReceiptCardProps {
  receipt: ReceiptDescription;
  signature: string;
}

export function ReceiptCard({ receipt, signature }: ReceiptCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, balance } = receipt;
  return (
    <Card style={styles.card}>
      <Column align="center" gap="sm">
        <IconCircle {...APPEARANCES[kind]} />
        <Text role="heading" color="secondaryText" align="center">
          {t(`billing.receipt.${kind}`)}
        </Text>
        <Text variant="display" style={kind === 'reversed' && styles.reversed}>
          {receipt.total}
        </Text>
        {balance && (
          <Badge tone={balance.isPaidInFull ? 'success' : 'warning'} label={balance.label} />
        )}
      </Column>
      {receipt.sections.map((lines, index) => (
        <Fragment key={index}>
          <DashedDivider />
          {lines.map(({ label, value }) => (
            <Row key={label} gap="lg" align="flex-start">
              <Text color="secondaryText">{label}</Text>
              <Text variant="strong" align="right" style={styles.value}>
                {value}
              </Text>
            </Row>
          ))}
        </Fragment>
      ))}
      <DashedDivider />
      <Text variant="caption" align="center">
        {signature}
      </Text>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { padding: spacing.xl },
  reversed: { textDecorationLine: 'line-through' },
  value: { flex: 1 },
  dividerClip: { height: 2, marginVertical: spacing.xs, overflow: 'hidden' },
  dividerBorder: { height: 8, borderWidth: 2, borderStyle: 'dashed', borderColor: colors.border },
}));
