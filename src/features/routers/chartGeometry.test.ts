import { buildChartPaths, getAxisMaximum } from './chartGeometry';

const PLOT = { width: 40, height: 10, maxValue: 100 };

it('breaks the line at an interval without data', () => {
  const { line } = buildChartPaths([0, 50, null, 100, 100], PLOT);

  expect(line).toBe('M0,10L0,10L10,5M30,0L30,0L40,0');
});

it('draws nothing without data', () => {
  expect(buildChartPaths([null, null], PLOT)).toEqual({ line: '', area: '' });
});

it.each([
  [0, 2],
  [7, 8],
  [188, 200],
  [412, 420],
  [1001, 1200],
])('rounds an axis maximum of %i up to %i', (value, expected) => {
  expect(getAxisMaximum(value)).toBe(expected);
});
