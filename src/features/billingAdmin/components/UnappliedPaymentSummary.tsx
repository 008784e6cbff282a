import { useTranslation } from 'react-i18next';

import type { UnappliedPaymentResponse } from '@/services/api';
import { AmountSummary } from '@/shared/billing/AmountSummary';
import { formatDateTime } from '@/shared/format/dates';
import { formatRupiah } from '@/shared/format/money';
import { joinDetails } from '@/shared/format/text';
import { Badge } from '@/shared/ui/Badge';
import { IconSquare } from '@/shared/ui/IconSquare';

export function UnappliedPaymentSummary({ payment }: { payment: UnappliedPaymentResponse }) {
  const { t } = useTranslation();
  const { amount, remainingAmount } = payment;
  const isSettled = remainingAmount === 0;
  return (
    <AmountSummary
      leading={
        <IconSquare
          icon={isSettled ? 'cash-check' : 'cash-clock'}
          tone={isSettled ? 'success' : 'warning'}
        />
      }
      title={payment.payerName || t('billingAdmin.unapplied.unknownPayer')}
      amount={amount}
      details={joinDetails(payment.collectedByName, formatDateTime(payment.collectedAt))}
      badges={
        <>
          <Badge tone="neutral" label={t(`billing.methods.${payment.method}`)} />
          {isSettled ? (
            <Badge tone="success" label={t('billingAdmin.unapplied.statuses.settled')} />
          ) : (
            <Badge
              tone="warning"
              label={t('billingAdmin.unapplied.left', { amount: formatRupiah(remainingAmount) })}
            />
          )}
        </>
      }
    />
  );
}
