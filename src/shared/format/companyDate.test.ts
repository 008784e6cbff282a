import { toCompanyDate } from './companyDate';
import { toLocalDate } from './dates';

const TIME = '2027-01-31T15:30:00Z';

it.each([
  ['Asia/Jakarta', '2027-01-31'],
  ['Asia/Makassar', '2027-01-31'],
  ['Asia/Jayapura', '2027-02-01'],
])('returns the date in %s', (timeZone, expected) => {
  expect(toCompanyDate(TIME, timeZone)).toBe(expected);
});

it("returns the phone's date before the time zone is known", () => {
  expect(toCompanyDate(TIME, undefined)).toBe(toLocalDate(TIME));
});
