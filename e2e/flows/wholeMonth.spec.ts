/** One company's first month, through the screens of three phones that stay signed in. */
import { pickDateOrTime } from '../support/attendance';
import { expectTotals, getOpenedUrls } from '../support/billing';
import { expect, logins, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import type { Server } from '../support/server';
import { submitPlan, submitStaffAccount } from '../support/setup';
import { buildCsvFile, pickFile } from '../support/subscriberImport';

const TEST_TIMEOUT_MS = 480_000;
const SUBSCRIBER_CSV = `Nama,No WA,Paket,Router,Username PPPoE,Tunggakan
Bambang Wijaya,081234567891,Home 20,Core,bambang,100000
Dian Permata,081234567892,Home 20,Core,dian,
Eko Saputra,081234567893,Home 20,Core,eko,`;

interface Company {
  server: Server;
  router: { host: string; port: number; apiUser: string; apiPassword: string };
  administrator: Phone;
  technician: Phone;
  collector: Phone;
}

async function waitUntilIdle({ page }: Phone) {
  const countRequests = () =>
    page.evaluate(async () => {
      const { api, queue } = (await window.runtime).store.getState();
      const entries = [...Object.values(api.queries), ...(queue.stored?.actions ?? [])];
      return entries.filter(entry => entry?.status === 'pending').length;
    });
  await expect.poll(countRequests).toBe(0);
}

/** Sets every clock without firing timers, which would time out a running request. */
async function setClocks({ server, administrator, technician, collector }: Company, time: string) {
  const isoTime = `${time}+07:00`;
  const phones = [administrator, technician, collector];
  await server.setTime(isoTime);
  await Promise.all(phones.map(phone => phone.page.clock.setSystemTime(isoTime)));
}

/** Moves to `time` and runs the server's jobs, while the apps are in the background. */
async function advanceTo(company: Company, time: string) {
  const phones = [company.administrator, company.technician, company.collector];
  const setForeground = (value: boolean) =>
    Promise.all(
      phones.map(({ page }) =>
        page.evaluate(
          isForeground => window.fakeDevice.lifecycle.setForeground(isForeground),
          value,
        ),
      ),
    );
  await setForeground(false);
  await Promise.all(phones.map(waitUntilIdle));
  await setClocks(company, time);
  await company.server.call('POST', '/dev/jobs');
  await Promise.all(phones.map(waitUntilIdle));
  await setForeground(true);
}

async function expectButton(phone: Phone, name: string | RegExp) {
  await expect(phone.getButton(name).first()).toBeVisible();
}

async function checkInFromToday(phone: Phone) {
  await phone.tap('Check in');
  await phone.expectText(/^Checked in \d/);
}

async function resolveCurrentJob(technician: Phone, note: string) {
  await technician.tap('Next: On the way');
  await technician.tap('Next: In progress');
  await technician.tap('Next: Resolved');
  await technician.fill('Resolution note', note);
  await technician.tap('Mark as resolved');
  await technician.expectText('Nothing to do right now');
}

/** Three taps from Today, which end on the receipt. */
async function collectFullCash(collector: Phone, name: RegExp) {
  await collector.tap(name);
  await collector.confirm('Record payment');
  await collector.getInput('Amount').waitFor();
  await collector.tap('Record payment');
  await collector.expectText('Paid in full');
}

async function generateInvoices(administrator: Phone, invoiceCount: number) {
  await administrator.tap(/is not billed yet/);
  await administrator.tap(`Generate ${invoiceCount} invoices`);
  await administrator.confirm('Generate');
  await administrator.expectText(`${invoiceCount} invoices created`);
  await administrator.tap('Back');
}

async function exportMarch(administrator: Phone) {
  const download = administrator.page.waitForEvent('download');
  await administrator.tap(/^Export/);
  expect((await download).suggestedFilename()).toMatch(/2027-03.*\.xlsx$/);
  await administrator.tap('Back');
}

async function setUpCompany({ administrator, router }: Company) {
  await administrator.signIn(logins.admin);
  await administrator.tap(/^Name your company/);
  await administrator.fill('Company name', 'Sukamaju Net');
  await administrator.tap('Save');
  await administrator.tap(/^Add a plan/);
  await submitPlan(administrator);

  await administrator.tap(/^Connect a router/);
  await administrator.fill('Name', 'Core');
  await administrator.fill('Host', router.host);
  await administrator.fill('Port', String(router.port));
  await administrator.fill('API username', router.apiUser);
  await administrator.fill('API password', router.apiPassword);
  await administrator.tap('Save');

  await administrator.tap(/^Add your subscribers/);
  await administrator.tap('Add');
  await administrator.fill('Name', 'Siti Rahayu');
  await administrator.select('Plan', /Home 20/);
  await administrator.tap('Save');
  await administrator.tap('Back');
  await administrator.tap('More actions');
  await administrator.tap(/^Import/);
  await pickFile(administrator, 'Choose file', buildCsvFile(SUBSCRIBER_CSV));
  await administrator.tap('Continue');
  await administrator.tap('Import 3 subscribers');
  await administrator.tap('See subscribers');
}

async function signInStaff({ administrator, technician, collector }: Company) {
  const accounts = [
    { phone: technician, name: 'Agus Pratama', username: 'agus', role: 'Technician' },
    { phone: collector, name: 'Rina Wulandari', username: 'rina', role: 'Collector' },
  ] as const;
  await administrator.openFromMore('Staff');
  for (const { phone, ...account } of accounts) {
    await administrator.tap('Add');
    await phone.signIn(account.username, await submitStaffAccount(administrator, account));
    await checkInFromToday(phone);
  }
  await administrator.tap('Back');
  await administrator.openTab('Dashboard');
  await expectButton(administrator, '2 Staff checked in');
}

async function billMarch({ administrator, collector }: Company) {
  await generateInvoices(administrator, 4);
  await administrator.tap(/^5 invoices have no collector/);
  await administrator.tap('Assign collector');
  await administrator.select('To collector', /Rina Wulandari/);
  await administrator.confirm('Reassign');
  await administrator.expectText('Every unpaid invoice has a collector');
  await administrator.tap('Back');
  await expectButton(collector, /Bambang Wijaya.*Rp300\.000/);

  await administrator.openFromMore('Automatic isolation');
  await administrator.tap('Turn on automatic isolation');
  await administrator.confirm('Turn on');
  await expectButton(administrator, 'Run now');
  await administrator.tap('Back');
}

async function installAfterFailedVisit({ administrator, technician }: Company) {
  await administrator.openTab('Tickets');
  await administrator.tap('New');
  await administrator.select('Subscriber', /Siti Rahayu/);
  await administrator.choose('Installation');
  await administrator.fill('Description', 'Install an ONT');
  await administrator.tap('Create ticket');
  await administrator.tap('Back');
  // Two taps from the list.
  await administrator.tap(/^Assign/);
  await administrator.confirm(/Agus Pratama/);

  await technician.tap('Next: On the way');
  await technician.tap(/Install an ONT/);
  await technician.tap('More actions');
  await technician.tap(/^Hand back/);
  await technician.fill('Reason', 'Nobody at home');
  await technician.confirm('Hand back');
  await technician.expectText('Handed back: Nobody at home');
  await administrator.openTab('Dashboard');
  await administrator.tap(/^1 ticket was handed back/);
  await expectButton(administrator, /Install an ONT.*Handed back/);
  await administrator.tap('Back');
  await technician.tap('Back');
  await resolveCurrentJob(technician, 'Installed and online');
}

async function collectPayments({ collector }: Company) {
  await collector.tap(/Eko Saputra/);
  await collector.tap('Remind');
  await expect.poll(() => getOpenedUrls(collector)).toEqual([expect.stringContaining('Rp200.000')]);
  await collector.tap('No payment');
  await collector.choose('Promised to pay');
  await collector.confirm('Save');
  await collector.expectText('Promised 1');

  await collectFullCash(collector, /Siti Rahayu/);
  await collector.tap('Close');

  await collector.tap(/Bambang Wijaya/);
  await collector.tap('Pay all · Rp300.000');
  await collector.choose('Transfer');
  await collector.tap('Record payment');
  await collector.expectText('Payment received');
  await collector.tap('Close');

  await collector.setOffline(true);
  await collector.tap(/Dian Permata/);
  await collector.tap('Record payment');
  await collector.fill('Amount', '150000');
  await collector.tap('Record payment');
  await collector.expectText('Provisional receipt');
  await collector.tap('Close');
  await expectTotals(collector, { collected: 'Rp650.000', cash: 'Rp350.000' });
  await collector.setOffline(false);
}

async function reversePaymentAndReceiveCash({ administrator, collector }: Company) {
  await administrator.openTab('Subscribers');
  await administrator.tap(/Dian Permata/);
  await administrator.tap(/^March 2027/);
  await administrator.tap(/Rp150\.000.*Cash/);
  await administrator.expectText('Payment received');
  await administrator.tap('More actions');
  await administrator.tap(/^Reverse/);
  await administrator.fill('Reason', 'Wrong house');
  await administrator.confirm('Reverse');
  await administrator.expectText(/^Reversed by/);
  await administrator.tap('Close');
  await administrator.tap('Back');
  await administrator.tap('Back');
  await expectTotals(collector, { collected: 'Rp500.000', cash: 'Rp200.000' });

  await administrator.openTab('Dashboard');
  await administrator.tap(/^Rp200\.000 to hand over/);
  await administrator.tap('Receive hand-over from Rina Wulandari');
  await administrator.fill('Counted amount', '150000');
  await administrator.tap('Confirm hand-over');
  await expectButton(administrator, /Rina Wulandari.*Rp50\.000/);
  await administrator.tap('Back');
  await expectTotals(collector, { collected: 'Rp500.000', cash: 'Rp50.000' });
}

/** The technician forgets to check out, and comes late on the next day. The collector is absent. */
async function recordAttendance(company: Company) {
  const { administrator, technician, collector } = company;
  await advanceTo(company, '2027-03-01T17:05:00');
  await collector.tap('Check out');
  await collector.expectText(/^Checked out 17:/);

  await administrator.openFromMore('Schedules');
  await administrator.choose('Leave');
  await administrator.tap(/^Add/);
  await administrator.select('Person', /Agus Pratama/);
  await pickDateOrTime(administrator, 'First day', '2027-03-03');
  await administrator.tap('Save');
  await administrator.tap('Back');

  await advanceTo(company, '2027-03-01T21:30:00');
  await technician.expectText('Closed automatically 21:00');

  await advanceTo(company, '2027-03-02T08:40:00');
  await expectTotals(collector, { collected: 'Rp0', cash: 'Rp50.000' });
  await expectButton(collector, /Eko Saputra.*Promised 2 Mar/);
  await checkInFromToday(technician);
}

async function repairOutage(company: Company) {
  const { server, router, administrator, technician } = company;
  const setMode = (mode: string) =>
    server.call('PUT', `/dev/routers/${router.port}/mode`, { mode });
  await setMode('down');
  await advanceTo(company, '2027-03-02T09:00:00');
  await advanceTo(company, '2027-03-02T09:05:00');
  await administrator.openTab('Dashboard');
  await administrator.tap(/^Core is offline/);
  await administrator.tap('Create ticket');
  await administrator.fill('Description', 'Core has no power');
  await administrator.select('Technician', /Agus Pratama/);
  await administrator.tap('Create ticket');
  await administrator.tap('Back');
  await administrator.tap('Back');

  await resolveCurrentJob(technician, 'Power restored');
  await setMode('ok');
  await advanceTo(company, '2027-03-02T09:30:00');
  await expectButton(administrator, '1 Router online');

  await administrator.tap(/^2 resolved tickets to close/);
  await administrator.tap('Close several');
  await administrator.tap('Select all');
  await administrator.tap('Close 2 tickets');
  await administrator.confirm('Close 2 tickets');
  await administrator.expectText('No tickets here');
  await administrator.tap('Back');
}

async function passDueDateInForeground(company: Company) {
  const { administrator, technician } = company;
  await advanceTo(company, '2027-03-10T23:30:00');
  await technician.expectText('Shift ended without a check-in');
  await technician.openTab('Tasks');
  await technician.choose('History');
  await administrator.openFromMore('Invoices');
  await administrator.expectText('Overdue · 0');

  await setClocks(company, '2027-03-11T00:00:00');

  await administrator.expectText('Overdue · 2');
  await expectButton(administrator, /Dian Permata.*1 day overdue/);
  await administrator.tap('Back');
}

async function restoreByPayment(company: Company) {
  const { server, router, collector } = company;
  const getSecret = () => server.call('GET', `/dev/routers/${router.port}/secrets/eko`);
  await advanceTo(company, '2027-03-18T10:00:00');
  await expectButton(collector, /Eko Saputra.*Isolated/);
  expect(await getSecret()).toMatchObject({ disabled: true });

  await collectFullCash(collector, /Eko Saputra/);

  await collector.expectText('The connection has been restored. Billing resumes with this month.');
  expect(await getSecret()).toMatchObject({ disabled: false });
  await collector.tap('Close');
}

async function closeMonth(company: Company) {
  const { administrator, technician, collector } = company;
  await advanceTo(company, '2027-04-01T07:30:00');
  await technician.expectText('No tasks in this month');
  await expectTotals(collector, { collected: 'Rp0', cash: 'Rp250.000' });

  await administrator.openFromMore('Billing report');
  await administrator.tap(/^Previous/);
  await administrator.expectText('Rp900.000');
  await administrator.expectText('77% paid · Rp700.000');
  await expectButton(administrator, /^Cash Rp400\.000/);
  await exportMarch(administrator);

  await administrator.openFromMore('Ticket report');
  await administrator.tap(/^Previous/);
  await expectButton(administrator, /^2 Resolved/);
  await exportMarch(administrator);

  await administrator.openFromMore('Attendance');
  await administrator.choose('Month');
  await administrator.tap(/^Previous/);
  await expectButton(administrator, /Agus Pratama.*1 on time.*1 late.*24 absent.*1 on leave/);
  await expectButton(administrator, /Rina Wulandari.*1 on time.*26 absent/);
  await exportMarch(administrator);

  // Dian Permata is still isolated, and is not billed.
  await administrator.openTab('Dashboard');
  await generateInvoices(administrator, 3);
  await expectButton(administrator, /^Unpaid · 4 invoices Rp800\.000/);
  await expect(administrator.getButton(/no collector/)).toHaveCount(0);
}

test.use({ startTime: '2027-03-01T07:30:00+07:00' });

test('a whole month on a new server, from set-up to the next billing', async ({
  server,
  openPhone,
}) => {
  test.setTimeout(TEST_TIMEOUT_MS);
  const secrets = ['bambang', 'dian', 'eko'].map(name => ({ name }));
  const company: Company = {
    server,
    router: await server.call('POST', '/dev/routers', { secrets }),
    administrator: await openPhone(),
    technician: await openPhone(),
    collector: await openPhone(),
  };
  const steps = [
    setUpCompany,
    signInStaff,
    billMarch,
    installAfterFailedVisit,
    collectPayments,
    reversePaymentAndReceiveCash,
    recordAttendance,
    repairOutage,
    passDueDateInForeground,
    restoreByPayment,
    closeMonth,
  ];

  for (const step of steps) await test.step(step.name, () => step(company));
});
