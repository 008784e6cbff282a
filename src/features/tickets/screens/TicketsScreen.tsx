import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type TicketStatus, useGetTicketCountsQuery } from '@/services/api';
import { formatInteger } from '@/shared/format/money';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Button } from '@/shared/ui/Button';
import { Chips } from '@/shared/ui/Chips';
import { EmptyState, NoResults } from '@/shared/ui/EmptyState';
import { IconButton } from '@/shared/ui/IconButton';
import { SearchBar } from '@/shared/ui/SearchBar';

import { TicketBrowser } from '../components/TicketBrowser';
import { TicketFilterSheet } from '../components/TicketFilterSheet';
import { useTicketFilters } from '../hooks/useTicketFilters';

/** The server counts the active statuses only. */
const COUNT_NAME_BY_STATUS = {
  open: 'open',
  assigned: 'assigned',
  on_the_way: 'onTheWay',
  in_progress: 'inProgress',
  resolved: 'resolved',
  closed: null,
  cancelled: null,
} as const;
const STATUSES = Object.keys(COUNT_NAME_BY_STATUS) as TicketStatus[];

export function TicketsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const filters = useTicketFilters();
  const { data: counts } = useGetTicketCountsQuery(filters.countParameters);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openForm = () => navigation.navigate('TicketForm');

  const statusOptions = STATUSES.map(status => {
    const countName = COUNT_NAME_BY_STATUS[status];
    const count = countName && counts?.[countName];
    const label = t(`tickets.statuses.${status}`);
    return { value: status, label: count ? `${label} ${formatInteger(count)}` : label };
  });

  function renderEmptyState() {
    if (filters.isNarrowed) return <NoResults onClear={filters.resetFilters} />;
    if (filters.status) {
      return (
        <EmptyState icon="ticket-outline" title={t('tickets.list.noneWithStatus')}>
          <Button variant="secondary" label={t('common.seeAll')} onPress={filters.resetFilters} />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon="ticket-outline"
        title={t('tickets.list.emptyTitle')}
        message={t('tickets.list.emptyMessage')}
      >
        <Button icon="plus" label={t('tickets.form.create')} onPress={openForm} />
      </EmptyState>
    );
  }

  return (
    <>
      <TicketBrowser
        title={t('tickets.title')}
        filters={filters.listParameters}
        empty={renderEmptyState()}
        actions={
          <>
            <IconButton
              variant="filled"
              icon="tune-variant"
              label={t('common.filters')}
              badgeCount={filters.sheetFilterCount}
              onPress={() => setIsSheetOpen(true)}
            />
            <Button variant="pill" icon="plus" label={t('tickets.list.new')} onPress={openForm} />
          </>
        }
        toolbar={
          <>
            <SearchBar placeholder={t('tickets.list.search')} {...filters.searchInput} />
            <Chips
              accessibilityLabel={t('tickets.fields.status')}
              options={[{ value: undefined, label: t('common.all') }, ...statusOptions]}
              value={filters.status}
              onChange={filters.setStatus}
            />
          </>
        }
      />
      {isSheetOpen && (
        <TicketFilterSheet
          filters={filters.sheetFilters}
          onApply={filters.setSheetFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
