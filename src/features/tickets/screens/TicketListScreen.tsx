import { useTranslation } from 'react-i18next';

import { useSearch } from '@/shared/hooks/useSearch';
import type { StackScreenProps } from '@/shared/navigation/types';
import { EmptyState, NoResults } from '@/shared/ui/EmptyState';
import { SearchBar } from '@/shared/ui/SearchBar';

import { TicketBrowser } from '../components/TicketBrowser';

/** The tickets behind a figure of the dashboard, a report or a subscriber. */
export function TicketListScreen({ route }: StackScreenProps<'TicketList'>) {
  const { t } = useTranslation();
  const { title, filters } = route.params;
  const { search, inputProps, clearSearch } = useSearch();
  return (
    <TicketBrowser
      title={title}
      filters={search ? { ...filters, search } : filters}
      toolbar={<SearchBar placeholder={t('tickets.list.search')} {...inputProps} />}
      empty={
        search ? (
          <NoResults onClear={clearSearch} />
        ) : (
          <EmptyState icon="ticket-outline" title={t('tickets.list.noneHere')} />
        )
      }
    />
  );
}
