import { useTranslation } from 'react-i18next';

import type { CashBalanceResponse } from '@/services/api';
import { formatRupiah } from '@/shared/format/money';
import { Badge } from '@/shared/ui/Badge';
import { Avatar } from '@/shared/ui/IconSquare';
import { Row } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';

import { Figure } from './Figure';
import { describeLastRemittance } from '../cash';

export function CollectorSummary({ balance }: { balance: CashBalanceResponse }) {
  const { t } = useTranslation();
  const { collectorName, cashBalance, active } = balance;
  return (
    <>
      <Summary
        leading={<Avatar name={collectorName} tone={active ? 'brand' : 'neutral'} />}
        title={collectorName}
        subtitle={describeLastRemittance(balance)}
        trailing={<Figure value={formatRupiah(cashBalance)} />}
      />
      {(!active || cashBalance < 0) && (
        <Row wrap>
          {!active && <Badge tone="neutral" label={t('billingAdmin.cash.deactivated')} />}
          {cashBalance < 0 && <Badge tone="info" label={t('billingAdmin.cash.overpaid')} />}
        </Row>
      )}
    </>
  );
}
