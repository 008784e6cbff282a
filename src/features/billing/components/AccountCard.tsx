import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AmountSummary } from '@/shared/billing/AmountSummary';
import { Card } from '@/shared/ui/Card';
import { CheckboxIcon } from '@/shared/ui/CheckboxIcon';
import { Avatar } from '@/shared/ui/IconSquare';
import { Column, Row } from '@/shared/ui/Layout';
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
      <AmountSummary
        leading={
          isSelected === undefined ? (
            <Avatar name={name} size={AVATAR_SIZE} />
          ) : (
            <Column align="center" justify="center" style={styles.checkbox}>
              <CheckboxIcon isChecked={isSelected} />
            </Column>
          )
        }
        title={name}
        maxTitleLines={2}
        amount={amount}
        details={details}
      />
      <Row wrap style={styles.badges}>
        {badges}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  checkbox: { width: AVATAR_SIZE, height: AVATAR_SIZE },
  badges: { gap: spacing.xs + 2, marginTop: -spacing.xs },
});
