import { expect, logins } from './fixtures';
import type { Phone } from './phone';
import type { ApiCall, Server } from './server';

/** Past the grace period of January's invoices, and after the last scheduled run of the day. */
export const OVERDUE_TIME = '2027-01-25T20:00:00+07:00';

/** Creates a collector and a Rp200.000 plan, and returns the subscriber fields that use them. */
async function createCollectorAndPlan(adminApi: ApiCall) {
  const collector = await adminApi('POST', '/users', {
    username: logins.collector,
    displayName: 'Rina Wulandari',
    role: 'collector',
    password: logins.password,
  });
  const plan = await adminApi('POST', '/plans', {
    name: 'Home 20',
    speedMbps: 20,
    monthlyPrice: 200_000,
  });
  return { collector, billingFields: { planId: plan.id, collectorId: collector.id } };
}

/** Generates the invoices of `periods` and returns all invoices, newest period first. */
export async function generateInvoices(adminApi: ApiCall, periods = ['2027-01']) {
  for (const period of periods) await adminApi('POST', '/invoices/generate', { period });
  return (await adminApi('GET', '/invoices')).items;
}

/** Creates a collector, and one subscriber of theirs with a Rp200.000 invoice for each period. */
export async function createDebtor(adminApi: ApiCall, periods = ['2027-01'], fields = {}) {
  const { collector, billingFields } = await createCollectorAndPlan(adminApi);
  const subscriber = await adminApi('POST', '/subscribers', {
    name: 'Siti Rahayu',
    phone: '081234567890',
    address: 'Jl. Melati No. 12',
    billingStartPeriod: periods[0],
    ...billingFields,
    ...fields,
  });
  return { collector, subscriber, invoices: await generateInvoices(adminApi, periods) };
}

/** Creates a collector, and subscribers on a Rp200.000 plan with secrets on one fake router. */
export async function createSubscribers(server: Server, adminApi: ApiCall, names: string[]) {
  const { collector, billingFields } = await createCollectorAndPlan(adminApi);
  const secrets = names.map((_name, index) => ({ name: `user${index}` }));
  const access = await server.call('POST', '/dev/routers', { secrets });
  const router = await adminApi('POST', '/routers', { ...access, name: 'Sukamaju core' });
  const subscribers = [];
  for (const [index, name] of names.entries()) {
    const link = { routerId: router.id, pppUsername: `user${index}` };
    subscribers.push(await adminApi('POST', '/subscribers', { name, ...billingFields, ...link }));
  }
  return { subscribers, collector, routerPort: access.port };
}

export async function openToday(phone: Phone) {
  await phone.signIn(logins.collector);
  await phone.openTab('Today');
  await phone.waitUntilLoaded();
}

export function getOpenedUrls(phone: Phone) {
  return phone.page.evaluate(() => window.fakeDevice.links.openedUrls.map(decodeURIComponent));
}

/** Checks the figures at the top of the collector's Today. */
export async function expectTotals(phone: Phone, totals: { collected: string; cash: string }) {
  await expect(phone.getButton(/^Collected today/)).toContainText(totals.collected);
  await expect(phone.getButton(`${totals.cash} Cash with you`)).toBeVisible();
}
