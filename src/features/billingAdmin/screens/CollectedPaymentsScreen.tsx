import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetPaymentSummaryQuery } from '@/services/api';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { PaymentRow } from '@/shared/billing/PaymentRow';
import { toPeriod } from '@/shared/format/dates';
import { useCompanyDate } from '@/shared/hooks/useCompanyDate';
import type { StackScreenProps } from '@/shared/navigation/types';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ListGroup } from '@/shared/ui/ListRow';
import { MonthPicker } from '@/shared/ui/MonthPicker';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';

import { TotalCard } from '../components/TotalCard';

export function CollectedPaymentsScreen({
  route,
  navigation,
}: StackScreenProps<'CollectedPayments'>) {
  const { t } = useTranslation();
  const { title, filters: routeFilters } = route.params;
  const today = useCompanyDate();
  const [month, setMonth] = useState(() => routeFilters.month ?? toPeriod(today));
  const filters = { ...routeFilters, month };
  const payments = usePagedQuery('listPayments', filters);
  const summaryQuery = useGetPaymentSummaryQuery(filters);
  const summary = summaryQuery.currentData;
  const refetch = () => Promise.all([payments.refetch(), summaryQuery.refetch()]);

  return (
    <Screen
      title={title}
      toolbar={<MonthPicker value={month} maxPeriod={toPeriod(today)} onChange={setMonth} />}
    >
      <PagedList
        query={{ ...payments, refetch }}
        scrollResetKey={month}
        header={
          summary && payments.items?.length ? (
            <TotalCard
              label={t('billingAdmin.report.collected')}
              amount={summary.cash.total + summary.transfer.total}
              caption={t('billingAdmin.report.paymentCount', {
                count: summary.cash.count + summary.transfer.count,
              })}
            />
          ) : null
        }
        renderItem={payment => (
          <ListGroup>
            <PaymentRow
              payment={payment}
              onPress={() => navigation.navigate('Receipt', { paymentIds: [payment.id] })}
            />
          </ListGroup>
        )}
        empty={
          <EmptyState
            icon="cash-multiple"
            title={t('billingAdmin.report.noPayments')}
            message={t('billingAdmin.report.noPaymentsMessage')}
          />
        }
      />
    </Screen>
  );
}
