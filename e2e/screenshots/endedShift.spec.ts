import { createTechnician, OFFICE_POSITION } from '../support/attendance';
import { createDebtor } from '../support/billing';
import { capture } from '../support/capture';
import { logins, test } from '../support/fixtures';

const AFTER_SHIFT_TIME = '2027-01-12T21:30:00+07:00';

test.use({ startTime: '2027-01-12T07:30:00+07:00' });

test('Today after an automatic check-out', async ({ openPhone, server, adminApi }) => {
  await createTechnician(adminApi);
  const technicianApi = await server.signIn(logins.technician);
  await technicianApi('POST', '/attendance/check-in', OFFICE_POSITION);
  await server.setTime(AFTER_SHIFT_TIME);
  await server.call('POST', '/dev/jobs');
  const phone = await openPhone();
  await phone.signIn(logins.technician);
  await phone.expectText(/^Closed automatically/);
  await capture(phone, 'attendance-today-closed-automatically');
});

test('Today after a missed shift', async ({ openPhone, server, adminApi }) => {
  await createDebtor(adminApi);
  await server.setTime(AFTER_SHIFT_TIME);
  await server.call('POST', '/dev/jobs');
  const phone = await openPhone();
  await phone.signIn(logins.collector);
  await phone.expectText('Shift ended without a check-in');
  await capture(phone, 'attendance-today-missed-shift');
});
