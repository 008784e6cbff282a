import { compareAvailability, findCurrentJob, getMonthBounds } from './ticketRules';
import { buildTicket } from '../../../test/buildTicket';

const NOW = Date.parse('2027-01-12T03:00:00Z');

describe('findCurrentJob', () => {
  it('prefers a started ticket to an urgent one', () => {
    const startedTicket = buildTicket({ status: 'on_the_way', priority: 'low' });
    const tickets = [buildTicket({ priority: 'high' }), startedTicket];

    expect(findCurrentJob(tickets, NOW)).toBe(startedTicket);
  });

  it('chooses the highest priority when none is started', () => {
    const urgentTicket = buildTicket({ priority: 'high', updatedAt: '2027-01-12T02:00:00Z' });

    expect(findCurrentJob([buildTicket(), urgentTicket], NOW)).toBe(urgentTicket);
  });

  it('chooses the longest waiting ticket of equal priority', () => {
    const olderTicket = buildTicket({ updatedAt: '2027-01-11T02:00:00Z' });

    expect(findCurrentJob([buildTicket(), olderTicket], NOW)).toBe(olderTicket);
  });

  it('prefers a due appointment to an older ticket', () => {
    const olderTicket = buildTicket({ updatedAt: '2027-01-11T02:00:00Z' });
    const appointment = buildTicket({
      updatedAt: '2027-01-12T02:00:00Z',
      scheduledAt: '2027-01-12T03:20:00Z',
    });

    expect(findCurrentJob([olderTicket, appointment], NOW)).toBe(appointment);
  });

  it('does not prefer an appointment that was handed back after its time', () => {
    const olderTicket = buildTicket({ updatedAt: '2027-01-11T02:00:00Z' });
    const appointment = buildTicket({
      updatedAt: '2027-01-12T02:50:00Z',
      scheduledAt: '2027-01-12T02:30:00Z',
    });

    expect(findCurrentJob([appointment, olderTicket], NOW)).toBe(olderTicket);
  });

  it('ignores an appointment that is over an hour away', () => {
    const tickets = [buildTicket({ scheduledAt: '2027-01-12T04:01:00Z' })];

    expect(findCurrentJob(tickets, NOW)).toBeUndefined();
  });
});

it('orders technicians by check-in, then distance, then load', () => {
  const assignees = [
    { id: 'absent', checkedIn: false, distanceM: null, unfinishedTicketCount: 0 },
    { id: 'busy', checkedIn: true, distanceM: null, unfinishedTicketCount: 3 },
    { id: 'idle', checkedIn: true, distanceM: null, unfinishedTicketCount: 0 },
    { id: 'far', checkedIn: true, distanceM: 900, unfinishedTicketCount: 0 },
    { id: 'near', checkedIn: true, distanceM: 100, unfinishedTicketCount: 5 },
  ].map(assignee => ({ ...assignee, displayName: assignee.id, positionAt: null }));

  const orderedIds = assignees.sort(compareAvailability).map(assignee => assignee.id);

  expect(orderedIds).toEqual(['near', 'far', 'idle', 'busy', 'absent']);
});

it('bounds a month by local midnights', () => {
  expect(getMonthBounds('2026-12')).toEqual({
    startAt: new Date(2026, 11, 1).toISOString(),
    endAt: new Date(2027, 0, 1).toISOString(),
  });
});
