import { createDebtor, openToday } from './billing';
import type { Phone } from './phone';
import type { ApiCall } from './server';

/** Creates a debtor with two Rp200.000 invoices, opens their Pay all form, and returns them. */
export async function openPayAllForm(phone: Phone, adminApi: ApiCall) {
  const { invoices } = await createDebtor(adminApi, ['2026-12', '2027-01']);
  await openToday(phone);
  await phone.tap(/Siti Rahayu/);
  await phone.tap('Pay all · Rp400.000');
  return invoices;
}

/** Submits Pay all. The office pays December's invoice just before the first request arrives. */
export async function submitPartlyRefusedPayAll(phone: Phone, adminApi: ApiCall) {
  const [, decemberInvoice] = await openPayAllForm(phone, adminApi);
  const officePayment = { invoiceId: decemberInvoice.id, amount: 200_000, method: 'cash' };
  await phone.page.route(
    '**/payments',
    route => adminApi('POST', '/payments', officePayment).then(() => route.continue()),
    { times: 1 },
  );
  await phone.tap('Record payment');
}
