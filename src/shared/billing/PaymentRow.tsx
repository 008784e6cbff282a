import { useTranslation } from 'react-i18next';

import { formatDateTime } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { PendingBadge } from '@/shared/sync/PendingBadge';
import { Badge } from '@/shared/ui/Badge';
import { IconSquare } from '@/shared/ui/IconSquare';
import { Text } from '@/shared/ui/Text';

import { AmountRow } from './AmountSummary';
import { formatInvoiceCaption } from './invoices';
import type { PaymentEntry } from './payments';

const METHOD_APPEARANCES = {
  cash: { icon: 'cash', tone: 'success' },
  transfer: { icon: 'bank-transfer', tone: 'info' },
} as const;

/** For a payment that is queued or reversed. */
function PaymentStatusBadge({ payment }: { payment: PaymentEntry }) {
  const { t } = useTranslation();
  const { queueStatus } = payment;
  if (queueStatus === 'pending') return <PendingBadge />;
  if (queueStatus) return <Badge tone="danger" label={t(`billing.payment.${queueStatus}`)} />;
  return <Badge tone="neutral" label={t('billing.payment.reversed')} />;
}

interface PaymentRowProps {
  payment: PaymentEntry;
  /** Defaults to the subscriber's name, above the invoice's period. */
  title?: string;
  /** Above 1, `payment.amount` is a total, and the count replaces the invoice's period. */
  invoiceCount?: number;
  onPress?: () => void;
}

/** One payment, for a `ListGroup`. */
export function PaymentRow({ payment, title, invoiceCount = 1, onPress }: PaymentRowProps) {
  const { t } = useTranslation();
  const { method, reversedAt, invoiceKind: kind, period } = payment;
  const hasStatus = Boolean(payment.queueStatus || reversedAt);
  return (
    <AmountRow
      leading={<IconSquare {...METHOD_APPEARANCES[method]} />}
      title={title ?? payment.subscriberName}
      amount={payment.amount}
      isReversed={Boolean(reversedAt)}
      details={
        <>
          {title === undefined && (
            <Text variant="caption">
              {invoiceCount > 1
                ? t('billing.invoiceCount', { count: invoiceCount })
                : formatInvoiceCaption({ kind, period })}
            </Text>
          )}
          <Text variant="caption">
            {joinDetails(t(`billing.methods.${method}`), formatDateTime(payment.collectedAt))}
          </Text>
        </>
      }
      badges={hasStatus && <PaymentStatusBadge payment={payment} />}
      onPress={onPress}
    />
  );
}
