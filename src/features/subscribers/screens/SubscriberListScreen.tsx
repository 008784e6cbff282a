import { useTranslation } from 'react-i18next';

import type { ListSubscribersApiArg } from '@/services/api';
import { joinDetails } from '@/shared/format/text';
import type { StackScreenProps } from '@/shared/navigation/types';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { EmptyState, NoResults } from '@/shared/ui/EmptyState';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';

import { ListActions } from '../components/ListActions';
import { ListToolbar } from '../components/ListToolbar';
import { SelectionFooter } from '../components/SelectionFooter';
import { SubscriberCard } from '../components/SubscriberCard';
import {
  SELECTION_FILTER_NAMES,
  type SubscriberListState,
  useSubscriberList,
} from '../hooks/useSubscriberList';
import { useSubscriberSelection } from '../hooks/useSubscriberSelection';

export function SubscribersTab() {
  const { t } = useTranslation();
  return <SubscriberList title={t('subscribers.list.title')} />;
}

export function SubscriberListScreen({ route }: StackScreenProps<'SubscriberList'>) {
  return <SubscriberList {...route.params} />;
}

interface SubscriberListProps {
  title: string;
  filters?: ListSubscribersApiArg;
}

function SubscriberList({ title, filters }: SubscriberListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useSubscriberList(filters ?? {});
  const selection = useSubscriberSelection(list.listArgs);
  const { isSelecting, selectedCount } = selection;
  // A new subscriber might not match a route's filters, and would seem to be lost.
  const canAdd = filters === undefined;

  return (
    <Screen
      title={isSelecting ? t('subscribers.selection.count', { count: selectedCount }) : title}
      actions={!list.isEmpty && <ListActions list={list} selection={selection} canAdd={canAdd} />}
      toolbar={!list.isEmpty && <ListToolbar list={list} />}
      footer={isSelecting && <SelectionFooter selection={selection} />}
    >
      <PagedList
        query={list.subscribers}
        scrollResetKey={JSON.stringify(list.listArgs)}
        header={list.filterCount > 0 && <FilterBanner list={list} />}
        renderItem={subscriber => (
          <SubscriberCard
            subscriber={subscriber}
            isSelected={selection.selectedIds?.has(subscriber.id)}
            onLongPress={() => selection.toggleSubscriber(subscriber.id)}
            onPress={() =>
              isSelecting
                ? selection.toggleSubscriber(subscriber.id)
                : navigation.navigate('SubscriberDetail', { subscriberId: subscriber.id })
            }
          />
        )}
        empty={
          list.isEmpty ? (
            <NoSubscribers canAdd={canAdd} />
          ) : (
            <NoResults onClear={list.resetCriteria} />
          )
        }
      />
    </Screen>
  );
}

function FilterBanner({ list: { filters, setFilters } }: { list: SubscriberListState }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="brand"
      icon="filter-variant"
      message={joinDetails(
        ...SELECTION_FILTER_NAMES.map(name => filters[name]?.name),
        filters.incomplete && t('subscribers.filters.incomplete'),
      )}
      action={{ label: t('subscribers.filters.clear'), onPress: () => setFilters({}) }}
    />
  );
}

function NoSubscribers({ canAdd }: { canAdd: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!canAdd) {
    return <EmptyState icon="account-group-outline" title={t('subscribers.list.noMatchTitle')} />;
  }
  return (
    <EmptyState
      icon="account-plus-outline"
      title={t('subscribers.list.emptyTitle')}
      message={t('subscribers.list.emptyMessage')}
    >
      <Button
        icon="plus"
        label={t('common.add')}
        onPress={() => navigation.navigate('SubscriberForm')}
      />
      <Button
        variant="secondary"
        icon="file-upload-outline"
        label={t('subscribers.list.import')}
        onPress={() => navigation.navigate('SubscriberImport')}
      />
    </EmptyState>
  );
}
