import { buildChartPaths } from './chartGeometry';

const PLOT = { width: 40, height: 10, maxValue: 100 };

it('breaks the line at an interval without data', () => {
  const { line } = buildChartPaths([0, 50, null, 100, 100], PLOT);

  expect(line).toBe('M0,10L0,10L10,5M30,0L30,0L40,0');
});

it('draws nothing without data', () => {
  expect(buildChartPaths([null, null], PLOT)).toEqual({ line: '', area: '' });
});
