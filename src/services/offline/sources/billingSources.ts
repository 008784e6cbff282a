import { MAX_PAGE_SIZE } from '@/config';
import type {
  CollectionAccount,
  CollectionAccountPage,
  CollectionSummary,
  CompactInvoice,
} from '@/services/api';
import type { AppliedAction } from '@/services/sync/types';
import { toCompanyDate } from '@/shared/format/companyDate';

import { advanceSummary, applyReminder, raisePaidTotal, toVisit } from './billingUpdates';
import type { GetResource, OfflineSource } from '../sourceDefinition';

async function fetchAllAccounts(get: GetResource): Promise<CollectionAccount[]> {
  const accounts: CollectionAccount[] = [];
  let cursor: string | null = null;
  do {
    const page: CollectionAccountPage = await get('/collection/accounts', {
      limit: MAX_PAGE_SIZE,
      cursor,
    });
    accounts.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return accounts;
}

function applyToInvoice(invoice: CompactInvoice, action: AppliedAction): CompactInvoice {
  if (action.kind === 'payment' && action.payload.invoiceId === invoice.id) {
    return raisePaidTotal(invoice, invoice.paidTotal + action.payload.amount);
  }
  return applyReminder(invoice, action);
}

function applyToAccount(account: CollectionAccount, action: AppliedAction): CollectionAccount {
  if (action.kind === 'visit') return { ...account, lastVisit: toVisit(action) };
  return { ...account, invoices: account.invoices.map(invoice => applyToInvoice(invoice, action)) };
}

/** A paid invoice stays in its account until the next refresh, so that it still opens offline. */
const collectionAccounts: OfflineSource<CollectionAccount[]> = {
  roles: ['collector'],
  tags: ['invoices', 'payments', 'isolation', 'subscribers'],
  fetch: fetchAllAccounts,
  applyAction(accounts, action) {
    if (action.kind !== 'payment' && action.kind !== 'visit' && action.kind !== 'reminder') {
      return accounts;
    }
    return accounts.map(account =>
      account.id === action.payload.subscriberId ? applyToAccount(account, action) : account,
    );
  },
};

const collectionSummary: OfflineSource<CollectionSummary> = {
  roles: ['collector'],
  tags: ['cash', 'payments', 'settings'],
  fetch: get => get('/collection/summary'),
  applyAction(previousSummary, action) {
    if (action.kind !== 'payment' && action.kind !== 'unappliedPayment') return previousSummary;
    const { amount, method } = action.payload;
    const date = toCompanyDate(action.createdAt, previousSummary.timeZone);
    const summary = advanceSummary(previousSummary, date);
    const isEarlierDay = date < summary.date;
    return {
      ...summary,
      collectedToday: summary.collectedToday + (isEarlierDay ? 0 : amount),
      paymentCountToday: summary.paymentCountToday + (isEarlierDay ? 0 : 1),
      cashBalance: summary.cashBalance + (method === 'cash' ? amount : 0),
      openUnappliedCount: summary.openUnappliedCount + (action.kind === 'payment' ? 0 : 1),
    };
  },
};

export const billingSources = { collectionAccounts, collectionSummary };
