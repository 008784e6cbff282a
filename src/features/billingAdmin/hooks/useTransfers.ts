import { useState } from 'react';

import {
  type PaymentResponse,
  useClearTransferVerificationMutation,
  useGetPaymentSummaryQuery,
  useVerifyTransferMutation,
} from '@/services/api';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { type CombinedPayment, combinePayments } from '@/shared/billing/paymentGroups';
import { useToast } from '@/shared/overlay/ToastProvider';

const UNVERIFIED_FILTERS = { unverified: true };

/** One line of the bank statement, which is a payment on each invoice that it covers. */
export type Transfer = CombinedPayment<PaymentResponse>;

export function isTransferVerified({ group }: Transfer): boolean {
  return group.every(payment => payment.verifiedAt !== null);
}

/** Counts a transfer for several invoices once, as far as the list's pages have loaded. */
export function useUnverifiedTransferCount(): number {
  const paymentCount = useGetPaymentSummaryQuery(UNVERIFIED_FILTERS).data?.unverified.count ?? 0;
  const { items = [], hasNextPage } = usePagedQuery('listPayments', UNVERIFIED_FILTERS);
  const unloadedCount = hasNextPage ? Math.max(paymentCount - items.length, 0) : 0;
  return combinePayments(items).length + unloadedCount;
}

/** Lists the transfers of `date`, or the unverified ones of every day if `date` is null. */
export function useTransfers(date: string | null) {
  const toast = useToast();
  const filters = date ? ({ date, method: 'transfer' } as const) : UNVERIFIED_FILTERS;
  const transfers = usePagedQuery('listPayments', filters);
  const summaryQuery = useGetPaymentSummaryQuery(filters);
  const [verifyTransfer] = useVerifyTransferMutation();
  const [clearVerification] = useClearTransferVerificationMutation();
  const [updatingIds, setUpdatingIds] = useState<string[]>([]);

  /** Several transfers can be updating at once, so that none of a series of taps is ignored. */
  async function toggleVerification(transfer: Transfer) {
    const { id, group } = transfer;
    if (updatingIds.includes(id)) return;
    setUpdatingIds(ids => [...ids, id]);
    const updatePayment = isTransferVerified(transfer) ? clearVerification : verifyTransfer;
    const results = await Promise.all(
      group.map(payment => updatePayment({ paymentId: payment.id })),
    );
    const error = results.find(result => result.error)?.error;
    if (error) toast.showError(error);
    else await transfers.refetch();
    setUpdatingIds(ids => ids.filter(updatingId => updatingId !== id));
  }

  return {
    query: {
      ...transfers,
      items: transfers.items && combinePayments(transfers.items, transfers),
      refetch: () => Promise.all([transfers.refetch(), summaryQuery.refetch()]),
    },
    summary: summaryQuery.currentData,
    updatingIds,
    toggleVerification,
  };
}
