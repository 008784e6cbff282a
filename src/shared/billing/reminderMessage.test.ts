import { setLanguage } from '@/i18n';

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
    'December 2026 and January 2027: Rp350.000',
  );
});

describe('with one-off invoices', () => {
  const arrears = buildInvoice({ kind: 'arrears', dueDate: '2027-01-01' });

  afterEach(() => setLanguage('en'));

  it.each([
    ['en', 'January 2027 and earlier arrears'],
    ['id', 'Januari 2027 dan tunggakan sebelumnya'],
  ] as const)('names arrears after the months, without a period, in %s', (language, expected) => {
    setLanguage(language);
    const account = buildAccount({ invoices: [arrears, buildInvoice()] });

    expect(buildMessage('{period}', { account })).toBe(expected);
  });

  it('names a kind once', () => {
    const account = buildAccount({ invoices: [arrears, arrears] });

    expect(buildMessage('{period}', { account })).toBe('earlier arrears');
  });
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
