import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatRupiah } from '@/shared/format/money';
import { Column, Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { spacing } from '@/theme';

interface AmountSummaryProps {
  leading?: ReactNode;
  title: string;
  /** Cuts a longer title, in a list. */
  maxTitleLines?: number;
  amount: number;
  /** Strikes the amount through. */
  isReversed?: boolean;
  /** A string is set as a caption. */
  details: ReactNode;
  badges?: ReactNode;
}

/** A title beside an amount. Unlike in `Summary`, the details use the width below the amount too. */
export function AmountSummary(props: AmountSummaryProps) {
  const { leading, title, amount, isReversed, details, badges } = props;
  return (
    <Row gap="md" align="flex-start">
      {leading}
      <Column grow style={styles.texts}>
        <Row align="flex-start">
          <Text variant="strong" numberOfLines={props.maxTitleLines} style={styles.title}>
            {title}
          </Text>
          <Text
            variant="strong"
            color={isReversed ? 'secondaryText' : 'text'}
            style={isReversed && styles.reversed}
          >
            {formatRupiah(amount)}
          </Text>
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

/** An `AmountSummary` as a row of a `ListGroup`. */
export function AmountRow({ onPress, ...props }: AmountSummaryProps & { onPress?: () => void }) {
  const summary = <AmountSummary maxTitleLines={2} {...props} />;
  if (!onPress) return <View style={styles.row}>{summary}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {summary}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  texts: { gap: 2 },
  title: { flex: 1 },
  reversed: { textDecorationLine: 'line-through' },
  badges: { gap: spacing.xs + 2, marginTop: spacing.xs + 2 },
});
