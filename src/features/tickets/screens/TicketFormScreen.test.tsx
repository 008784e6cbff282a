import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildTicket } from '../../../../test/buildTicket';
import { createErrorResponse, createPage } from '../../../../test/fakeApi';
import { fill, press, renderApp } from '../../../../test/renderApp';

async function openForm() {
  const app = await renderApp({
    role: 'admin',
    handlers: {
      'GET /tickets': createPage([]),
      'GET /routers': createPage([{ id: 'router-1', name: 'Cibiru tower', host: '127.0.0.1' }]),
      'GET /subscribers': createPage([{ id: 'subscriber-1', name: 'Siti', status: 'isolated' }]),
      'GET /tickets/warnings': { subscriberStatus: 'isolated', unfinishedTicketNumbers: [7, 9] },
      'POST /tickets': buildTicket(),
    },
  });
  await press('Tickets', 'tab');
  await press('New');
  return app;
}

async function chooseSubscriber() {
  await press(/^Subscriber:/);
  await press(/Siti/);
}

it('requires a subscriber', async () => {
  await openForm();

  await press('Create ticket');

  expect(await screen.findByText('Choose one')).toBeOnTheScreen();
});

it('warns about an isolated subscriber', async () => {
  await openForm();

  await chooseSubscriber();

  expect(await screen.findByText(/^This subscriber is isolated/)).toBeOnTheScreen();
});

it("warns about a subscriber's unfinished tickets", async () => {
  await openForm();

  await chooseSubscriber();

  expect(await screen.findByText(/2 unfinished tickets: #7, #9/)).toBeOnTheScreen();
});

it("sends a router's ticket as maintenance, without the subscriber chosen before", async () => {
  const { fakeApi } = await openForm();
  await chooseSubscriber();

  await press('Network', 'radio');
  await press(/^Router:/);
  await press(/Cibiru tower/);
  await fill('Description', 'Fibre cut');
  await press('Create ticket');

  await screen.findByText('Ticket #1042 created');
  expect(fakeApi.listRequests('POST /tickets')[0].body).toEqual({
    routerId: 'router-1',
    type: 'maintenance',
    priority: 'normal',
    description: 'Fibre cut',
    assigneeId: null,
    scheduledAt: null,
  });
});

it("opens a technician's new ticket once the server has it", async () => {
  const ticket = buildTicket({ status: 'open', assigneeId: null, assigneeName: null });
  await renderApp({
    role: 'technician',
    handlers: {
      'GET /subscribers': createPage([{ id: 'subscriber-1', name: 'Siti', status: 'active' }]),
      'POST /tickets': ticket,
      'GET /tickets/ticket-1': ticket,
    },
  });
  await press('Tasks', 'tab');
  await press('More actions');
  await press(/^New ticket/);
  await chooseSubscriber();
  await fill('Description', 'No internet');

  await press('Create ticket');

  expect(await screen.findByRole('heading', { name: 'Ticket #1042' })).toBeOnTheScreen();
});

describe('closing the form while its request is running', () => {
  async function submitAndClose() {
    const { fakeApi } = await openForm();
    let respond: (response: object) => void = () => {};
    const response = new Promise<object>(resolve => (respond = resolve));
    fakeApi.handlers['POST /tickets'] = () => response;
    await chooseSubscriber();
    await fill('Description', 'No internet');
    fireEvent.press(screen.getByRole('button', { name: 'Create ticket' }));
    await waitFor(() => expect(fakeApi.listRequests('POST /tickets')).toHaveLength(1));
    await press('Close');
    return respond;
  }

  it('keeps the tabs when the ticket is created', async () => {
    const respond = await submitAndClose();

    respond(buildTicket());

    await screen.findByText('Ticket #1042 created');
    expect(screen.getByRole('tab', { name: 'Tickets' })).toBeOnTheScreen();
  });

  it('shows a refusal as a toast', async () => {
    const respond = await submitAndClose();

    respond(createErrorResponse(422, 'invalid_assignee'));

    expect(await screen.findByText(/no longer an active technician/)).toBeOnTheScreen();
  });
});
