/** The month's counts, with the colour that each has in the totals and in the chart. */
export const SERIES = [
  { name: 'opened', tone: 'brand' },
  { name: 'resolved', tone: 'success' },
  { name: 'reopened', tone: 'danger' },
] as const;
