import { getAxisStep } from './chartAxis';

it.each([
  [0, 1],
  [3, 2],
  [10, 5],
  [17, 10],
  [27, 15],
  [43_850_000, 25_000_000],
])('reaches a maximum of %d in two steps of %d', (maxValue, expectedStep) => {
  expect(getAxisStep(maxValue, 2)).toBe(expectedStep);
});
