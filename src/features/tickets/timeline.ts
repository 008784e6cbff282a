import { i18n } from '@/i18n';
import type {
  TicketDetail,
  TicketEventResponse,
  TicketFieldChange,
  TicketPriority,
  TicketStatus,
  TicketType,
} from '@/services/api';
import type { PendingAction } from '@/services/sync';
import { formatDateTime } from '@/shared/format/dates';
import { TICKET_STATUS_TONES } from '@/shared/tickets/ticketAppearance';
import type { IconName } from '@/shared/ui/Icon';
import type { Tone } from '@/theme';

export type PendingTicketAction = Extract<
  PendingAction,
  { kind: 'ticketStatus' | 'ticketNote' | 'ticketPhoto' }
>;

export type TimelineEntry = Omit<TicketEventResponse, 'actorId' | 'receivedAt'> & {
  isPending?: boolean;
};

interface EntryDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  text: string;
}

export const STATUS_ICONS: Record<TicketStatus, IconName> = {
  open: 'ticket-outline',
  assigned: 'account-arrow-left-outline',
  on_the_way: 'motorbike',
  in_progress: 'progress-wrench',
  resolved: 'check',
  closed: 'check-all',
  cancelled: 'close',
};

const KIND_ICONS = {
  created: { icon: 'plus', tone: 'warning' },
  updated: { icon: 'pencil-outline', tone: 'neutral' },
  assigned: { icon: STATUS_ICONS.assigned, tone: 'info' },
  unassigned: { icon: 'account-off-outline', tone: 'warning' },
  handed_back: { icon: 'keyboard-return', tone: 'warning' },
  reopened: { icon: 'restore', tone: 'danger' },
  note_added: { icon: 'note-text-outline', tone: 'neutral' },
  photo_added: { icon: 'camera-outline', tone: 'neutral' },
  photo_removed: { icon: 'image-remove-outline', tone: 'neutral' },
} as const;

export function isActionOnTicket(
  action: PendingAction,
  ticketId: string,
): action is PendingTicketAction {
  const isTicketChange =
    action.kind === 'ticketStatus' || action.kind === 'ticketNote' || action.kind === 'ticketPhoto';
  return isTicketChange && action.payload.ticketId === ticketId;
}

/** Returns the entry that the server will record once `action` is delivered. */
export function createPendingEntry(
  action: PendingTicketAction,
  { actorName, photoUri }: { actorName: string; photoUri: string | null },
): TimelineEntry {
  const entry = {
    id: action.id,
    createdAt: action.createdAt,
    actorName,
    photoUrl: photoUri,
    status: null,
    assigneeName: null,
    text: '',
    changes: [],
    isPending: true,
  };
  if (action.kind === 'ticketPhoto') return { ...entry, kind: 'photo_added' };
  if (action.kind === 'ticketNote')
    return { ...entry, kind: 'note_added', text: action.payload.text };
  const { status, resolutionNote, reason } = action.payload;
  const kind = status === 'assigned' ? 'handed_back' : 'status_changed';
  return { ...entry, kind, status, text: resolutionNote ?? reason ?? '' };
}

/** Returns the hand-back, reopening or cancellation that explains the ticket's current status. */
export function findStatusReason(
  ticket: TicketDetail,
  entries: TimelineEntry[],
): TimelineEntry | undefined {
  if (ticket.status !== 'assigned' && ticket.status !== 'cancelled') return undefined;
  const lastChange = entries.findLast(entry => entry.status !== null);
  return lastChange?.text ? lastChange : undefined;
}

function describeChange({ field, newValue }: TicketFieldChange): string {
  switch (field) {
    case 'description':
      return i18n.t('tickets.timeline.changes.description');
    case 'type':
      return i18n.t('tickets.timeline.changes.type', {
        value: i18n.t(`tickets.types.${newValue as TicketType}`),
      });
    case 'priority':
      return i18n.t('tickets.timeline.changes.priority', {
        value: i18n.t(`tickets.priorities.${newValue as TicketPriority}`),
      });
    case 'scheduledAt':
      return i18n.t('tickets.timeline.changes.scheduledAt', {
        value: newValue ? formatDateTime(newValue) : i18n.t('common.none'),
      });
  }
}

export function describeEntry(entry: TimelineEntry): EntryDescription {
  if (entry.kind === 'status_changed') {
    const status = entry.status ?? 'open';
    return {
      icon: STATUS_ICONS[status],
      tone: TICKET_STATUS_TONES[status],
      title: i18n.t(`tickets.statuses.${status}`),
      text: entry.text,
    };
  }
  return {
    ...KIND_ICONS[entry.kind],
    title: i18n.t(`tickets.timeline.kinds.${entry.kind}`, { name: entry.assigneeName }),
    text: entry.text || entry.changes.map(describeChange).join('\n'),
  };
}
