import { listLocalInvoices } from './localInvoices';
import { buildAccount, buildPaymentAction } from '../../../test/billing/builders';

const FULL_PAYMENT = buildPaymentAction(200_000, {
  status: 'delivered',
  response: { invoicePaidTotal: 200_000 },
});

it('keeps an invoice that a refresh removed after it was paid on this phone', () => {
  expect(listLocalInvoices([], [FULL_PAYMENT])).toMatchObject([{ id: 'i1', status: 'paid' }]);
});

it('shows an invoice as unpaid again after its payment was reversed', () => {
  expect(listLocalInvoices([buildAccount()], [FULL_PAYMENT])).toMatchObject([{ status: 'unpaid' }]);
});
