import { createPaymentActions } from './paymentActions';
import { buildAccount, buildInvoice } from '../../../test/billing/builders';

const INVOICES = [
  buildInvoice({ id: 'january' }),
  buildInvoice({ id: 'december', dueDate: '2026-12-10', paidTotal: 50_000, status: 'partial' }),
];

function splitAmount(amount) {
  const actions = createPaymentActions(buildAccount(), INVOICES, { amount, method: 'cash' });
  return actions.map(({ payload }) => [payload.invoiceId, payload.amount]);
}

it('pays the oldest invoice first', () => {
  expect(splitAmount(200_000)).toEqual([
    ['december', 150_000],
    ['january', 50_000],
  ]);
});

it('creates no payment for an invoice that the amount does not reach', () => {
  expect(splitAmount(150_000)).toEqual([['december', 150_000]]);
});

it('throws for an amount above the balance', () => {
  expect(() => splitAmount(350_001)).toThrow(RangeError);
});
