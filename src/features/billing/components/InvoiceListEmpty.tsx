import { useTranslation } from 'react-i18next';

import { useListInvoicesQuery } from '@/services/api';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Button } from '@/shared/ui/Button';
import { EmptyState, NoResults } from '@/shared/ui/EmptyState';

import type { InvoiceFilters } from '../hooks/useInvoiceFilters';

export function InvoiceListEmpty({ state }: { state: InvoiceFilters }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const hasNoInvoices = useListInvoicesQuery({ limit: 1 }).data?.items.length === 0;
  if (state.isUnassignedView) {
    return (
      <EmptyState
        icon="check-all"
        tone="success"
        title={t('billing.list.allAssignedTitle')}
        message={t('billing.list.allAssignedMessage')}
      />
    );
  }
  if (state.isNarrowed) return <NoResults onClear={state.clear} />;

  if (hasNoInvoices || state.view === 'all') {
    return (
      <EmptyState
        icon="receipt-text-outline"
        title={t('billing.list.emptyTitle')}
        message={t(isAdmin ? 'billing.list.emptyAdmin' : 'billing.list.emptyCollector')}
      >
        {isAdmin && (
          <Button
            icon="receipt-text-plus-outline"
            label={t('billing.list.generate')}
            onPress={() => navigation.navigate('GenerateInvoices')}
          />
        )}
      </EmptyState>
    );
  }

  const appearance =
    state.view === 'outstanding'
      ? ({
          icon: 'check-all',
          tone: 'success',
          title: t('billing.list.settledTitle'),
          message: t('billing.list.settledMessage'),
        } as const)
      : ({ icon: 'receipt-text-outline', title: t('billing.list.noneWithStatus') } as const);
  return (
    <EmptyState {...appearance}>
      <Button
        variant="secondary"
        label={t('billing.list.showAll')}
        onPress={() => state.setView('all')}
      />
    </EmptyState>
  );
}
