import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildStaffLocations } from '../../test/attendance/buildStaffLocations';
import { buildTicket } from '../../test/buildTicket';
import { createPage } from '../../test/fakeApi';
import { fill, press, renderApp } from '../../test/renderApp';

let listeners: (() => boolean | null | undefined)[];

beforeEach(() => {
  listeners = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.push(listener);
    return { remove: () => void (listeners = listeners.filter(other => other !== listener)) };
  });
});
afterEach(() => jest.restoreAllMocks());

/** As on Android, the newest listener runs first, and one that returns true ends the event. */
async function pressBack() {
  await act(async () => void [...listeners].reverse().some(listener => listener()));
}

function getHeading(name: string | RegExp) {
  return screen.queryByRole('heading', { name });
}

async function startSubscriberSelection() {
  const app = await renderApp({ role: 'admin' });
  await press('Subscribers', 'tab');
  await press('More actions');
  await press(/Select several/);
  await screen.findByText('0 selected');
  return app;
}

async function openTask(ticket = buildTicket()) {
  await renderApp({
    role: 'technician',
    handlers: {
      'GET /tickets/active': { items: [ticket] },
      [`GET /tickets/${ticket.id}`]: ticket,
    },
  });
  await press(/No internet/);
}

describe('a selection', () => {
  it('of subscribers ends, and its list stays', async () => {
    await startSubscriberSelection();

    await pressBack();

    expect(getHeading('Subscribers')).toBeVisible();
  });

  it('of tickets ends, and its list stays', async () => {
    const tickets = createPage([buildTicket({ status: 'resolved' })]);
    await renderApp({ role: 'admin', handlers: { 'GET /tickets': tickets } });
    await press('Tickets', 'tab');
    await press(/^Resolved/, 'radio');
    await press('Close several');

    await pressBack();

    expect(screen.getByRole('button', { name: 'Close several' })).toBeVisible();
  });

  it('of invoices ends, and its list stays', async () => {
    await renderApp({ role: 'admin' });
    await press('More', 'tab');
    await press(/^Invoices/);
    await press('More actions');
    await press(/Select invoices to reassign/);

    await pressBack();

    expect(getHeading('Invoices')).toBeVisible();
  });

  it('of a person on the staff map ends, and the map stays', async () => {
    const handlers = { 'GET /staff-locations': buildStaffLocations(['Rina Wulandari']) };
    await renderApp({ role: 'admin', handlers });
    await press('Staff map', 'tab');
    await press('Rina Wulandari: Live');

    await pressBack();

    expect(screen.queryByText('Rina Wulandari')).toBeNull();
    expect(getHeading('Staff map')).toBeVisible();
  });

  it('outlasts a sheet that was open when a notification covered its screen', async () => {
    const { device } = await startSubscriberSelection();
    await press('Filters');
    await act(async () => device.notifications.emitPress({ userId: 'admin-1', type: 'list' }));
    await pressBack();
    await screen.findByRole('heading', { name: 'Filters' });

    await pressBack();

    expect(getHeading('0 selected')).toBeVisible();
  });
});

describe('an overlay', () => {
  it('closes a picker and leaves the sheet below it', async () => {
    await renderApp({ role: 'admin' });
    await press('Tickets', 'tab');
    await press('Filters');
    await press(/^Technician:/);

    await pressBack();

    expect(getHeading('Filters')).toBeOnTheScreen();
  });

  it('closes the photo viewer and leaves its ticket', async () => {
    const photo = {
      id: 'p1',
      url: '/uploads/p1.jpg',
      addedBy: 'technician-1',
      createdAt: '2027-01-12T02:00:00Z',
    };
    await openTask(buildTicket({ photos: [photo] }));
    await press(/Photo 1/);

    await pressBack();

    expect(getHeading('Ticket #1042')).toBeVisible();
  });

  it("asks before it discards a sheet's text", async () => {
    await openTask(buildTicket({ status: 'in_progress' }));
    await press('Next: Resolved');
    await fill('Resolution note', 'Replaced the cable');

    await pressBack();

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });

  it('cancels a dialog and leaves the text below it', async () => {
    await openTask(buildTicket({ status: 'in_progress' }));
    await press('Next: Resolved');
    await fill('Resolution note', 'Replaced the cable');
    await press('Close');

    await pressBack();

    expect(screen.getByLabelText('Resolution note')).toHaveDisplayValue('Replaced the cable');
  });
});
