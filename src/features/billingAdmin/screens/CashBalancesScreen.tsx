import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '@/services/api/usePagedQuery';
import type { StackScreenProps } from '@/shared/navigation/types';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';

import { CollectorSummary } from '../components/CollectorSummary';
import { RemittanceSheet } from '../components/RemittanceSheet';
import { TotalCard } from '../components/TotalCard';

export function CashBalancesScreen({ navigation }: StackScreenProps<'CashBalances'>) {
  const { t } = useTranslation();
  const query = usePagedQuery('listCashBalances', {});
  const balances = query.items?.map(balance => ({ ...balance, id: balance.collectorId }));
  const [selectedId, setSelectedId] = useState<string>();
  const selectedBalance = balances?.find(balance => balance.id === selectedId);

  return (
    <Screen title={t('billingAdmin.cash.title')}>
      <PagedList
        query={{ ...query, items: balances }}
        header={
          query.firstPage?.items.length ? (
            <TotalCard
              label={t('billingAdmin.cash.totalToRemit')}
              amount={query.firstPage.totalToRemit}
              caption={t('billingAdmin.cash.totalHint')}
            />
          ) : null
        }
        renderItem={balance => (
          <Card
            onPress={() => navigation.navigate('CashHistory', { collectorId: balance.id })}
            footer={
              balance.cashBalance > 0 && (
                <Button
                  variant="secondary"
                  icon="cash-check"
                  label={t('billingAdmin.cash.receive')}
                  accessibilityLabel={t('billingAdmin.cash.receiveFrom', {
                    name: balance.collectorName,
                  })}
                  onPress={() => setSelectedId(balance.id)}
                />
              )
            }
          >
            <CollectorSummary balance={balance} />
          </Card>
        )}
        empty={
          <EmptyState
            icon="cash-multiple"
            title={t('billingAdmin.cash.noCollectorsTitle')}
            message={t('billingAdmin.cash.noCollectorsMessage')}
          >
            <Button
              label={t('billingAdmin.cash.openStaff')}
              onPress={() => navigation.navigate('StaffList')}
            />
          </EmptyState>
        }
      />
      {selectedBalance && (
        <RemittanceSheet balance={selectedBalance} onClose={() => setSelectedId(undefined)} />
      )}
    </Screen>
  );
}
