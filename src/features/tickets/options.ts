import { i18n } from '@/i18n';
import type { TicketPriority, TicketType } from '@/services/api';
import type { Option } from '@/shared/ui/SegmentedControl';

import { TICKET_PRIORITIES, TICKET_TYPES } from './ticketRules';

export function getTypeOptions(): Option<TicketType>[] {
  return TICKET_TYPES.map(value => ({ value, label: i18n.t(`tickets.types.${value}`) }));
}

export function getPriorityOptions(): Option<TicketPriority>[] {
  return TICKET_PRIORITIES.map(value => ({ value, label: i18n.t(`tickets.priorities.${value}`) }));
}
