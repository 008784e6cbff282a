import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '@/services/api';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import type { PickerProps } from '@/shared/form/fields';
import { useSearch } from '@/shared/hooks/useSearch';
import { SelectSheet } from '@/shared/overlay/SelectSheet';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Avatar } from '@/shared/ui/IconSquare';

type StaffPickerProps = PickerProps & { footer?: ReactNode };

/** Offers the active staff, of one role if `role` is given. */
export function StaffPicker({ role, onSelect, ...props }: StaffPickerProps & { role?: Role }) {
  const { t } = useTranslation();
  const { search, inputProps } = useSearch();
  return (
    <SelectSheet
      {...props}
      query={usePagedQuery('listUsers', { search, role, active: true })}
      searchInput={inputProps}
      describeItem={user => ({
        leading: <Avatar name={user.displayName} />,
        title: user.displayName,
        subtitle: t(`common.roles.${user.role}`),
      })}
      onSelect={user => onSelect({ id: user.id, name: user.displayName })}
      empty={
        <EmptyState
          icon="account-multiple-outline"
          title={t('common.pickers.noStaff')}
          message={t('common.pickers.noStaffHint')}
        />
      }
    />
  );
}

export function CollectorPicker(props: StaffPickerProps) {
  return <StaffPicker role="collector" {...props} />;
}
