import moment from 'moment';

import type { PaymentResponse, Receipt } from '@/services/api';
import { getActionError, type QueuedAction } from '@/services/sync';
import { getBalance } from '@/shared/billing/invoices';
import type { PaymentEntry } from '@/shared/billing/payments';

export type PaymentAction = Extract<QueuedAction, { kind: 'payment' | 'unappliedPayment' }>;

export interface ReceiptEntry
  extends
    PaymentEntry,
    Pick<Receipt, 'subscriberPhone' | 'restoreStatus' | 'reversedByName' | 'reversalReason'> {
  /** Why the server refused it, for `getErrorMessage`. */
  refusal?: unknown;
}

export interface QueuedReceipt extends ReceiptEntry {
  /** The `id` of the payment's action, also after an unapplied payment has replaced it. */
  actionId: string;
  isInDoubt: boolean;
  /** Set once the server has stored it as an unapplied payment. */
  storedUnappliedId?: string;
}

/** Leaves out a refused payment, since the unapplied payment that replaced it is the same money. */
export function isCurrentPaymentAction(action: QueuedAction): action is PaymentAction {
  if (action.kind === 'unappliedPayment') return true;
  return action.kind === 'payment' && !(action.status === 'rejected' && action.replacedBy);
}

function getRecordedReceipt(action: PaymentAction): Receipt | null {
  if (action.status !== 'delivered') return null;
  return action.kind === 'payment' ? action.response : action.response.receipt;
}

function getQueueStatus({ kind, status }: PaymentAction): PaymentEntry['queueStatus'] {
  if (status === 'rejected') return 'rejected';
  return kind === 'payment' ? 'pending' : 'unapplied';
}

export function toQueuedReceipt(
  action: PaymentAction,
  localFields: Pick<PaymentEntry, 'collectedByName' | 'proofUrl'>,
): QueuedReceipt {
  const actionId = action.kind === 'payment' ? action.id : action.payload.paymentKey;
  const recordedReceipt = getRecordedReceipt(action);
  if (recordedReceipt) return { ...recordedReceipt, actionId, isInDoubt: false };

  const { amount, method, snapshot, collectorName, transferDate } = action.payload;
  const { subscriber, invoice } = snapshot;
  const receipt: QueuedReceipt = {
    proofUrl: localFields.proofUrl,
    collectedByName: collectorName ?? localFields.collectedByName,
    id: actionId,
    actionId,
    isInDoubt: action.isInDoubt,
    queueStatus: getQueueStatus(action),
    receiptNo: null,
    invoiceId: invoice.id,
    invoiceKind: invoice.kind,
    period: invoice.period,
    subscriberId: subscriber.id,
    subscriberName: subscriber.name,
    subscriberNumber: subscriber.number,
    subscriberPhone: subscriber.phone,
    amount,
    method,
    balanceAfter: getBalance(invoice) - amount,
    collectedAt: transferDate ? moment(transferDate).hour(12).toISOString() : action.createdAt,
    restoreStatus: null,
    reversedAt: null,
    reversedByName: null,
    reversalReason: null,
  };
  if (action.kind === 'payment') return receipt;
  return {
    ...receipt,
    refusal: getActionError({ errorCode: action.payload.refusalCode }),
    storedUnappliedId:
      action.status === 'delivered' ? action.response.unappliedPayment?.id : undefined,
  };
}

/** After a lost response, the server can list a payment that is still pending on the phone. */
function isSamePayment(payment: PaymentResponse, receipt: QueuedReceipt): boolean {
  return (
    receipt.isInDoubt &&
    payment.reversedAt === null &&
    payment.invoiceId === receipt.invoiceId &&
    payment.amount === receipt.amount &&
    payment.balanceAfter === receipt.balanceAfter
  );
}

/** Lists each payment once, newest first. */
export function mergePayments(
  serverPayments: PaymentResponse[],
  queuedReceipts: QueuedReceipt[],
): PaymentEntry[] {
  const serverIds = new Set(serverPayments.map(payment => payment.id));
  const payments: PaymentEntry[] = [
    ...queuedReceipts.filter(receipt => !serverIds.has(receipt.id)),
    ...serverPayments.filter(
      payment => !queuedReceipts.some(receipt => isSamePayment(payment, receipt)),
    ),
  ];
  return payments.sort(
    (first, second) => Date.parse(second.collectedAt) - Date.parse(first.collectedAt),
  );
}
