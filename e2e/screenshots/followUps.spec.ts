import { advanceClocks, createTechnician } from '../support/attendance';
import { createDebtor } from '../support/billing';
import { capture } from '../support/capture';
import { logins, test } from '../support/fixtures';

test('invoices without a collector', async ({ phone, adminApi }) => {
  await adminApi('PATCH', '/settings', { companyName: 'Sukamaju Net' });
  await createDebtor(adminApi, ['2026-12', '2027-01'], { collectorId: null });
  await phone.signIn(logins.admin);
  await capture(phone, 'dashboard-no-collector');
  await phone.tap(/^2 invoices have no collector/);
  await capture(phone, 'billing-no-collector');
  await phone.tap('Assign collector');
  await phone.select('To collector', /Rina Wulandari/);
  await capture(phone, 'billing-no-collector-assign');
  await phone.confirm('Reassign');
  await phone.expectText('Every unpaid invoice has a collector');
  await capture(phone, 'billing-no-collector-done');
});

test('collector of one invoice', async ({ phone, adminApi }) => {
  await createDebtor(adminApi, ['2027-01'], { collectorId: null });
  await phone.signIn(logins.admin);
  await phone.tap(/^1 invoice has no collector/);
  await phone.tap(/Siti Rahayu/);
  await phone.tap('More actions');
  await phone.tap('Change collector');
  await capture(phone, 'billing-collector-picker');
});

test('handed-back ticket', async ({ phone, server, adminApi }) => {
  await adminApi('PATCH', '/settings', { companyName: 'Sukamaju Net' });
  const { subscriber } = await createDebtor(adminApi);
  const technician = await createTechnician(adminApi);
  const ticket = await adminApi('POST', '/tickets', {
    subscriberId: subscriber.id,
    type: 'installation',
    priority: 'high',
    description: 'Pasang ONT baru',
    assigneeId: technician.id,
  });
  const technicianApi = await server.signIn(logins.technician);
  const statusPath = `/tickets/${ticket.id}/status`;
  await technicianApi('POST', statusPath, { status: 'on_the_way' });
  await advanceClocks(server, phone, 1800);
  await technicianApi('POST', statusPath, { status: 'assigned', reason: 'Rumah kosong' });
  await phone.signIn(logins.admin);
  await capture(phone, 'dashboard-handed-back');
  await phone.tap(/^1 ticket was handed back/);
  await capture(phone, 'tickets-handed-back');
});
