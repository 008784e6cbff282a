import { describeNotification } from './describeNotification';
import { getNotificationTarget } from './notificationTarget';
import { buildNotification } from '../../../test/sync/buildNotification';

const ROUTER = { ticketId: null, routerId: 'r1', routerName: 'Cibiru', subscriberCount: 40 };

it.each([
  ['ticket_status_changed', { ticketEventKind: 'reopened' }, 'Ticket #12 was reopened'],
  ['ticket_status_changed', { ticketEventKind: 'handed_back' }, 'Ticket #12 was handed back'],
  ['ticket_status_changed', { ticketStatus: 'resolved' }, 'Ticket #12 was resolved'],
  ['ticket_status_changed', { ticketStatus: 'open' }, 'Ticket #12 needs a technician'],
  ['router_offline', ROUTER, 'Cibiru is offline'],
])('describes %s with %j to an administrator', (kind, content, expectedTitle) => {
  const { title } = describeNotification(buildNotification(1, kind, content), 'admin');

  expect(title).toBe(expectedTitle);
});

it.each([
  ['admin', 'router_offline', ROUTER, { type: 'router', id: 'r1' }],
  ['admin', 'isolation_run_held', { ticketId: null }, { type: 'isolation' }],
  ['technician', 'ticket_assigned', {}, { type: 'ticket', id: 't1' }],
  ['technician', 'ticket_unassigned', {}, { type: 'list' }],
])('opens what the %s may see for %s', (role, kind, content, expectedTarget) => {
  const target = getNotificationTarget(buildNotification(1, kind, content), { id: 'u1', role });

  expect(target).toMatchObject(expectedTarget);
});
