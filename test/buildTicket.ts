import type { TicketDetail } from '@/services/api';

/** A complaint that is assigned to the technician of `buildUser`, who has seen it. */
export function buildTicket(overrides: Partial<TicketDetail> = {}): TicketDetail {
  const createdAt = '2027-01-12T01:00:00Z';
  return {
    id: 'ticket-1',
    number: 1042,
    title: 'No internet',
    description: 'No internet',
    type: 'complaint',
    priority: 'normal',
    status: 'assigned',
    subscriberId: 'subscriber-1',
    subscriberName: 'Siti Rahayu',
    subscriber: null,
    routerId: null,
    routerName: null,
    assigneeId: 'technician-1',
    assigneeName: 'Agus Pratama',
    assigneePhone: '+6281234567890',
    createdBy: 'admin-1',
    createdByName: 'Dewi Lestari',
    createdAt,
    updatedAt: createdAt,
    assignedAt: createdAt,
    handedBack: false,
    seenAt: createdAt,
    scheduledAt: null,
    resolvedAt: null,
    resolutionNote: '',
    timeToResolveSec: null,
    photoUrls: [],
    photos: [],
    timeline: [],
    ...overrides,
  };
}
