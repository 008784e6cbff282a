import { useTranslation } from 'react-i18next';

import type { UnappliedPaymentDetail } from '@/services/api';
import { AmountRow } from '@/shared/billing/AmountSummary';
import { formatInvoiceCaption } from '@/shared/billing/invoices';
import { PaymentRow } from '@/shared/billing/PaymentRow';
import { formatDateTime } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { IconSquare } from '@/shared/ui/IconSquare';
import { ListGroup } from '@/shared/ui/ListRow';
import { Section } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';

/** The payments and refunds that were made from an unapplied payment. */
export function SettlementHistory({ payment }: { payment: UnappliedPaymentDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { payments, refunds } = payment;
  if (payments.length === 0 && refunds.length === 0) return null;
  return (
    <Section title={t('billingAdmin.unapplied.history')}>
      <ListGroup>
        {payments.map(application => (
          <PaymentRow
            key={application.id}
            payment={application}
            title={joinDetails(
              application.subscriberId !== payment.subscriberId && application.subscriberName,
              formatInvoiceCaption({ kind: application.invoiceKind, period: application.period }),
            )}
            onPress={() => navigation.navigate('Receipt', { paymentIds: [application.id] })}
          />
        ))}
        {refunds.map(refund => (
          <AmountRow
            key={refund.id}
            leading={<IconSquare icon="cash-refund" tone="accent" />}
            title={t(`billingAdmin.unapplied.refundedBy.${refund.source}`)}
            amount={refund.amount}
            details={
              <>
                <Text variant="caption">{joinDetails(refund.reason, refund.refundedByName)}</Text>
                <Text variant="caption">{formatDateTime(refund.refundedAt)}</Text>
              </>
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
