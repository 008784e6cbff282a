import { capture, captureLoadingAndError, scrollDown } from '../support/capture';
import { logins, test } from '../support/fixtures';

test('tickets on a new server', async ({ phone }) => {
  await phone.signIn(logins.admin);
  await captureLoadingAndError(phone, 'tickets-list', /\/tickets(\?|$)/, () =>
    phone.openTab('Tickets'),
  );
  await capture(phone, 'tickets-list-empty');
  await phone.tap('New');
  await phone.tap('Create ticket');
  await capture(phone, 'tickets-form-invalid');
  await phone.tap(/^Technician:/);
  await capture(phone, 'tickets-assignees-empty');
});

test('tasks of a new technician', async ({ phone, adminApi }) => {
  await adminApi('POST', '/users', {
    username: logins.technician,
    displayName: 'Agus Pratama',
    role: 'technician',
    password: logins.password,
  });
  await captureLoadingAndError(phone, 'tickets-today', /\/tickets\/active/, async () => {
    await phone.signIn(logins.technician);
    await phone.openTab('Today');
  });
  await capture(phone, 'tickets-today-empty');
  await phone.openTab('Tasks');
  await capture(phone, 'tickets-tasks-empty');
  await phone.choose('History');
  await capture(phone, 'tickets-history-empty');
});

test('a ticket with long names', async ({ phone, adminApi }) => {
  const { id: assigneeId } = await adminApi('POST', '/users', {
    username: logins.technician,
    displayName: 'Raden Mas Muhammad Agus Pratama Wirakusumah Natadiningrat II',
    role: 'technician',
    password: logins.password,
  });
  const plan = { name: 'Home 20', speedMbps: 20, monthlyPrice: 200_000 };
  const { id: planId } = await adminApi('POST', '/plans', plan);
  const name = 'Yayasan Pendidikan Islam Terpadu Nurul Hidayah Sukamaju Raya';
  const { id: subscriberId } = await adminApi('POST', '/subscribers', { name, planId });
  const description = 'Internet mati di ruang guru dan laboratorium sejak hujan deras';
  await adminApi('POST', '/tickets', { subscriberId, assigneeId, type: 'complaint', description });
  await phone.signIn(logins.admin);
  await phone.openTab('Tickets');
  await capture(phone, 'tickets-list-long-names');
  await captureLoadingAndError(phone, 'tickets-detail', /\/tickets\/[^/?]+$/, () =>
    phone.tap(/^Internet mati/),
  );
  await capture(phone, 'tickets-detail-long-names');
});

test.describe('with demo data', () => {
  test.use({ demo: true });

  test('ticket list and form', async ({ phone, adminApi }) => {
    await phone.signIn(logins.admin);
    await phone.openTab('Tickets');
    await capture(phone, 'tickets-list');
    await phone.tap('Filters');
    await capture(phone, 'tickets-filters');
    await phone.tap('Close');
    await phone
      .getButton(/^Assign ticket/)
      .nth(1)
      .click();
    await capture(phone, 'tickets-assignees');
    await phone.tap('Close');
    await phone.search('zzz');
    await phone.expectText('Nothing found');
    await capture(phone, 'tickets-list-no-results');
    await phone.tap('Reset');
    await phone.choose(/^Resolved/);
    await phone.tap('Close several');
    await phone.tap('Select all');
    await capture(phone, 'tickets-list-selection');

    const [ticket] = (await adminApi('GET', '/tickets?status=in_progress&type=complaint')).items;
    await phone.tap('New');
    await phone.tap(/^Subscriber:/);
    await phone.search(ticket.subscriberName);
    await phone.tap(new RegExp(ticket.subscriberName));
    await capture(phone, 'tickets-form');
    await phone.choose('Network');
    await capture(phone, 'tickets-form-router');
  });

  test("an administrator's ticket detail", async ({ phone }) => {
    await phone.signIn(logins.admin);
    await phone.openTab('Tickets');
    await phone.tap(/ago\s*Open/);
    await capture(phone, 'tickets-detail-open');
    await phone.tap('Back');
    await phone.tap(/Not seen yet/);
    await capture(phone, 'tickets-detail-unseen');
    await phone.tap('Edit');
    await capture(phone, 'tickets-form-edit');
    await phone.tap('Close');
    await phone.tap('More actions');
    await phone.tap(/^Cancel ticket/);
    await capture(phone, 'tickets-cancel');
    await phone.tap('Keep');
    await phone.tap('Back');
    await phone.choose(/^Resolved/);
    await phone.expectText('To review');
    await phone.tap(/#\d+.*Resolved/);
    await capture(phone, 'tickets-detail-resolved');
    await scrollDown(phone);
    await capture(phone, 'tickets-detail-timeline');
    await phone.tap('Photo 1');
    await capture(phone, 'tickets-photo-viewer');
    await phone.tap('Close');
    await phone.tap('Reopen');
    await capture(phone, 'tickets-reopen');
    await phone.confirm('Cancel');
    await phone.tap('Close ticket');
    await capture(phone, 'tickets-close');
  });

  test("a technician's tasks", async ({ phone }) => {
    await phone.signIn(logins.technician);
    await phone.openTab('Today');
    await capture(phone, 'tickets-today');
    await phone.openTab('Tasks');
    await capture(phone, 'tickets-tasks');
    await phone.choose('History');
    await capture(phone, 'tickets-history');
    await phone.choose('Active');
    await phone.tap(/#\d+.*On the way/);
    await capture(phone, 'tickets-task');
    await scrollDown(phone);
    await capture(phone, 'tickets-task-site');
  });

  test('an offline step on Today', async ({ phone }) => {
    await phone.signIn(logins.technician);
    await phone.openTab('Today');
    await phone.getButton('Next: In progress').waitFor();
    await phone.setOffline(true);
    await phone.tap('Next: In progress');
    await phone.expectText(/1 change will be sent later/);
    await capture(phone, 'tickets-today-offline');
    await phone.tap('Next: Resolved');
    await phone.tap('Mark as resolved');
    await capture(phone, 'tickets-resolve-invalid');
  });

  test('a reassigned task', async ({ phone, adminApi, server }) => {
    const technicianApi = await server.signIn(logins.technician);
    const [ticket] = (await technicianApi('GET', '/tickets?status=on_the_way')).items;
    const assignees: { id: string }[] = (await adminApi('GET', '/tickets/assignees')).items;
    const colleague = assignees.find(({ id }) => id !== ticket.assigneeId);
    await phone.signIn(logins.technician);
    await phone.openTab('Tasks');
    await phone.tap(/#\d+.*On the way/);
    await adminApi('POST', `/tickets/${ticket.id}/assign`, { assigneeId: colleague?.id });
    await phone.expectText('This ticket is no longer yours');
    await capture(phone, 'tickets-task-reassigned');
  });

  test("a collector's ticket", async ({ phone }) => {
    await phone.signIn(logins.collector);
    await phone.openFromMore('Tickets I opened');
    await capture(phone, 'tickets-opened-empty');
    await phone.tap('New');
    await phone.select('Subscriber', /\d{6}/);
    await phone.fill('Description', 'Kabel kendur di depan rumah');
    await phone.tap(/^Appointment/);
    await phone.tap('OK');
    await capture(phone, 'tickets-form-appointment');
    await phone.tap('Create ticket');
    await phone.expectText(/^Ticket #\d+$/);
    await capture(phone, 'tickets-detail-opened');
  });

  test('an offline visit', async ({ phone }) => {
    await phone.signIn(logins.technician);
    await phone.openTab('Tasks');
    await phone.tap(/#\d+.*On the way/);
    await phone.setOffline(true);
    await phone.tap('Next: In progress');
    await phone.tap('More actions');
    await phone.tap(/^Hand back/);
    await capture(phone, 'tickets-hand-back');
    await phone.tap('Close');
    await capture(phone, 'tickets-task-offline');
    await phone.page.evaluate(() => window.fakeDevice.photos.setNextResult({ status: 'denied' }));
    await phone.tap('Add a photo');
    await phone.tap('Take a photo');
    await phone.getButton('Open settings').waitFor();
    await capture(phone, 'tickets-camera-denied');
    await phone.confirm('Close');
    await phone.tap('Add a photo');
    await phone.tap('Take a photo');
    await phone.tap('Add note');
    await phone.fill('Note', 'Redaman -27 dBm di ODP, konektor kotor.');
    await phone.tap('Save');
    await scrollDown(phone);
    await capture(phone, 'tickets-task-pending');
    await phone.tap('Next: Resolved');
    await phone.page.getByRole('checkbox').first().click();
    await capture(phone, 'tickets-resolve');
  });
});
