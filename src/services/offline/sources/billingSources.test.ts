import { billingSources } from './billingSources';
import { buildPaymentAction } from '../../../../test/billing/builders';

function applyPayment(summaryDate) {
  const summary = { date: summaryDate, collectedToday: 300_000, cashBalance: 300_000 };
  const action = buildPaymentAction(50_000, { createdAt: '2027-01-12T12:00:00' });
  return billingSources.collectionSummary.applyAction(summary, action);
}

it.each([
  ['the same day', '2027-01-12', 350_000],
  ['a later day', '2027-01-11', 50_000],
  ['an earlier day', '2027-01-13', 300_000],
])('counts a payment of %s in cash, and in its own day only', (_name, date, collectedToday) => {
  expect(applyPayment(date)).toMatchObject({ collectedToday, cashBalance: 350_000 });
});
