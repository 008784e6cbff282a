import { MAX_PAGE_SIZE } from '@/config';
import {
  type BilledSubscriber,
  type CompactInvoice,
  useGetSubscriberQuery,
  useListInvoicesQuery,
} from '@/services/api';
import { useActionsSince } from '@/services/sync';
import { applyInvoiceActions } from '@/shared/billing/applyInvoiceActions';
import { sortOldestFirst } from '@/shared/billing/invoices';
import type { DataQuery } from '@/shared/ui/QueryContent';

import { useCachedAccounts } from './useLocalInvoices';

export interface BillingAccount {
  subscriber: BilledSubscriber;
  /** Oldest first. They were outstanding when fetched; a queued payment may have paid one since. */
  invoices: CompactInvoice[];
}

/** Reads the offline cache if it has the subscriber and `invoiceId`, and otherwise the server. */
export function useBillingAccount(
  subscriberId: string,
  invoiceId?: string,
): DataQuery<BillingAccount> {
  const accounts = useCachedAccounts();
  const cachedAccount = accounts.data?.find(
    ({ id, invoices }) =>
      id === subscriberId && (!invoiceId || invoices.some(invoice => invoice.id === invoiceId)),
  );
  const options = { skip: cachedAccount !== undefined, refetchOnMountOrArgChange: true };
  const subscriberQuery = useGetSubscriberQuery({ subscriberId }, options);
  const invoiceQuery = useListInvoicesQuery(
    { subscriberId, status: 'outstanding', limit: MAX_PAGE_SIZE },
    options,
  );
  const actions = useActionsSince(invoiceQuery.fulfilledTimeStamp);
  if (cachedAccount) {
    return { ...accounts, data: { subscriber: cachedAccount, invoices: cachedAccount.invoices } };
  }

  const subscriber = subscriberQuery.currentData;
  const invoices = invoiceQuery.currentData?.items.map(invoice =>
    applyInvoiceActions(invoice, actions),
  );
  return {
    data: subscriber && invoices && { subscriber, invoices: sortOldestFirst(invoices) },
    error: subscriberQuery.error ?? invoiceQuery.error,
    fulfilledTimeStamp: invoiceQuery.fulfilledTimeStamp,
    refetch: () => Promise.all([subscriberQuery.refetch(), invoiceQuery.refetch()]),
  };
}
