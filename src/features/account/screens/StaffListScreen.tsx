import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListUsersApiArg } from '@/services/api';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { useSearch } from '@/shared/hooks/useSearch';
import type { StackScreenProps } from '@/shared/navigation/types';
import { Button } from '@/shared/ui/Button';
import { Chips } from '@/shared/ui/Chips';
import { NoResults } from '@/shared/ui/EmptyState';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';
import { SearchBar } from '@/shared/ui/SearchBar';

import { StaffCard } from '../components/StaffCard';

const FILTERS = {
  all: {},
  technician: { role: 'technician', active: true },
  collector: { role: 'collector', active: true },
  admin: { role: 'admin', active: true },
  inactive: { active: false },
} satisfies Record<string, ListUsersApiArg>;

export function StaffListScreen({ navigation }: StackScreenProps<'StaffList'>) {
  const { t } = useTranslation();
  const { search, inputProps, clearSearch } = useSearch();
  const [filter, setFilter] = useState<keyof typeof FILTERS>('all');
  const staff = usePagedQuery('listUsers', { search, ...FILTERS[filter] });

  function clearFilters() {
    clearSearch();
    setFilter('all');
  }

  return (
    <Screen
      title={t('account.menu.StaffList')}
      actions={
        <Button
          variant="pill"
          icon="plus"
          label={t('common.add')}
          onPress={() => navigation.navigate('StaffForm')}
        />
      }
      toolbar={
        <>
          <SearchBar placeholder={t('account.staff.search')} {...inputProps} />
          <Chips
            value={filter}
            onChange={setFilter}
            options={[
              { value: 'all', label: t('common.all') },
              { value: 'technician', label: t('common.roles.technician') },
              { value: 'collector', label: t('common.roles.collector') },
              { value: 'admin', label: t('common.roles.admin') },
              { value: 'inactive', label: t('account.staff.inactive') },
            ]}
          />
        </>
      }
    >
      <PagedList
        query={staff}
        scrollResetKey={search + filter}
        // The signed-in administrator always exists, so only a filter can empty the list.
        empty={<NoResults onClear={clearFilters} />}
        renderItem={user => (
          <StaffCard
            user={user}
            onPress={() => navigation.navigate('StaffDetail', { userId: user.id })}
          />
        )}
      />
    </Screen>
  );
}
