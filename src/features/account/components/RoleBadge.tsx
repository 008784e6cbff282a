import { useTranslation } from 'react-i18next';

import type { Role, UserResponse } from '@/services/api';
import { Badge } from '@/shared/ui/Badge';
import type { Tone } from '@/theme';

const ROLE_TONES: Record<Role, Tone> = {
  admin: 'accent',
  collector: 'success',
  technician: 'info',
};

type Account = Pick<UserResponse, 'role' | 'active'>;

export function getAccountTone({ role, active }: Account): Tone {
  return active ? ROLE_TONES[role] : 'neutral';
}

/** The role, or Inactive for a deactivated account. */
export function RoleBadge({ user }: { user: Account }) {
  const { t } = useTranslation();
  const label = user.active ? t(`common.roles.${user.role}`) : t('account.staff.inactive');
  return <Badge tone={getAccountTone(user)} label={label} />;
}
