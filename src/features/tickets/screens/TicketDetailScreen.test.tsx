import { screen, waitFor } from '@testing-library/react-native';

import type { TicketDetail } from '@/services/api';
import { selectPendingActions } from '@/services/sync';

import { buildTicket } from '../../../../test/buildTicket';
import { createPage } from '../../../../test/fakeApi';
import { fill, press, renderApp } from '../../../../test/renderApp';

const COUNTS = { toDoCount: 1, resolvedTodayCount: 0, resolvedThisMonthCount: 0 };

function buildPhoto(id: string, addedBy = 'technician-1') {
  return { id, url: `/uploads/${id}.jpg`, addedBy, createdAt: '2027-01-12T02:00:00Z' };
}

/** No write reaches the server, so queued actions stay pending. */
async function openAsTechnician(overrides: Partial<TicketDetail>) {
  const handlers = {
    'GET /tickets/active': { ...COUNTS, items: [buildTicket(overrides)] },
    'GET /notifications/unread-count': { unreadCount: 1 },
  };
  const app = await renderApp({ role: 'technician', handlers });
  await press(/No internet/);
  await screen.findByText('Ticket #1042');
  return app;
}

async function openAsAdministrator(overrides: Partial<TicketDetail>) {
  const ticket = buildTicket(overrides);
  const app = await renderApp({
    role: 'admin',
    handlers: {
      'GET /tickets': createPage([ticket]),
      'GET /tickets/ticket-1': ticket,
      'PATCH /tickets/ticket-1': ticket,
      'POST /tickets/ticket-1/status': ticket,
    },
  });
  await press('Tickets', 'tab');
  await press(/No internet/);
  await screen.findByText('Ticket #1042');
  return app;
}

describe('for the assignee', () => {
  it('reports an unseen ticket as seen', async () => {
    const { fakeApi } = await openAsTechnician({ seenAt: null });

    await waitFor(() =>
      expect(fakeApi.listRequests('POST /tickets/ticket-1/seen')).toHaveLength(1),
    );
  });

  it("marks the ticket's notifications as read", async () => {
    const { fakeApi } = await openAsTechnician({});

    await waitFor(() => {
      const [request] = fakeApi.listRequests('POST /notifications/read-all');
      expect(request?.query.get('ticketId')).toBe('ticket-1');
    });
  });

  it('refuses a resolution note of nine characters after trimming', async () => {
    const { store } = await openAsTechnician({ status: 'in_progress' });

    await press('Next: Resolved');
    await fill('Resolution note', '  All fixed  ');
    await press('Mark as resolved');

    await screen.findByText('Enter at least 10 characters');
    expect(selectPendingActions(store.getState())).toEqual([]);
  });

  it('counts a pending photo towards the limit of five', async () => {
    await openAsTechnician({ photos: ['a', 'b', 'c', 'd'].map(id => buildPhoto(id)) });

    await press('Add a photo');
    await press('Take a photo');

    await screen.findByText('5 of 5');
    expect(screen.queryByRole('button', { name: 'Add a photo' })).toBeNull();
  });

  it('removes a pending photo from the queue', async () => {
    const { store } = await openAsTechnician({});
    await press('Add a photo');
    await press('Take a photo');

    await press('Photo 1');
    await press('Delete');
    await press('Remove');

    await screen.findByText('0 of 5');
    expect(selectPendingActions(store.getState())).toEqual([]);
  });

  it("does not offer to delete another user's photo", async () => {
    await openAsTechnician({ photos: [buildPhoto('a'), buildPhoto('b', 'admin-1')] });
    await press('Photo 1');
    await screen.findByRole('button', { name: 'Delete' });

    await press('Next photo');

    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });
});

describe('for an administrator', () => {
  it('offers a prefilled WhatsApp message while the ticket is unseen', async () => {
    const { device } = await openAsAdministrator({ seenAt: null });
    const openUrl = jest.spyOn(device.links, 'openUrl');

    await press('Tell on WhatsApp');

    expect(decodeURIComponent(openUrl.mock.calls[0][0])).toContain(
      'https://wa.me/6281234567890?text=Agus Pratama, ticket #1042 is assigned to you: No internet',
    );
  });

  it('reopens a resolved ticket with a reason', async () => {
    const { fakeApi } = await openAsAdministrator({ status: 'resolved' });

    await press('Reopen');
    await fill('Reason', 'Still offline');
    await press('Reopen');

    await screen.findByText('Ticket #1042 reopened');
    expect(fakeApi.listRequests('POST /tickets/ticket-1/status')[0].body).toEqual({
      status: 'assigned',
      reason: 'Still offline',
    });
  });

  it('sends only the edited field', async () => {
    const { fakeApi } = await openAsAdministrator({ scheduledAt: '2027-01-13T03:00:30Z' });

    await press('Edit');
    await press('High', 'radio');
    await press('Save');

    await screen.findByText('Ticket saved');
    expect(fakeApi.listRequests('PATCH /tickets/ticket-1')[0].body).toEqual({ priority: 'high' });
  });

  it('removes an appointment', async () => {
    const { fakeApi } = await openAsAdministrator({ scheduledAt: '2027-01-13T03:00:00Z' });

    await press('Edit');
    await press('Clear Appointment');
    await press('Save');

    await screen.findByText('Ticket saved');
    expect(fakeApi.listRequests('PATCH /tickets/ticket-1')[0].body).toEqual({ scheduledAt: null });
  });

  it('offers no change to a closed ticket', async () => {
    await openAsAdministrator({ status: 'closed' });

    expect(
      screen.queryByRole('button', { name: /Edit|Add|Reopen|Reassign|More actions/ }),
    ).toBeNull();
  });
});
