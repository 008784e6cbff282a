import { MAX_PAGE_SIZE } from '@/config';
import { type PaymentResponse, useListUnappliedPaymentsQuery } from '@/services/api';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { useAppSelector } from '@/services/store/hooks';
import { selectOwnActions, useActionPhotoUri } from '@/services/sync';
import type { PaymentEntry } from '@/shared/billing/payments';

import {
  isCurrentPaymentAction,
  mergePayments,
  type QueuedReceipt,
  toQueuedReceipt,
} from '../receipts';

/** The user's payments that the queue holds: the unsent ones, and the latest delivered. */
export function useQueuedReceipts(): QueuedReceipt[] {
  const { displayName: collectedByName } = useCurrentUser();
  const getPhotoUri = useActionPhotoUri();
  return useAppSelector(selectOwnActions)
    .filter(isCurrentPaymentAction)
    .map(action => toQueuedReceipt(action, { collectedByName, proofUrl: getPhotoUri(action) }));
}

/** Adds the queue's payments to `serverPayments`, except unapplied ones that the office settled. */
export function useMergedPayments(serverPayments: PaymentResponse[] = []): PaymentEntry[] {
  const { id: collectedBy } = useCurrentUser();
  const receipts = useQueuedReceipts();
  const { currentData: settledPage } = useListUnappliedPaymentsQuery(
    { status: 'settled', collectedBy, limit: MAX_PAGE_SIZE },
    { skip: !receipts.some(receipt => receipt.storedUnappliedId) },
  );
  const isSettled = (receipt: QueuedReceipt) =>
    settledPage?.items.some(({ id }) => id === receipt.storedUnappliedId);
  return mergePayments(
    serverPayments,
    receipts.filter(receipt => !isSettled(receipt)),
  );
}
