import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDateTime } from '@/shared/format/dates';
import { formatRupiah } from '@/shared/format/money';
import { joinDetails } from '@/shared/format/text';
import { PendingBadge } from '@/shared/sync/PendingBadge';
import { Badge } from '@/shared/ui/Badge';
import { Column } from '@/shared/ui/Layout';
import { ListRow } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';

import { formatInvoiceTitle } from './invoices';
import type { PaymentEntry } from './payments';

const METHOD_APPEARANCES = {
  cash: { icon: 'cash', tone: 'success' },
  transfer: { icon: 'bank-transfer', tone: 'info' },
} as const;

/** Renders nothing for an ordinary recorded payment. */
function PaymentStatusBadge({ payment }: { payment: PaymentEntry }) {
  const { t } = useTranslation();
  const { queueStatus, reversedAt } = payment;
  if (queueStatus === 'pending') return <PendingBadge />;
  if (queueStatus) return <Badge tone="danger" label={t(`billing.payment.${queueStatus}`)} />;
  return reversedAt ? <Badge tone="neutral" label={t('billing.payment.reversed')} /> : null;
}

interface PaymentRowProps {
  payment: PaymentEntry;
  /** Defaults to the subscriber's name, above the invoice's period. */
  title?: string;
  /** Above 1, `payment.amount` is a total, and the count replaces the invoice's period. */
  invoiceCount?: number;
  /** Replaces the status badge below the amount. */
  badge?: ReactNode;
  onPress?: () => void;
}

/** One payment, for a `ListGroup`. */
export function PaymentRow({ payment, title, invoiceCount = 1, badge, onPress }: PaymentRowProps) {
  const { t } = useTranslation();
  const { method, reversedAt, invoiceKind: kind, period } = payment;
  return (
    <ListRow
      {...METHOD_APPEARANCES[method]}
      title={title ?? payment.subscriberName}
      subtitle={
        <>
          {title === undefined && (
            <Text variant="caption">
              {invoiceCount > 1
                ? t('billing.invoiceCount', { count: invoiceCount })
                : formatInvoiceTitle({ kind, period })}
            </Text>
          )}
          <Text variant="caption">
            {joinDetails(t(`billing.methods.${method}`), formatDateTime(payment.collectedAt))}
          </Text>
        </>
      }
      trailing={
        <Column gap="xs" align="flex-end">
          <Text
            variant="strong"
            color={reversedAt ? 'secondaryText' : 'text'}
            style={reversedAt ? styles.reversed : undefined}
          >
            {formatRupiah(payment.amount)}
          </Text>
          {badge ?? <PaymentStatusBadge payment={payment} />}
        </Column>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ reversed: { textDecorationLine: 'line-through' } });
