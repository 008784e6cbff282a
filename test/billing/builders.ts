import type { BilledSubscriber, CollectionAccount, CompactInvoice } from '@/services/api';

export function buildInvoice(fields: Partial<CompactInvoice> = {}): CompactInvoice {
  return {
    id: 'i1',
    kind: 'monthly',
    period: '2027-01',
    amount: 200_000,
    paidTotal: 0,
    dueDate: '2027-01-10',
    status: 'unpaid',
    note: '',
    remindedAt: null,
    ...fields,
  };
}

export function buildAccount(fields: Partial<CollectionAccount> = {}): CollectionAccount {
  return {
    id: 's1',
    number: '000412',
    name: 'Siti Rahayu',
    phone: '+6281234567890',
    address: 'Jl. Melati No. 12',
    area: '',
    lat: null,
    lng: null,
    status: 'active',
    invoices: [buildInvoice()],
    lastVisit: null,
    ...fields,
  };
}

/** The queued payload of a cash payment. */
export function buildPaymentPayload(
  amount: number,
  subscriber: BilledSubscriber = buildAccount(),
  invoice = buildInvoice(),
) {
  return {
    amount,
    method: 'cash' as const,
    invoiceId: invoice.id,
    subscriberId: subscriber.id,
    subscriberName: subscriber.name,
    snapshot: { subscriber, invoice },
  };
}

/** A pending cash payment on the default invoice. */
export function buildPaymentAction(amount: number, fields: object = {}): any {
  return {
    id: 'a1',
    kind: 'payment',
    status: 'pending',
    isInDoubt: false,
    createdAt: '2027-01-12T05:00:00Z',
    payload: buildPaymentPayload(amount),
    ...fields,
  };
}
