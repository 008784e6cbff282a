import { combinePayments, groupPayments } from './paymentGroups';
import type { PaymentEntry } from './payments';

const DECEMBER_PAYMENT = {
  id: 'p1',
  invoiceId: 'december',
  period: '2026-12',
  subscriberId: 's1',
  method: 'cash',
  collectedAt: '2027-01-12T05:00:00Z',
  reversedAt: null,
} as PaymentEntry;
const JANUARY_PAYMENT = {
  ...DECEMBER_PAYMENT,
  id: 'p2',
  invoiceId: 'january',
  period: '2027-01',
  collectedAt: '2027-01-12T05:00:02Z',
};

it('joins the parts of one submission, oldest period first', () => {
  expect(groupPayments([DECEMBER_PAYMENT, JANUARY_PAYMENT])).toEqual([
    [DECEMBER_PAYMENT, JANUARY_PAYMENT],
  ]);
});

it('joins parts that have a payment of another subscriber between them', () => {
  const otherPayment = { ...DECEMBER_PAYMENT, id: 'p3', subscriberId: 's2' };

  expect(groupPayments([JANUARY_PAYMENT, otherPayment, DECEMBER_PAYMENT])).toEqual([
    [DECEMBER_PAYMENT, JANUARY_PAYMENT],
    [otherPayment],
  ]);
});

it.each<[string, Partial<PaymentEntry>]>([
  ['of another subscriber', { subscriberId: 's2' }],
  ['of another collector', { collectedByName: 'Budi' }],
  ['on the same invoice', { invoiceId: 'december' }],
  ['by another method', { method: 'transfer' }],
  ['from a later visit', { collectedAt: '2027-01-12T05:10:00Z' }],
  ['that was reversed', { reversedAt: '2027-01-12T06:00:00Z' }],
  ['that is unapplied', { queueStatus: 'unapplied' }],
])('keeps a payment %s separate', (_description, fields) => {
  expect(groupPayments([{ ...JANUARY_PAYMENT, ...fields }, DECEMBER_PAYMENT])).toHaveLength(2);
});

it('leaves out a submission that the next page may continue', () => {
  const otherPayment = { ...JANUARY_PAYMENT, id: 'p3', subscriberId: 's2' };

  const rows = combinePayments([otherPayment, JANUARY_PAYMENT], { hasNextPage: true });

  expect(rows.map(row => row.id)).toEqual(['p3']);
});
