import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SubscriberResponse } from '@/services/api';
import { useQueuedAmounts } from '@/shared/billing/useQueuedAmounts';
import { ContactActions } from '@/shared/contact/ContactActions';
import { formatRupiah } from '@/shared/format/money';
import { joinDetails } from '@/shared/format/text';
import { SubscriberStatusBadge } from '@/shared/subscribers/SubscriberStatusBadge';
import { Card } from '@/shared/ui/Card';
import { Avatar } from '@/shared/ui/IconSquare';
import { Column, Divider, Row } from '@/shared/ui/Layout';
import { Stats } from '@/shared/ui/Stats';
import { Text } from '@/shared/ui/Text';

interface ProfileCardProps {
  subscriber: SubscriberResponse;
  showsBilling: boolean;
}

export function ProfileCard({ subscriber, showsBilling }: ProfileCardProps) {
  const { t } = useTranslation();
  const { name, address, status } = subscriber;
  const { unsentAmount } = useQueuedAmounts(subscriber.id);
  const outstandingBalance = Math.max(subscriber.outstandingBalance - unsentAmount, 0);
  const debtTone = status === 'active' ? 'warning' : 'danger';
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Avatar name={name} tone={status === 'terminated' ? 'neutral' : 'brand'} />
        <Column grow gap="xs">
          {/* The badge moves below a long name, which then has the full width. */}
          <Row wrap gap="xs" justify="space-between">
            <Text selectable role="heading" variant="subheading" style={styles.name}>
              {name}
            </Text>
            <SubscriberStatusBadge status={status} />
          </Row>
          <Text selectable variant="caption">
            {joinDetails(subscriber.number, subscriber.planName)}
          </Text>
        </Column>
      </Row>
      {address !== '' && (
        <Text selectable color="secondaryText">
          {address}
        </Text>
      )}
      <ContactActions phone={subscriber.phone} destination={subscriber} />
      {showsBilling && (
        <>
          <Divider />
          <Stats
            items={[
              {
                label: t('subscribers.detail.monthly'),
                value: formatRupiah(subscriber.effectivePrice),
              },
              {
                label: t('subscribers.detail.due'),
                value: t('subscribers.detail.dueDayValue', { day: subscriber.dueDay }),
              },
              {
                label: t('subscribers.detail.balance'),
                value: formatRupiah(outstandingBalance),
                tone: outstandingBalance > 0 ? debtTone : undefined,
              },
            ]}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
