import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRupiah } from '@/shared/format/money';
import type { StackScreenProps } from '@/shared/navigation/types';
import { Banner } from '@/shared/ui/Banner';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ListGroup, ListRow } from '@/shared/ui/ListRow';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';
import { SectionHeader } from '@/shared/ui/Section';

import { describeLastRemittance } from '../cash';
import { OnlineButton } from '../components/OnlineButton';
import { ReimbursementSheet } from '../components/ReimbursementSheet';
import { RemittanceCard } from '../components/RemittanceCard';
import { RemittanceSheet } from '../components/RemittanceSheet';
import { TotalCard } from '../components/TotalCard';
import { useCashHistory } from '../hooks/useCashHistory';

export function CashHistoryScreen({ navigation, route }: StackScreenProps<'CashHistory'>) {
  const { t } = useTranslation();
  const { collectorId } = route.params;
  const { balance, isAdmin, query, queuedCashAmount, ...history } = useCashHistory(collectorId);
  const [openSheet, setOpenSheet] = useState<'remittance' | 'reimbursement'>();
  const closeSheet = () => setOpenSheet(undefined);

  function openCashPayments() {
    navigation.navigate('CollectedPayments', {
      title: t('billingAdmin.cash.payments'),
      filters: { collectedBy: collectorId, method: 'cash' },
    });
  }

  const header = balance && (
    <>
      <TotalCard
        label={t('billingAdmin.cash.balance')}
        amount={balance.cashBalance}
        caption={
          balance.cashBalance < 0
            ? t('billingAdmin.cash.overpaidHint')
            : describeLastRemittance(balance)
        }
      />
      {queuedCashAmount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          message={t('billingAdmin.cash.queued', { amount: formatRupiah(queuedCashAmount) })}
        />
      )}
      <ListGroup>
        <ListRow
          icon="receipt-text-outline"
          title={t('billingAdmin.cash.payments')}
          onPress={openCashPayments}
        />
        {history.hasUnappliedPayment && (
          <ListRow
            icon="cash-clock"
            tone="warning"
            title={t('billingAdmin.unapplied.title')}
            subtitle={t('billingAdmin.cash.unappliedHint')}
            onPress={() => navigation.navigate('UnappliedPayments', { collectedBy: collectorId })}
          />
        )}
        {isAdmin && balance.cashBalance < 0 && (
          <ListRow
            icon="cash-refund"
            tone="info"
            title={t('billingAdmin.cash.reimburse')}
            onPress={() => setOpenSheet('reimbursement')}
          />
        )}
      </ListGroup>
      <SectionHeader title={t('billingAdmin.cash.history')} />
    </>
  );

  return (
    <Screen
      title={isAdmin && balance ? balance.collectorName : t('billingAdmin.cash.title')}
      footer={
        isAdmin &&
        balance && (
          <OnlineButton
            icon="cash-check"
            label={t('billingAdmin.cash.receive')}
            onPress={() => setOpenSheet('remittance')}
          />
        )
      }
    >
      <PagedList
        query={query}
        header={header}
        renderItem={remittance => (
          <RemittanceCard
            remittance={remittance}
            onReverse={isAdmin ? () => history.confirmReversal(remittance) : undefined}
          />
        )}
        empty={
          <Card>
            <EmptyState
              compact
              icon="cash-check"
              title={t('billingAdmin.cash.emptyTitle')}
              message={t('billingAdmin.cash.emptyMessage')}
            />
          </Card>
        }
      />
      {balance && openSheet === 'remittance' && (
        <RemittanceSheet balance={balance} onClose={closeSheet} />
      )}
      {balance && openSheet === 'reimbursement' && (
        <ReimbursementSheet balance={balance} onClose={closeSheet} />
      )}
    </Screen>
  );
}
