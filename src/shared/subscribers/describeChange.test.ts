import { describeChange } from './describeChange';

it.each([
  ['plan', 'Home 10', 'Home 20', 'Plan: Home 10 → Home 20'],
  ['customPrice', null, 0, 'Special price: Rp0'],
  ['customPrice', 175_000, null, 'Special price removed (was Rp175.000)'],
  ['phone', null, '081234567890', 'Phone: 0812-3456-7890'],
  ['billingStartPeriod', null, '2027-02', 'First billed month: February 2027'],
  ['status', 'active', 'isolated', 'Status: Active → Isolated'],
] as const)('describes %s from %s to %s', (field, previousValue, newValue, expected) => {
  expect(describeChange({ field, previousValue, newValue })).toBe(expected);
});
