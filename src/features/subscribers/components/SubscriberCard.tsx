import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SubscriberListItem } from '@/services/api';
import { formatRupiah } from '@/shared/format/money';
import { joinDetails } from '@/shared/format/text';
import { SubscriberStatusBadge } from '@/shared/subscribers/SubscriberStatusBadge';
import { Card } from '@/shared/ui/Card';
import { CheckboxIcon } from '@/shared/ui/CheckboxIcon';
import { Avatar } from '@/shared/ui/IconSquare';
import { Column, Row } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';
import { spacing } from '@/theme';

interface SubscriberCardProps {
  subscriber: SubscriberListItem;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

export function SubscriberCard({ subscriber, ...cardProps }: SubscriberCardProps) {
  const { t } = useTranslation();
  const { name, number, planName, address, area, status, outstandingBalance } = subscriber;
  const { isSelected } = cardProps;
  const location = address.includes(area) ? address : joinDetails(area, address);
  return (
    <Card {...cardProps}>
      <Summary
        leading={
          isSelected === undefined ? (
            <Avatar name={name} tone={status === 'terminated' ? 'neutral' : 'brand'} />
          ) : (
            <Column align="center" justify="center" style={styles.checkbox}>
              <CheckboxIcon isChecked={isSelected} />
            </Column>
          )
        }
        title={name}
        badge={<SubscriberStatusBadge status={status} />}
        subtitle={
          <>
            <Row wrap gap="none">
              <Text variant="caption" style={styles.details}>
                {joinDetails(number, planName)}
              </Text>
              {outstandingBalance > 0 && (
                <Text
                  variant="caption"
                  tone={status === 'active' ? 'warning' : 'danger'}
                  style={styles.balance}
                >
                  {t('subscribers.list.owes', { amount: formatRupiah(outstandingBalance) })}
                </Text>
              )}
            </Row>
            {location !== '' && (
              <Text variant="caption" numberOfLines={1}>
                {location}
              </Text>
            )}
          </>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  checkbox: { width: 40, height: 40 },
  details: { marginRight: spacing.sm },
  balance: { fontWeight: '700' },
});
