import type { ListInvoicesApiArg } from '@/services/api';
import { type PagedQuery, usePagedQuery } from '@/services/api/usePagedQuery';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { selectIsOnline } from '@/services/store/deviceStatusSlice';
import { useAppSelector } from '@/services/store/hooks';
import { useActionsSince } from '@/services/sync';
import { applyInvoiceActions } from '@/shared/billing/applyInvoiceActions';
import { useCompanyDate } from '@/shared/hooks/useCompanyDate';

import { useLocalInvoices } from './useLocalInvoices';
import { type InvoiceItem, isOutstandingFilter, matchesFilters } from '../localInvoices';

interface InvoiceListQuery extends PagedQuery<InvoiceItem> {
  /** The server has more matches than the phone can show without a connection. */
  isIncomplete: boolean;
}

/** A collector's outstanding invoices come from the offline cache, and all others from the server. */
export function useInvoiceList(filters: ListInvoicesApiArg): InvoiceListQuery {
  const isCollector = useCurrentUser().role === 'collector';
  const isOnline = useAppSelector(selectIsOnline);
  const { accounts, invoices } = useLocalInvoices();
  const today = useCompanyDate();
  const isCached = isCollector && isOutstandingFilter(filters);
  const server = usePagedQuery('listInvoices', filters, { skip: isCached });
  const actions = useActionsSince(server.fulfilledTimeStamp);
  const isServerUnavailable = !isOnline || (Boolean(server.error) && !server.items);

  if (isCached || (invoices && isServerUnavailable)) {
    return {
      items: invoices?.filter(invoice => matchesFilters(invoice, filters, today)),
      error: accounts.error,
      fulfilledTimeStamp: accounts.fulfilledTimeStamp,
      refetch: isCached ? accounts.refetch : server.refetch,
      isIncomplete: !isCached,
    };
  }
  const items = server.items?.map(invoice => applyInvoiceActions(invoice, actions));
  return { ...server, items, isIncomplete: false };
}
