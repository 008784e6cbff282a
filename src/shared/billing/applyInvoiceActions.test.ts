import { applyInvoiceActions } from './applyInvoiceActions';
import { buildInvoice, buildPaymentAction } from '../../../test/billing/builders';

const PARTIAL_INVOICE = buildInvoice({ paidTotal: 50_000, status: 'partial' });

it('adds a payment that was never sent to what others paid', () => {
  const invoice = applyInvoiceActions(PARTIAL_INVOICE, [buildPaymentAction(150_000)]);

  expect(invoice).toMatchObject({ paidTotal: 200_000, status: 'paid' });
});

it.each([
  ['includes', PARTIAL_INVOICE],
  ['lacks', buildInvoice()],
])('counts a payment with a lost response once if the invoice %s it', (_name, invoice) => {
  const action = buildPaymentAction(50_000, { isInDoubt: true });

  expect(applyInvoiceActions(invoice, [action]).paidTotal).toBe(50_000);
});

it('does not add a delivered payment that the invoice includes', () => {
  const response = { invoicePaidTotal: 50_000 };
  const action = buildPaymentAction(50_000, { status: 'delivered', response });

  expect(applyInvoiceActions(PARTIAL_INVOICE, [action]).paidTotal).toBe(50_000);
});

it('leaves a void invoice void', () => {
  const invoice = buildInvoice({ status: 'void' });

  expect(applyInvoiceActions(invoice, [buildPaymentAction(50_000)])).toBe(invoice);
});
