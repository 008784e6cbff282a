import { useTranslation } from 'react-i18next';

import type { UnappliedPaymentResponse } from '@/services/api';
import { formatDateTime } from '@/shared/format/dates';
import { formatRupiah } from '@/shared/format/money';
import { joinDetails } from '@/shared/format/text';
import { Badge } from '@/shared/ui/Badge';
import { Row } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';

import { Figure } from './Figure';

export function UnappliedPaymentSummary({ payment }: { payment: UnappliedPaymentResponse }) {
  const { t } = useTranslation();
  const { amount, remainingAmount } = payment;
  const isSettled = remainingAmount === 0;
  return (
    <>
      <Summary
        icon={isSettled ? 'cash-check' : 'cash-clock'}
        tone={isSettled ? 'success' : 'warning'}
        title={payment.payerName || t('billingAdmin.unapplied.unknownPayer')}
        subtitle={joinDetails(payment.collectedByName, formatDateTime(payment.collectedAt))}
        trailing={<Figure value={formatRupiah(amount)} />}
      />
      <Row wrap>
        <Badge tone="neutral" label={t(`billing.methods.${payment.method}`)} />
        {isSettled ? (
          <Badge tone="success" label={t('billingAdmin.unapplied.statuses.settled')} />
        ) : (
          <Badge
            tone="warning"
            label={t('billingAdmin.unapplied.left', { amount: formatRupiah(remainingAmount) })}
          />
        )}
      </Row>
    </>
  );
}
