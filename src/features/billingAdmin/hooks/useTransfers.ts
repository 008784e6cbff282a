import { useState } from 'react';

import {
  type PaymentResponse,
  useClearTransferVerificationMutation,
  useGetPaymentSummaryQuery,
  useVerifyTransferMutation,
} from '@/services/api';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { useToast } from '@/shared/overlay/ToastProvider';

/** Lists the transfers of `date`, or the unverified ones of every day if `date` is null. */
export function useTransfers(date: string | null) {
  const toast = useToast();
  const filters = date ? ({ date, method: 'transfer' } as const) : { unverified: true };
  const transfers = usePagedQuery('listPayments', filters);
  const summaryQuery = useGetPaymentSummaryQuery(filters);
  const [verifyTransfer] = useVerifyTransferMutation();
  const [clearVerification] = useClearTransferVerificationMutation();
  const [updatingIds, setUpdatingIds] = useState<string[]>([]);

  /** Several transfers can be updating at once, so that none of a series of taps is ignored. */
  async function toggleVerification({ id, verifiedAt }: PaymentResponse) {
    if (updatingIds.includes(id)) return;
    setUpdatingIds(ids => [...ids, id]);
    const { error } = await (verifiedAt ? clearVerification : verifyTransfer)({ paymentId: id });
    if (error) toast.showError(error);
    else await transfers.refetch();
    setUpdatingIds(ids => ids.filter(updatingId => updatingId !== id));
  }

  return {
    query: {
      ...transfers,
      refetch: () => Promise.all([transfers.refetch(), summaryQuery.refetch()]),
    },
    summary: summaryQuery.currentData,
    updatingIds,
    toggleVerification,
  };
}
