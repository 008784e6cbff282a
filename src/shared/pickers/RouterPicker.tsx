import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '@/services/api/usePagedQuery';
import type { PickerProps } from '@/shared/form/fields';
import { useSearch } from '@/shared/hooks/useSearch';
import { SelectSheet } from '@/shared/overlay/SelectSheet';
import { EmptyState } from '@/shared/ui/EmptyState';

export function RouterPicker(props: PickerProps) {
  const { t } = useTranslation();
  const { search, inputProps } = useSearch();
  return (
    <SelectSheet
      {...props}
      query={usePagedQuery('listRouters', { search })}
      searchInput={inputProps}
      describeItem={router => ({
        icon: 'router-network',
        title: router.name,
        subtitle: router.host,
      })}
      empty={
        <EmptyState
          icon="router-network"
          title={t('common.pickers.noRouters')}
          message={t('common.pickers.noRoutersHint')}
        />
      }
    />
  );
}
