import type { TicketStatus, TicketType } from '@/services/api';
import type { IconName } from '@/shared/ui/Icon';
import type { Tone } from '@/theme';

/** Spread one into a `Summary`, `ListRow` or `IconSquare`. */
export const TICKET_TYPE_ICONS: Record<TicketType, { icon: IconName; tone: Tone }> = {
  complaint: { icon: 'message-alert-outline', tone: 'warning' },
  installation: { icon: 'home-plus-outline', tone: 'accent' },
  maintenance: { icon: 'wrench-outline', tone: 'info' },
};

export const TICKET_STATUS_TONES: Record<TicketStatus, Tone> = {
  open: 'warning',
  assigned: 'info',
  on_the_way: 'accent',
  in_progress: 'brand',
  resolved: 'success',
  closed: 'neutral',
  cancelled: 'neutral',
};
