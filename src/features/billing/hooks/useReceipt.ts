import { skipToken } from '@reduxjs/toolkit/query';

import { useIsScreenActive } from '@/shared/hooks/useIsScreenActive';
import type { BillingRoutes } from '@/shared/navigation/routes/billing';
import type { DataQuery } from '@/shared/ui/QueryContent';

import { useQueuedReceipts } from './usePayments';
import type { ReceiptEntries } from '../describeReceipt';
import { receiptApi } from '../receiptApi';
import type { ReceiptEntry } from '../receipts';

const RESTORE_POLLING_INTERVAL_MS = 3000;

/** A receipt is either reversed or not, so a reversed payment leaves those that still count. */
function omitPartialReversals(entries: ReceiptEntry[]): ReceiptEntry[] {
  const validEntries = entries.filter(entry => !entry.reversedAt);
  return validEntries.length > 0 ? validEntries : entries;
}

/** Follows queued payments until they have their numbers, and a restore until it is settled. */
export function useReceipt(params: BillingRoutes['Receipt']): DataQuery<ReceiptEntries> {
  const isActive = useIsScreenActive();
  const queuedReceipts = useQueuedReceipts();
  const entryIds =
    'paymentIds' in params
      ? params.paymentIds
      : params.actionIds.flatMap(
          actionId => queuedReceipts.find(receipt => receipt.actionId === actionId)?.id ?? [],
        );

  // The queue keeps the first response, so a recorded payment is fetched again.
  const paymentIds = entryIds.filter(
    id => !queuedReceipts.some(receipt => receipt.id === id && receipt.queueStatus),
  );
  const args = paymentIds.length > 0 ? paymentIds : skipToken;
  const serverReceipts = receiptApi.endpoints.listReceipts.useQueryState(args).currentData ?? [];
  const isRestoring = serverReceipts.some(receipt => receipt.restoreStatus === 'pending');
  const query = receiptApi.useListReceiptsQuery(args, {
    pollingInterval: isActive && isRestoring ? RESTORE_POLLING_INTERVAL_MS : 0,
  });

  const knownReceipts: ReceiptEntry[] = [...serverReceipts, ...queuedReceipts];
  const entries = entryIds.flatMap(id => knownReceipts.find(receipt => receipt.id === id) ?? []);
  const [first, ...others] =
    entries.length === entryIds.length ? omitPartialReversals(entries) : [];
  return {
    data: first && [first, ...others],
    error: first ? undefined : query.error,
    refetch: () => paymentIds.length > 0 && query.refetch(),
  };
}
