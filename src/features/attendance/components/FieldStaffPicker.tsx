import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '@/services/api/usePagedQuery';
import type { PickerProps } from '@/shared/form/fields';
import { useSearch } from '@/shared/hooks/useSearch';
import { SelectSheet } from '@/shared/overlay/SelectSheet';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Avatar } from '@/shared/ui/IconSquare';

/** Offers the active collectors and technicians, since an administrator has no attendance. */
export function FieldStaffPicker({ onSelect, ...props }: PickerProps) {
  const { t } = useTranslation();
  const { search, inputProps } = useSearch();
  const query = usePagedQuery('getAttendanceBoard', { search });
  const items = query.items?.map(({ user }) => ({
    id: user.id,
    name: user.displayName,
    role: user.role,
  }));
  return (
    <SelectSheet
      {...props}
      query={{ ...query, items }}
      searchInput={inputProps}
      describeItem={({ name, role }) => ({
        leading: <Avatar name={name} />,
        title: name,
        subtitle: t(`common.roles.${role}`),
      })}
      onSelect={onSelect}
      empty={<EmptyState icon="account-clock-outline" title={t('attendance.board.noStaffTitle')} />}
    />
  );
}
