import { formatInteger } from '@/shared/format/money';

import { parseMoneyText } from './moneyText';

it('appends a typed digit', () => {
  expect(parseMoneyText('20.0005', '20000')).toBe('200005');
});

it('deletes the digit before a deleted separator', () => {
  expect(parseMoneyText('1.250000', '1250000')).toBe('125000');
});

it('keeps the zeros while the first digit is being replaced', () => {
  expect(formatInteger(parseMoneyText('00.000', '200000'))).toBe('00.000');
});

it('ignores a typed separator', () => {
  expect(parseMoneyText('200.000,', '200000')).toBe('200000');
});

it('drops the cents of a pasted amount', () => {
  expect(parseMoneyText('Rp150.000,00', '')).toBe('150000');
});
