import { expect, logins, test as base } from '../support/fixtures';
import type { Phone } from '../support/phone';

const TITLE = 'No internet, red LOS light';
const TICKET_CARD = new RegExp(TITLE);
const RESOLUTION_NOTE = 'Cable joined';
const WORK_STATUSES = ['on_the_way', 'in_progress', 'resolved'];

/** Creates a ticket and moves it on to `status`, as the technician's. Returns its API path. */
type CreateTicket = (status: string, description?: string) => Promise<string>;

const test = base.extend<{ createTicket: CreateTicket }>({
  createTicket: async ({ adminApi, server }, provide) => {
    const technician = await adminApi('POST', '/users', {
      username: logins.technician,
      displayName: 'Agus Pratama',
      role: 'technician',
      phone: '081234567890',
      password: logins.password,
    });
    const plan = await adminApi('POST', '/plans', {
      name: 'Home 20',
      speedMbps: 20,
      monthlyPrice: 200_000,
    });
    const subscriber = await adminApi('POST', '/subscribers', {
      name: 'Siti Rahayu',
      address: 'Jl. Melati No. 12',
      planId: plan.id,
    });
    const technicianApi = await server.signIn(logins.technician);

    async function createTicket(status: string, description = TITLE) {
      const { id } = await adminApi('POST', '/tickets', {
        subscriberId: subscriber.id,
        type: 'complaint',
        description,
        assigneeId: status === 'open' ? null : technician.id,
      });
      const stepCount = WORK_STATUSES.indexOf(status === 'closed' ? 'resolved' : status) + 1;
      for (const step of WORK_STATUSES.slice(0, stepCount)) {
        const body = { status: step, resolutionNote: RESOLUTION_NOTE };
        await technicianApi('POST', `/tickets/${id}/status`, body);
      }
      if (status === 'closed') await adminApi('POST', `/tickets/${id}/status`, { status });
      return `/tickets/${id}`;
    }

    await provide(createTicket);
  },
});

async function openTask(phone: Phone) {
  await phone.signIn(logins.technician);
  await phone.openTab('Tasks');
  await phone.tap(TICKET_CARD);
}

test('acceptance check 3: a ticket moves through its states', async ({
  openPhone,
  createTicket,
  adminApi,
}) => {
  const ticketPath = await createTicket('open');
  const [administrator, technician] = [await openPhone(), await openPhone()];
  await administrator.signIn(logins.admin);
  await technician.signIn(logins.technician);
  await technician.openTab('Today');

  await administrator.openTab('Tickets');
  await administrator.expectAccessible();
  await administrator.tap(/^Assign ticket/);
  await administrator.tap(/Agus Pratama/);
  await expect(administrator.getButton(/Assigned.*Not seen yet/)).toBeVisible();
  await technician.tap('Next: On the way');
  await technician.tap('Next: In progress');
  await technician.expectAccessible();
  await technician.tap('Next: Resolved');
  await technician.fill('Resolution note', RESOLUTION_NOTE);
  await technician.tap('Mark as resolved');

  await expect(administrator.getButton(new RegExp(`${TITLE}.*Resolved`))).toBeVisible();
  await expect
    .poll(() => administrator.page.evaluate(() => window.fakeDevice.notifications.getShown()))
    .toContainEqual(expect.objectContaining({ title: expect.stringMatching(/was resolved$/) }));
  expect(await adminApi('GET', ticketPath)).toMatchObject({
    status: 'resolved',
    resolutionNote: RESOLUTION_NOTE,
  });
});

test('acceptance check 4: resolving without a note is refused', async ({
  phone,
  createTicket,
  adminApi,
}) => {
  const ticketPath = await createTicket('in_progress');
  await openTask(phone);
  await phone.expectAccessible();

  await phone.tap('Next: Resolved');
  await phone.tap('Mark as resolved');

  await phone.expectText('Fill this in');
  await phone.tap('Close');
  await expect(phone.getButton('Next: Resolved')).toBeVisible();
  expect((await adminApi('GET', ticketPath)).status).toBe('in_progress');
});

test('a note being typed survives the cancellation of its ticket', async ({
  phone,
  createTicket,
  adminApi,
}) => {
  const ticketPath = await createTicket('in_progress');
  await openTask(phone);
  await phone.tap('Add note');
  await phone.fill('Note', 'Splitter is wet');

  await adminApi('POST', `${ticketPath}/status`, { status: 'cancelled' });

  await expect(phone.page.getByText('Cancelled', { exact: true }).first()).toBeAttached();
  await expect(phone.getInput('Note')).toHaveValue('Splitter is wet');
});

test.describe('around the end of a month', () => {
  test.use({ startTime: '2027-01-30T09:00:00+07:00' });

  test("acceptance check 5: the history lists one month's tickets, newest first", async ({
    openPhone,
    createTicket,
    server,
  }) => {
    await createTicket('closed', 'Older January task');
    await server.setTime('2027-01-31T23:30:00+07:00');
    await createTicket('closed', 'Newer January task');
    await server.setTime('2027-02-01T00:30:00+07:00');
    await createTicket('closed', 'February task');
    const phone = await openPhone();
    await phone.signIn(logins.technician);
    await phone.openTab('Tasks');
    await phone.choose('History');
    await expect(phone.getButton(/Siti Rahayu/)).toHaveText([/February task/]);

    await phone.tap('Previous month');

    await expect(phone.getButton(/Siti Rahayu/)).toHaveText([/Newer January/, /Older January/]);
  });
});

test('acceptance check 10: an offline status change is pending until the phone reconnects', async ({
  phone,
  createTicket,
  adminApi,
}) => {
  const ticketPath = await createTicket('assigned');
  await openTask(phone);
  await phone.setOffline(true);

  await phone.tap('Next: On the way');

  await phone.expectText('Pending');
  expect((await adminApi('GET', ticketPath)).status).toBe('assigned');
  await phone.setOffline(false);
  await expect(phone.getText('Pending')).toHaveCount(0);
  await expect(phone.getButton('Next: In progress')).toBeVisible();
  expect((await adminApi('GET', ticketPath)).status).toBe('on_the_way');
});

test("an offline visit's photo, note, pin and hand-back survive a restart", async ({
  phone,
  createTicket,
  adminApi,
}) => {
  const ticketPath = await createTicket('in_progress');
  await openTask(phone);
  await phone.setOffline(true);

  await phone.tap('Add a photo');
  await phone.tap('Take a photo');
  await phone.expectText('1 of 5');
  await phone.tap('Add note');
  await phone.fill('Note', 'The gate is locked');
  await phone.tap('Save');
  await phone.tap(/^Set the pin/);
  await phone.fill('Coordinates or maps link', '-6.9312, 107.7178');
  await phone.tap('Save pin');
  await phone.tap('More actions');
  await phone.tap(/^Hand back/);
  await phone.page.getByRole('checkbox', { name: 'Nobody at home' }).click();
  await phone.tap('Hand back');
  await phone.expectText('Handed back: Nobody at home');
  await phone.launch();
  await phone.openTab('Tasks');
  await phone.tap(TICKET_CARD);
  await phone.expectText('The gate is locked');
  await phone.setOffline(false);

  await expect
    .poll(() => adminApi('GET', ticketPath))
    .toMatchObject({
      status: 'assigned',
      photoUrls: [expect.any(String)],
      subscriber: { lat: -6.9312, lng: 107.7178 },
      timeline: expect.arrayContaining([expect.objectContaining({ text: 'The gate is locked' })]),
    });
});

test('several resolved tickets are closed at once', async ({ phone, createTicket, adminApi }) => {
  await createTicket('resolved', 'First job');
  await createTicket('resolved', 'Second job');
  await createTicket('resolved', 'Third job');
  await phone.signIn(logins.admin);
  await phone.openTab('Tickets');
  await phone.choose('Resolved 3');

  await phone.tap('Close several');
  await phone.tap('Select all');
  await phone.page.getByRole('checkbox', { name: /Second job/ }).click();
  await phone.tap('Close 2 tickets');
  await phone.confirm('Close 2 tickets');

  await expect(phone.getButton(/Siti Rahayu/)).toHaveText([/Second job/]);
  expect((await adminApi('GET', '/tickets?status=closed')).items).toHaveLength(2);
});

test('a full selection is cleared at once', async ({ phone, createTicket }) => {
  await createTicket('resolved');
  await phone.signIn(logins.admin);
  await phone.openTab('Tickets');
  await phone.choose('Resolved 1');
  await phone.tap('Close several');
  await phone.tap('Select all');

  await phone.tap('Select none');

  await phone.expectText('0 selected');
});

test('a banner does not move the next step on a small phone', async ({ phone, createTicket }) => {
  await createTicket('in_progress');
  await phone.page.setViewportSize({ width: 360, height: 640 });
  await phone.signIn(logins.technician);
  await phone.openTab('Today');
  const button = phone.getButton('Next: Resolved');
  const expectedBox = await button.boundingBox();

  await phone.setOffline(true);

  await phone.expectText(/^You are offline/);
  expect(await button.boundingBox()).toEqual(expectedBox);
});

test('a technician opens a ticket while offline', async ({ phone, createTicket, adminApi }) => {
  await createTicket('in_progress');
  await openTask(phone);
  await phone.setOffline(true);

  await phone.tap('More actions');
  await phone.tap(/^New ticket/);
  await phone.fill('Description', 'The pole is leaning');
  await phone.tap('Create ticket');
  await phone.expectText(/^Saved on this phone/);
  await phone.setOffline(false);

  await expect
    .poll(async () => (await adminApi('GET', '/tickets?status=open')).items)
    .toMatchObject([{ title: 'The pole is leaning', subscriberName: 'Siti Rahayu' }]);
});

test('an open task says when it is reassigned', async ({ phone, createTicket, adminApi }) => {
  const ticketPath = await createTicket('on_the_way');
  const colleague = await adminApi('POST', '/users', {
    username: 'budi',
    displayName: 'Budi Santoso',
    role: 'technician',
    password: logins.password,
  });
  await openTask(phone);

  await adminApi('POST', `${ticketPath}/assign`, { assigneeId: colleague.id });

  await phone.expectText('This ticket is no longer yours');
});

test('a double tap takes one step', async ({ phone, createTicket }) => {
  await createTicket('assigned');
  await openTask(phone);
  await phone.setOffline(true);

  await phone.getButton(/^Next:/).dblclick({ delay: 50 });

  await expect(phone.getButton('Next: In progress')).toBeEnabled();
  await phone.expectText('You are offline. 1 change will be sent later.');
});

test('the age of a ticket advances while its list is open', async ({ phone, createTicket }) => {
  await createTicket('assigned');
  await phone.signIn(logins.admin);
  await phone.openTab('Tickets');
  await phone.getButton(/No internet/).waitFor();
  // A refetch must not be what renders the list again.
  await phone.page.route('**/tickets?*', () => {});

  await phone.page.clock.fastForward('02:30:00');

  await expect(phone.getButton(/No internet.*2 h ago/)).toBeVisible();
});
