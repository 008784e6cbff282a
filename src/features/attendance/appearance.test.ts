import { formatDateRange } from './appearance';

it.each([
  ['2025-12-19', '2025-12-19', '19 Dec 2025'],
  ['2025-12-19', '2025-12-21', '19–21 Dec 2025'],
  ['2024-12-30', '2025-12-02', '30 Dec 2024 – 2 Dec 2025'],
])('formats the range from %s to %s as %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});
