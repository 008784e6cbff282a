import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatInteger } from '@/shared/format/money';
import { Chips } from '@/shared/ui/Chips';
import { IconButton } from '@/shared/ui/IconButton';
import { Column, Row } from '@/shared/ui/Layout';
import { SearchBar } from '@/shared/ui/SearchBar';

import { SubscriberFilterSheet } from './SubscriberFilterSheet';
import type { SubscriberListState } from '../hooks/useSubscriberList';

const STATUSES = [null, 'active', 'isolated', 'terminated'] as const;

export function ListToolbar({ list }: { list: SubscriberListState }) {
  const { t } = useTranslation();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const options = STATUSES.map(status => {
    const name = status ? t(`common.subscriberStatuses.${status}`) : t('common.all');
    const count = list.counts?.[status ?? 'total'];
    return { value: status, label: count === undefined ? name : `${name} ${formatInteger(count)}` };
  });

  return (
    <>
      <Row>
        <Column grow>
          <SearchBar placeholder={t('subscribers.list.search')} {...list.searchInput} />
        </Column>
        <IconButton
          variant="filled"
          icon="tune-variant"
          label={t('common.filters')}
          badgeCount={list.filterCount}
          onPress={() => setIsFilterOpen(true)}
        />
      </Row>
      <Chips
        accessibilityLabel={t('subscribers.fields.status')}
        options={options}
        value={list.status}
        onChange={list.setStatus}
      />
      {isFilterOpen && <SubscriberFilterSheet list={list} onClose={() => setIsFilterOpen(false)} />}
    </>
  );
}
