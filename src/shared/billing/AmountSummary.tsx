import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatRupiah } from '@/shared/format/money';
import { Column, Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';
import { spacing } from '@/theme';

interface AmountSummaryProps {
  leading?: ReactNode;
  title: string;
  amount: number;
  /** A string is set as a caption. */
  details: ReactNode;
  badges?: ReactNode;
}

/** A title beside an amount. Unlike in `Summary`, the details use the width below the amount too. */
export function AmountSummary({ leading, title, amount, details, badges }: AmountSummaryProps) {
  return (
    <Row gap="md" align="flex-start">
      {leading}
      <Column grow style={styles.texts}>
        <Row align="flex-start">
          <Text variant="strong" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Text variant="strong">{formatRupiah(amount)}</Text>
        </Row>
        {typeof details === 'string' ? (
          <Text variant="caption" numberOfLines={2}>
            {details}
          </Text>
        ) : (
          details
        )}
        {badges ? (
          <Row wrap style={styles.badges}>
            {badges}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
  title: { flex: 1 },
  badges: { gap: spacing.xs + 2, marginTop: spacing.xs + 2 },
});
