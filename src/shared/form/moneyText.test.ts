import { formatInteger } from '@/shared/format/money';

import { parseMoneyText } from './moneyText';

it('appends a typed digit', () => {
  expect(parseMoneyText('20.0005')).toBe('200005');
});

it('removes a deleted last digit', () => {
  expect(parseMoneyText('150.00')).toBe('15000');
});

it('keeps the zeros while the first digit is being replaced', () => {
  expect(formatInteger(parseMoneyText('00.000'))).toBe('00.000');
});

it.each(['200000', '200.000,', 'Rp200.000,00', 'Rp 200.000,-', '200,000.00', '200000.00'])(
  'reads %s as 200000',
  text => {
    expect(parseMoneyText(text)).toBe('200000');
  },
);
