import { buildPaymentPayload } from '../../test/billing/builders';
import { expect, logins, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { seedQueue } from '../support/queue';
import type { ApiCall } from '../support/server';

async function createUser(adminApi: ApiCall, username: string, role: string) {
  const body = { username, displayName: username, role, password: logins.password };
  await adminApi('POST', '/users', body);
  const { items } = await adminApi('GET', `/users?search=${username}`);
  return items[0];
}

async function createSubscriber(adminApi: ApiCall) {
  const plan = await adminApi('POST', '/plans', {
    name: 'Home',
    speedMbps: 20,
    monthlyPrice: 200_000,
  });
  return adminApi('POST', '/subscribers', { name: 'Siti Rahayu', planId: plan.id });
}

async function createTicket(adminApi: ApiCall, assigneeId: string) {
  const subscriber = await createSubscriber(adminApi);
  const ticket = await adminApi('POST', '/tickets', {
    subscriberId: subscriber.id,
    type: 'complaint',
    description: 'No internet',
    assigneeId,
  });
  return { ticketId: ticket.id, ticketNumber: ticket.number, ticketTitle: ticket.title };
}

async function signInOffline(phone: Phone, username: string) {
  await phone.signIn(username);
  await phone.setOffline(true);
}

function listShownNotifications(phone: Phone) {
  return phone.page.evaluate(() => window.fakeDevice.notifications.getShown());
}

test('work stored before a restart is recorded once, although a response is lost', async ({
  phone,
  adminApi,
}) => {
  const technician = await createUser(adminApi, 'agus', 'technician');
  const ticket = await createTicket(adminApi, technician.id);
  await signInOffline(phone, 'agus');
  await seedQueue(phone, [
    { kind: 'ticketStatus', payload: { ...ticket, status: 'on_the_way' } },
    { kind: 'ticketNote', payload: { ...ticket, text: 'Gate was locked' } },
    { kind: 'ticketPhoto', payload: ticket, hasPhoto: true },
  ]);
  await phone.openFromMore('Pending sync');
  await phone.expectText('You are offline. 3 changes will be sent later.');
  await phone.page.route(/\/notes$/, route => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await phone.setOffline(false);

  await phone.expectText('Everything is sent');
  const { timeline } = await adminApi('GET', `/tickets/${ticket.ticketId}`);
  expect(timeline.map(event => event.kind).sort()).toEqual([
    'assigned',
    'created',
    'note_added',
    'photo_added',
    'status_changed',
  ]);
});

test('a change to a ticket that was cancelled meanwhile is listed as not sent', async ({
  phone,
  adminApi,
}) => {
  const technician = await createUser(adminApi, 'agus', 'technician');
  const ticket = await createTicket(adminApi, technician.id);
  await signInOffline(phone, 'agus');
  await seedQueue(phone, [{ kind: 'ticketStatus', payload: { ...ticket, status: 'on_the_way' } }]);
  await adminApi('POST', `/tickets/${ticket.ticketId}/status`, {
    status: 'cancelled',
    reason: 'Fixed by phone',
  });
  await phone.openFromMore('Pending sync');

  await phone.setOffline(false);

  await phone.expectText('Not sent');
  await expect(phone.page.getByRole('alert')).toContainText('cancelled');
  await phone.expectAccessible();
});

test('cash for an invoice that was also paid at the office is reported to it', async ({
  phone,
  adminApi,
}) => {
  const collector = await createUser(adminApi, 'rina', 'collector');
  const subscriber = await createSubscriber(adminApi);
  const invoice = await adminApi('POST', '/invoices', {
    subscriberId: subscriber.id,
    amount: 200_000,
    collectorId: collector.id,
  });
  const payment = { invoiceId: invoice.id, amount: 200_000, method: 'cash' };
  await signInOffline(phone, 'rina');
  await seedQueue(phone, [
    { kind: 'payment', payload: buildPaymentPayload(200_000, subscriber, invoice) },
  ]);
  await adminApi('POST', '/payments', payment);

  await phone.setOffline(false);

  await expect
    .poll(async () => (await adminApi('GET', '/unapplied-payments')).items)
    .toMatchObject([{ amount: 200_000 }]);
});

test('an assignment reaches the technician live, and a press opens the ticket', async ({
  phone,
  adminApi,
}) => {
  const technician = await createUser(adminApi, 'agus', 'technician');
  const connection = phone.page
    .waitForEvent('websocket')
    .then(socket => socket.waitForEvent('framereceived'));
  await phone.signIn('agus');
  await connection;

  const ticket = await createTicket(adminApi, technician.id);

  await expect(phone.getButton('Notifications, 1 unread')).toBeVisible();
  const [notification] = await listShownNotifications(phone);
  expect(notification.title).toBe(`Ticket #${ticket.ticketNumber} is assigned to you`);
  await phone.page.evaluate(id => window.fakeDevice.notifications.press(id), notification.id);
  await phone.expectText(`Ticket #${ticket.ticketNumber}`);
});

test('an assignment made while the phone was offline is shown on reconnect', async ({
  phone,
  adminApi,
}) => {
  const technician = await createUser(adminApi, 'agus', 'technician');
  await phone.signIn('agus');
  await expect
    .poll(() =>
      phone.page.evaluate(async () => (await window.runtime).store.getState().notifications.cursor),
    )
    .not.toBeNull();
  await phone.setOffline(true);
  await createTicket(adminApi, technician.id);

  await phone.setOffline(false);

  await expect.poll(() => listShownNotifications(phone)).toHaveLength(1);
  await phone.tap('Notifications, 1 unread');
  await phone.expectText(/is assigned to you/);
  await phone.expectAccessible();
});
