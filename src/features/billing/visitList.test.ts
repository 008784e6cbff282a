import { planVisits, sortVisits } from './visitList';
import { buildAccount, buildInvoice } from '../../../test/billing/builders';

const TODAY = '2027-01-12';
const POSITION = { lat: -6.93, lng: 107.71 };

function listIds(accounts, order) {
  return sortVisits(
    planVisits(accounts, { today: TODAY, timeZone: 'Asia/Jakarta' }, POSITION),
    order,
  ).map(visit => visit.id);
}

it.each([
  ['2027-01-13', true],
  [TODAY, false],
])('a promise for %s defers the visit: %s', (promisedDate, isDeferred) => {
  const lastVisit = { promisedDate, visitedAt: '2027-01-10T12:00:00' };

  expect(
    planVisits([buildAccount({ lastVisit })], { today: TODAY, timeZone: 'Asia/Jakarta' }, null),
  ).toMatchObject([{ isDeferred }]);
});

it('sorts by distance, then no pin, then already visited today', () => {
  const lastVisit = { promisedDate: null, visitedAt: `${TODAY}T08:00:00` };
  const accounts = [
    buildAccount({ id: 'visited', ...POSITION, lastVisit }),
    buildAccount({ id: 'noPin' }),
    buildAccount({ id: 'far', lat: -6.95, lng: 107.71 }),
    buildAccount({ id: 'near', lat: -6.931, lng: 107.71 }),
  ];

  expect(listIds(accounts, 'distance')).toEqual(['near', 'far', 'noPin', 'visited']);
});

it('sorts by the days overdue of the oldest invoice', () => {
  const invoices = [buildInvoice(), buildInvoice({ dueDate: '2026-12-10' })];
  const accounts = [buildAccount({ id: 'recent' }), buildAccount({ id: 'old', invoices })];

  expect(listIds(accounts, 'overdue')).toEqual(['old', 'recent']);
});
