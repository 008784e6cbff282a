import { logins } from './fixtures';
import type { Phone } from './phone';
import type { ApiCall } from './server';

/** Creates a collector, and one subscriber of theirs with a Rp200.000 invoice for each period. */
export async function createDebtor(adminApi: ApiCall, periods = ['2027-01'], fields = {}) {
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
  const subscriber = await adminApi('POST', '/subscribers', {
    name: 'Siti Rahayu',
    phone: '081234567890',
    address: 'Jl. Melati No. 12',
    planId: plan.id,
    collectorId: collector.id,
    billingStartPeriod: periods[0],
    ...fields,
  });
  for (const period of periods) await adminApi('POST', '/invoices/generate', { period });
  const { items: invoices } = await adminApi('GET', '/invoices');
  return { collector, subscriber, invoices };
}

export async function openToday(phone: Phone) {
  await phone.signIn(logins.collector);
  await phone.openTab('Today');
  await phone.waitUntilLoaded();
}

export function getOpenedUrls(phone: Phone) {
  return phone.page.evaluate(() => window.fakeDevice.links.openedUrls.map(decodeURIComponent));
}
