import { chooseStatsLayout } from './statsLayout';

it('uses equal columns when the widest figure fits one', () => {
  expect(chooseStatsLayout([90, 30, 60], 300, 12)).toEqual({
    kind: 'columns',
    minWidths: [91, 91, 91],
  });
});

it('takes the extra width of a wide figure from the other columns', () => {
  expect(chooseStatsLayout([51, 131, 51], 300, 12)).toEqual({
    kind: 'columns',
    minWidths: [71, 131, 71],
  });
});

it('uses rows when the figures and their gaps exceed the container', () => {
  expect(chooseStatsLayout([95, 95, 95], 300, 12)).toEqual({ kind: 'rows' });
});
