import { buildReminderMessage } from './reminderMessage';
import { buildAccount, buildInvoice } from '../../../test/billing/builders';

function buildMessage(reminderTemplate, { account = buildAccount(), bankDetails = '' } = {}) {
  const settings = { companyName: 'Sukamaju Net', bankDetails, reminderTemplate };
  return buildReminderMessage(settings, account, account.invoices);
}

it('names every period, oldest first, with the total balance', () => {
  const december = { period: '2026-12', dueDate: '2026-12-10', paidTotal: 50_000 };
  const account = buildAccount({ invoices: [buildInvoice(), buildInvoice(december)] });

  expect(buildMessage('{period}: {amount}', { account })).toBe(
    'December 2026, January 2027: Rp350.000',
  );
});

it('omits the bank line without bank details', () => {
  expect(buildMessage('Hello {name}\nTransfer to {bank}')).toBe('Hello Siti Rahayu');
});

it('does not expand a placeholder inside a value', () => {
  const account = buildAccount({ name: '{amount} $&' });

  expect(buildMessage('{name}', { account })).toBe('{amount} $&');
});

it('uses the default template while the company has none', () => {
  expect(buildMessage('', { bankDetails: 'BCA 123' })).toMatch(/^Hello Siti Rahayu.*BCA 123/s);
});
