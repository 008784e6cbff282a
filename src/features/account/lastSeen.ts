import { i18n } from '@/i18n';
import type { UserResponse } from '@/services/api';
import { formatRelativeTime } from '@/shared/format/dates';

export function formatLastSeen({ lastSeenAt }: UserResponse): string {
  if (!lastSeenAt) return i18n.t('account.staff.neverSeen');
  return i18n.t('account.staff.lastSeen', { time: formatRelativeTime(lastSeenAt) });
}
