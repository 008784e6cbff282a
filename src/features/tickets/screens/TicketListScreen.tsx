import { useTranslation } from 'react-i18next';

import { useSearch } from '@/shared/hooks/useSearch';
import type { StackScreenProps } from '@/shared/navigation/types';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Button } from '@/shared/ui/Button';
import { EmptyState, NoResults } from '@/shared/ui/EmptyState';
import { SearchBar } from '@/shared/ui/SearchBar';

import { TicketBrowser } from '../components/TicketBrowser';

/** The tickets behind a figure of the dashboard, a report or a subscriber, or the user's own. */
export function TicketListScreen({ route }: StackScreenProps<'TicketList'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { title, filters } = route.params;
  const { search, inputProps, clearSearch } = useSearch();
  const openForm = () => navigation.navigate('TicketForm');
  return (
    <TicketBrowser
      title={title}
      filters={search ? { ...filters, search } : filters}
      actions={
        filters.openedByMe && (
          <Button variant="pill" icon="plus" label={t('tickets.list.new')} onPress={openForm} />
        )
      }
      toolbar={<SearchBar placeholder={t('tickets.list.search')} {...inputProps} />}
      empty={
        search ? (
          <NoResults onClear={clearSearch} />
        ) : (
          <EmptyState
            icon="ticket-outline"
            title={t('tickets.list.noneHere')}
            message={filters.openedByMe ? t('tickets.list.noneOpenedMessage') : undefined}
          >
            {filters.openedByMe && (
              <Button icon="plus" label={t('tickets.form.create')} onPress={openForm} />
            )}
          </EmptyState>
        )
      }
    />
  );
}
