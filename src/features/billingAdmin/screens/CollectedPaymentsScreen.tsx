import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type GetPaymentSummaryApiArg, useGetPaymentSummaryQuery } from '@/services/api';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { PaymentRow } from '@/shared/billing/PaymentRow';
import { toPeriod } from '@/shared/format/dates';
import { useCompanyDate } from '@/shared/hooks/useCompanyDate';
import type { StackScreenProps } from '@/shared/navigation/types';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ListGroup } from '@/shared/ui/ListRow';
import { MonthPicker } from '@/shared/ui/MonthPicker';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';

import { TotalCard } from '../components/TotalCard';

export function CollectedPaymentsScreen({ route }: StackScreenProps<'CollectedPayments'>) {
  const { title, filters } = route.params;
  const today = useCompanyDate();
  const [month, setMonth] = useState(() => filters.month ?? toPeriod(today));
  return (
    <Screen
      title={title}
      toolbar={<MonthPicker value={month} maxPeriod={toPeriod(today)} onChange={setMonth} />}
    >
      {/* The key drops the previous month's rows while the next ones load. */}
      <CollectedPaymentList key={month} filters={{ ...filters, month }} />
    </Screen>
  );
}

function CollectedPaymentList({ filters }: { filters: GetPaymentSummaryApiArg }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const payments = usePagedQuery('listPayments', filters);
  const summaryQuery = useGetPaymentSummaryQuery(filters);
  const summary = summaryQuery.currentData;
  const refetch = () => Promise.all([payments.refetch(), summaryQuery.refetch()]);

  return (
    <PagedList
      query={{ ...payments, refetch }}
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
            onPress={() => navigation.navigate('Receipt', { paymentId: payment.id })}
          />
        </ListGroup>
      )}
      empty={<EmptyState icon="cash-multiple" title={t('billingAdmin.report.noPayments')} />}
    />
  );
}
