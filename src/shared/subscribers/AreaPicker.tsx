import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '@/services/api/usePagedQuery';
import type { PickerProps } from '@/shared/form/fields';
import { useSearch } from '@/shared/hooks/useSearch';
import { SelectSheet } from '@/shared/overlay/SelectSheet';
import { EmptyState } from '@/shared/ui/EmptyState';

/** Offers the areas in use. An area's name is also its identifier. */
export function AreaPicker(props: PickerProps) {
  const { t } = useTranslation();
  const { search, inputProps } = useSearch();
  const areas = usePagedQuery('listSubscriberAreas', { search });
  const items = areas.items?.map(item => ({ ...item, id: item.area, name: item.area }));
  return (
    <SelectSheet
      {...props}
      query={{ ...areas, items }}
      searchInput={inputProps}
      describeItem={({ name, subscriberCount }) => ({
        icon: 'map-marker-radius-outline',
        title: name,
        subtitle: t('plans.subscriberCount', { count: subscriberCount }),
      })}
      empty={
        <EmptyState
          icon="map-marker-radius-outline"
          title={t('subscribers.filters.noAreas')}
          message={t('subscribers.filters.noAreasHint')}
        />
      }
    />
  );
}
