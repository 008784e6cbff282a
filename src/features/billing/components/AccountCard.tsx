import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatRupiah } from '@/shared/format/money';
import { Card } from '@/shared/ui/Card';
import { CheckboxIcon } from '@/shared/ui/CheckboxIcon';
import { Avatar } from '@/shared/ui/IconSquare';
import { Column, Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';
import { spacing } from '@/theme';

const AVATAR_SIZE = 40;

interface AccountCardProps {
  name: string;
  details: string;
  amount: number;
  badges: ReactNode;
  /** Defined while the list is selecting. */
  isSelected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** A subscriber and an amount, in the visit list and the invoice list. */
export function AccountCard({ name, details, amount, badges, ...cardProps }: AccountCardProps) {
  const { isSelected } = cardProps;
  return (
    <Card {...cardProps}>
      <Row gap="md" align="flex-start">
        {isSelected === undefined ? (
          <Avatar name={name} size={AVATAR_SIZE} />
        ) : (
          <Column align="center" justify="center" style={styles.checkbox}>
            <CheckboxIcon isChecked={isSelected} />
          </Column>
        )}
        <Column grow style={styles.texts}>
          <Row align="flex-start">
            <Text variant="strong" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <Text variant="strong">{formatRupiah(amount)}</Text>
          </Row>
          <Text variant="caption" numberOfLines={2}>
            {details}
          </Text>
          <Row wrap style={styles.badges}>
            {badges}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  checkbox: { width: AVATAR_SIZE, height: AVATAR_SIZE },
  texts: { gap: 2 },
  name: { flex: 1 },
  badges: { gap: spacing.xs + 2, marginTop: spacing.xs + 2 },
});
