import type {
  CollectionAccount,
  CollectionAccountPage,
  CollectionSummary,
  CompactInvoice,
} from '@/services/api';

import type { GetResource, OfflineSource } from '../sourceDefinition';

const PAGE_SIZE = 200;

async function fetchAllAccounts(get: GetResource): Promise<CollectionAccount[]> {
  const accounts: CollectionAccount[] = [];
  let cursor: string | null = null;
  do {
    const page: CollectionAccountPage = await get('/collection/accounts', {
      limit: PAGE_SIZE,
      cursor,
    });
    accounts.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return accounts;
}

function addPayment(invoice: CompactInvoice, amount: number): CompactInvoice {
  const paidTotal = invoice.paidTotal + amount;
  return { ...invoice, paidTotal, status: paidTotal >= invoice.amount ? 'paid' : 'partial' };
}

const collectionAccounts: OfflineSource<CollectionAccount[]> = {
  roles: ['collector'],
  tags: ['invoices', 'payments', 'isolation', 'subscribers'],
  fetch: fetchAllAccounts,
  applyAction(accounts, action) {
    if (action.kind !== 'payment') return accounts;
    const { subscriberId, invoiceId, amount } = action.payload;
    return accounts.map(account => {
      if (account.id !== subscriberId) return account;
      const invoices = account.invoices.map(invoice =>
        invoice.id === invoiceId ? addPayment(invoice, amount) : invoice,
      );
      return { ...account, invoices };
    });
  },
};

const collectionSummary: OfflineSource<CollectionSummary> = {
  roles: ['collector'],
  tags: ['cash', 'payments', 'settings'],
  fetch: get => get('/collection/summary'),
  applyAction(summary, action) {
    if (action.kind !== 'payment' && action.kind !== 'unappliedPayment') return summary;
    const { amount, method } = action.payload;
    return {
      ...summary,
      collectedToday: summary.collectedToday + amount,
      paymentCountToday: summary.paymentCountToday + 1,
      cashBalance: summary.cashBalance + (method === 'cash' ? amount : 0),
    };
  },
};

export const billingSources = { collectionAccounts, collectionSummary };
