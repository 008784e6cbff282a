import { skipToken } from '@reduxjs/toolkit/query';

import { api, useGetReceiptQuery } from '@/services/api';
import { useIsScreenActive } from '@/shared/hooks/useIsScreenActive';
import type { BillingRoutes } from '@/shared/navigation/routes/billing';
import type { DataQuery } from '@/shared/ui/QueryContent';

import { useQueuedReceipts } from './usePayments';
import type { ReceiptEntries } from '../describeReceipt';
import type { ReceiptEntry } from '../receipts';

const RESTORE_POLLING_INTERVAL_MS = 3000;

/** Follows queued payments until they have their numbers, and a restore until it is settled. */
export function useReceipt(params: BillingRoutes['Receipt']): DataQuery<ReceiptEntries> {
  const isActive = useIsScreenActive();
  const receipts = useQueuedReceipts();
  const queuedEntries: ReceiptEntry[] =
    'paymentId' in params
      ? receipts.filter(receipt => receipt.id === params.paymentId)
      : params.actionIds.flatMap(id => receipts.filter(receipt => receipt.actionId === id));

  // The queue keeps the first response, so the entry that can still change is fetched again.
  const changeableEntry =
    queuedEntries.length === 1
      ? queuedEntries.find(entry => entry.receiptNo)
      : queuedEntries.find(entry => entry.restoreStatus);
  const paymentId = 'paymentId' in params ? params.paymentId : changeableEntry?.id;
  const args = paymentId ? { paymentId } : skipToken;
  const serverEntry = api.endpoints.getReceipt.useQueryState(args).currentData;
  const shouldPoll = isActive && serverEntry?.restoreStatus === 'pending';
  const query = useGetReceiptQuery(args, {
    pollingInterval: shouldPoll ? RESTORE_POLLING_INTERVAL_MS : 0,
  });

  const [first = serverEntry, ...others] = queuedEntries.map(entry =>
    entry.id === serverEntry?.id ? serverEntry : entry,
  );
  return {
    data: first && [first, ...others],
    error: first ? undefined : query.error,
    refetch: () => paymentId && query.refetch(),
  };
}
