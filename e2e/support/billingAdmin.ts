import { logins } from './fixtures';
import type { ApiCall, Server } from './server';

/** Past the grace period of January's invoices, and after the last scheduled run of the day. */
export const OVERDUE_TIME = '2027-01-25T20:00:00+07:00';

/** Creates a collector, and subscribers on a Rp200.000 plan with secrets on one fake router. */
export async function createSubscribers(server: Server, adminApi: ApiCall, names: string[]) {
  const plan = await adminApi('POST', '/plans', {
    name: 'Home 20',
    speedMbps: 20,
    monthlyPrice: 200_000,
  });
  await adminApi('POST', '/users', {
    username: logins.collector,
    displayName: 'Rina Wulandari',
    role: 'collector',
    password: logins.password,
  });
  const [collector] = (await adminApi('GET', '/users?role=collector')).items;
  const secrets = names.map((_name, index) => ({ name: `user${index}` }));
  const access = await server.call('POST', '/dev/routers', { secrets });
  const router = await adminApi('POST', '/routers', { ...access, name: 'Sukamaju core' });
  const subscribers = [];
  for (const [index, name] of names.entries()) {
    const link = { routerId: router.id, pppUsername: `user${index}` };
    const values = { name, planId: plan.id, collectorId: collector.id, ...link };
    subscribers.push(await adminApi('POST', '/subscribers', values));
  }
  return { subscribers, collector, routerPort: access.port };
}

/** Generates January's invoices and returns them. */
export async function generateInvoices(adminApi: ApiCall) {
  await adminApi('POST', '/invoices/generate', { period: '2027-01' });
  return (await adminApi('GET', '/invoices')).items;
}
