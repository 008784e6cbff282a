import type { PaymentResponse } from '@/services/api';

/** A payment from the server, or one from the queue that has no receipt number. */
export interface PaymentEntry extends Pick<
  PaymentResponse,
  | 'id'
  | 'invoiceId'
  | 'invoiceKind'
  | 'period'
  | 'subscriberId'
  | 'subscriberName'
  | 'subscriberNumber'
  | 'amount'
  | 'method'
  | 'proofUrl'
  | 'balanceAfter'
  | 'collectedByName'
  | 'collectedAt'
  | 'reversedAt'
> {
  receiptNo: string | null;
  /** Present if the server has not recorded it on its invoice. `id` is then the action's. */
  queueStatus?: 'pending' | 'unapplied' | 'rejected';
}
