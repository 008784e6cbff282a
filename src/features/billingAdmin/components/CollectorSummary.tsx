import { useTranslation } from 'react-i18next';

import type { CashBalanceResponse } from '@/services/api';
import { AmountSummary } from '@/shared/billing/AmountSummary';
import { Badge } from '@/shared/ui/Badge';
import { Avatar } from '@/shared/ui/IconSquare';

import { describeLastRemittance } from '../cash';

export function CollectorSummary({ balance }: { balance: CashBalanceResponse }) {
  const { t } = useTranslation();
  const { collectorName, cashBalance, active } = balance;
  return (
    <AmountSummary
      leading={<Avatar name={collectorName} tone={active ? 'brand' : 'neutral'} />}
      title={collectorName}
      amount={cashBalance}
      details={describeLastRemittance(balance)}
      badges={
        (!active || cashBalance < 0) && (
          <>
            {!active && <Badge tone="neutral" label={t('billingAdmin.cash.deactivated')} />}
            {cashBalance < 0 && <Badge tone="info" label={t('billingAdmin.cash.overpaid')} />}
          </>
        )
      }
    />
  );
}
