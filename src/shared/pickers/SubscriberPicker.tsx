import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '@/services/api/usePagedQuery';
import type { PickerProps } from '@/shared/form/fields';
import { joinDetails } from '@/shared/format/text';
import { useSearch } from '@/shared/hooks/useSearch';
import { SelectSheet } from '@/shared/overlay/SelectSheet';
import { SubscriberStatusBadge } from '@/shared/subscribers/SubscriberStatusBadge';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Avatar } from '@/shared/ui/IconSquare';

export function SubscriberPicker(props: PickerProps) {
  const { t } = useTranslation();
  const { search, inputProps } = useSearch();
  return (
    <SelectSheet
      {...props}
      query={usePagedQuery('listSubscribers', { search })}
      searchInput={inputProps}
      describeItem={({ name, number, address, status }) => ({
        leading: <Avatar name={name} />,
        title: name,
        subtitle: joinDetails(number, address),
        badge: status !== 'active' && <SubscriberStatusBadge status={status} />,
      })}
      empty={<EmptyState icon="account-group-outline" title={t('common.pickers.noSubscribers')} />}
    />
  );
}
