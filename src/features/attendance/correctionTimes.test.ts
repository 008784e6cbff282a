import { findNextInstant } from './correctionTimes';

const CHECK_IN_AT = new Date(2027, 0, 12, 22, 0).toISOString();

it('finds a later time on the same date', () => {
  expect(findNextInstant(CHECK_IN_AT, '23:30')).toBe(new Date(2027, 0, 12, 23, 30).toISOString());
});

it('finds an earlier time on the next date', () => {
  expect(findNextInstant(CHECK_IN_AT, '01:15')).toBe(new Date(2027, 0, 13, 1, 15).toISOString());
});
