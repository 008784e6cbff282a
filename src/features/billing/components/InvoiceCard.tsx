import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/services/session/useCurrentUser';
import {
  formatDueStatus,
  formatInvoiceCaption,
  getBalance,
  getOverdueDays,
  isOutstanding,
} from '@/shared/billing/invoices';
import { InvoiceStatusBadge } from '@/shared/billing/InvoiceStatusBadge';
import { useHasPendingPayment } from '@/shared/billing/useHasPendingPayment';
import { joinDetails } from '@/shared/format/text';
import { useCompanyDate } from '@/shared/hooks/useCompanyDate';
import { SubscriberStatusBadge } from '@/shared/subscribers/SubscriberStatusBadge';
import { PendingBadge } from '@/shared/sync/PendingBadge';
import { Badge } from '@/shared/ui/Badge';
import { Icon } from '@/shared/ui/Icon';
import { Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';

import { AccountCard } from './AccountCard';
import type { InvoiceItem } from '../localInvoices';

interface InvoiceCardProps {
  invoice: InvoiceItem;
  isSelected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** Shows the balance of an outstanding invoice, and the amount of any other. */
export function InvoiceCard({ invoice, ...cardProps }: InvoiceCardProps) {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const today = useCompanyDate();
  const hasPendingPayment = useHasPendingPayment([invoice.id]);
  const isOwed = isOutstanding(invoice);
  return (
    <AccountCard
      {...cardProps}
      name={invoice.subscriberName}
      details={joinDetails(
        invoice.subscriberNumber,
        formatInvoiceCaption(invoice),
        isAdmin && isOwed && (invoice.collectorName ?? t('billing.noCollector')),
      )}
      amount={isOwed ? getBalance(invoice) : invoice.amount}
      badges={
        <>
          <InvoiceStatusBadge status={invoice.status} />
          {isOwed && (
            <Badge
              tone={getOverdueDays(invoice, today) > 0 ? 'danger' : 'neutral'}
              label={formatDueStatus(invoice, today)}
            />
          )}
          {isOwed && invoice.subscriberStatus !== 'active' && (
            <SubscriberStatusBadge status={invoice.subscriberStatus} />
          )}
          {hasPendingPayment && <PendingBadge />}
          {isOwed && invoice.remindedAt !== null && (
            <Row gap="xs">
              <Icon name="whatsapp" size={14} color="secondaryText" />
              <Text variant="small" color="secondaryText">
                {t('billing.invoice.reminded')}
              </Text>
            </Row>
          )}
        </>
      }
    />
  );
}
