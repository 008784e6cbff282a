import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListInvoicesApiArg } from '@/services/api';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { isOutstanding } from '@/shared/billing/invoices';
import type { StackScreenProps } from '@/shared/navigation/types';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { SyncBanner } from '@/shared/sync/SyncBanner';
import { Banner } from '@/shared/ui/Banner';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';

import { InvoiceCard } from '../components/InvoiceCard';
import { InvoiceListEmpty } from '../components/InvoiceListEmpty';
import { InvoiceListHeader } from '../components/InvoiceListHeader';
import { InvoiceListMenu } from '../components/InvoiceListMenu';
import { InvoiceFilterButton, InvoiceToolbar } from '../components/InvoiceToolbar';
import { AssignCollectorButton } from '../components/ReassignmentSheet';
import { SelectionFooter } from '../components/SelectionFooter';
import { useInvoiceFilters } from '../hooks/useInvoiceFilters';
import { useInvoiceList } from '../hooks/useInvoiceList';
import type { InvoiceItem } from '../localInvoices';

const DEFAULT_FILTERS: ListInvoicesApiArg = { status: 'outstanding' };

interface InvoiceListProps {
  title?: string;
  filters?: ListInvoicesApiArg;
}

function InvoiceList({ title, filters = DEFAULT_FILTERS }: InvoiceListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const state = useInvoiceFilters(filters);
  const query = useInvoiceList(state.filters);
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const endSelection = () => setSelectedIds(null);
  usePreventRemove(selectedIds !== null, endSelection);

  function renderInvoice(invoice: InvoiceItem) {
    const { id } = invoice;
    const isSelectable = isAdmin && isOutstanding(invoice);
    if (!selectedIds) {
      return (
        <InvoiceCard
          invoice={invoice}
          onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: id })}
          onLongPress={isSelectable ? () => setSelectedIds([id]) : undefined}
        />
      );
    }
    if (!isSelectable) return <InvoiceCard invoice={invoice} />;
    const isSelected = selectedIds.includes(id);
    const otherIds = selectedIds.filter(selectedId => selectedId !== id);
    return (
      <InvoiceCard
        invoice={invoice}
        isSelected={isSelected}
        onPress={() => setSelectedIds(isSelected ? otherIds : [...otherIds, id])}
      />
    );
  }

  function renderFooter() {
    if (selectedIds) return <SelectionFooter invoiceIds={selectedIds} onEnd={endSelection} />;
    return state.isUnassignedView && Boolean(query.items?.length) && <AssignCollectorButton />;
  }

  return (
    <Screen
      title={
        selectedIds
          ? t('billing.reassign.selected', { count: selectedIds.length })
          : (title ?? t('billing.title'))
      }
      actions={
        <>
          <InvoiceFilterButton state={state} />
          {isAdmin && !selectedIds && (
            <InvoiceListMenu onStartSelection={() => setSelectedIds([])} />
          )}
        </>
      }
      toolbar={<InvoiceToolbar state={state} />}
      footer={renderFooter()}
    >
      <PagedList
        query={query}
        scrollResetKey={JSON.stringify(state.filters)}
        banner={
          query.isIncomplete ? (
            <Banner
              tone="warning"
              icon="cloud-off-outline"
              message={t('billing.list.offlineOnly')}
            />
          ) : (
            <SyncBanner query={query} />
          )
        }
        header={!selectedIds && query.items?.length !== 0 && <InvoiceListHeader state={state} />}
        renderItem={renderInvoice}
        empty={<InvoiceListEmpty state={state} />}
      />
    </Screen>
  );
}

export function InvoicesTabScreen() {
  return <InvoiceList />;
}

export function InvoiceListScreen({ route }: StackScreenProps<'InvoiceList'>) {
  return <InvoiceList {...route.params} />;
}
