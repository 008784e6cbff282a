import type { BilledSubscriber, CompactInvoice, PaymentCreate } from '@/services/api';
import type { NewAction } from '@/services/sync';
import { getBalance, sortOldestFirst } from '@/shared/billing/invoices';

export interface PaymentInput extends Pick<
  PaymentCreate,
  'amount' | 'method' | 'transferDate' | 'collectorId'
> {
  collectorName?: string;
  photoUri?: string;
}

/** Copies only the declared fields, since the queue's size is limited. */
function createSnapshot(subscriber: BilledSubscriber, invoice: CompactInvoice) {
  const { number, name, phone, address, area, lat, lng } = subscriber;
  const { id, kind, period, amount, paidTotal, dueDate, status, note, remindedAt } = invoice;
  return {
    subscriber: {
      id: subscriber.id,
      status: subscriber.status,
      number,
      name,
      phone,
      address,
      area,
      lat,
      lng,
    },
    invoice: { id, kind, period, amount, paidTotal, dueDate, status, note, remindedAt },
  };
}

/** Splits `input.amount` into one payment per invoice, oldest first. Throws if it does not fit. */
export function createPaymentActions(
  subscriber: BilledSubscriber,
  invoices: CompactInvoice[],
  { photoUri, ...input }: PaymentInput,
): NewAction[] {
  const actions: NewAction[] = [];
  let remainingAmount = input.amount;
  for (const invoice of sortOldestFirst(invoices)) {
    const amount = Math.min(remainingAmount, getBalance(invoice));
    if (amount === 0) continue;
    remainingAmount -= amount;
    const payload = {
      ...input,
      amount,
      invoiceId: invoice.id,
      subscriberId: subscriber.id,
      subscriberName: subscriber.name,
      snapshot: createSnapshot(subscriber, invoice),
    };
    actions.push({ kind: 'payment', payload, photoUri });
  }
  if (remainingAmount > 0) {
    throw new RangeError(`amount ${input.amount} exceeds the balance by ${remainingAmount}`);
  }
  return actions;
}
