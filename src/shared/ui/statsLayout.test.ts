import { chooseStatsLayout } from './statsLayout';

it('uses equal columns when the widest figure fits one', () => {
  expect(chooseStatsLayout([90, 30, 60], 300, 12)).toEqual({
    kind: 'equalColumns',
    columnWidth: 92,
  });
});

it('uses unequal columns when only the total width fits', () => {
  expect(chooseStatsLayout([130, 30, 60], 300, 12)).toEqual({ kind: 'unequalColumns' });
});

it('uses rows when the figures and their gaps exceed the container', () => {
  expect(chooseStatsLayout([95, 95, 95], 300, 12)).toEqual({ kind: 'rows' });
});
