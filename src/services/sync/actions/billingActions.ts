import { i18n } from '@/i18n';
import type {
  BilledSubscriber,
  CompactInvoice,
  PaymentCreate,
  Receipt,
  ReminderCreate,
  ReminderResponse,
  UnappliedPaymentCreate,
  UnappliedPaymentResult,
  VisitCreate,
  VisitResponse,
} from '@/services/api';
import type { Tag } from '@/services/api/tags';
import { formatRupiah } from '@/shared/format/money';

import type { ActionDefinitions } from '../actionDefinition';
import type { ActionErrorCode } from '../errors';

interface SubscriberReference {
  subscriberId: string;
  subscriberName: string;
}

interface PaymentPayload
  extends SubscriberReference, Omit<PaymentCreate, 'capturedAt' | 'proofUrl'> {
  /** The name of `collectorId`, for the provisional receipt. */
  collectorName?: string;
  /** The state before this payment, from which its receipt and its invoice open offline. */
  snapshot: { subscriber: BilledSubscriber; invoice: CompactInvoice };
}

export type BillingActionTypes = {
  /** `photoUri` is the transfer's proof. */
  payment: { payload: PaymentPayload; response: Receipt };
  /** The follow-up of a refused payment: the money was received all the same. */
  unappliedPayment: {
    payload: PaymentPayload & { paymentKey: string; refusalCode: ActionErrorCode };
    response: UnappliedPaymentResult;
  };
  visit: {
    payload: SubscriberReference & Omit<VisitCreate, 'capturedAt'>;
    response: VisitResponse;
  };
  reminder: { payload: SubscriberReference & { invoiceIds: string[] }; response: ReminderResponse };
};

const PAYMENT_TAGS: Tag[] = ['payments', 'invoices', 'cash'];

function describeAmount({ amount, method }: PaymentPayload): string {
  return i18n.t(`sync.actions.amount.${method}`, { amount: formatRupiah(amount) });
}

export const billingActions: ActionDefinitions<BillingActionTypes> = {
  payment: {
    tags: PAYMENT_TAGS,
    describe: payload => ({
      title: i18n.t('sync.actions.payment'),
      subject: payload.subscriberName,
      content: describeAmount(payload),
    }),
    async send({ invoiceId, amount, method, transferDate, collectorId }, client) {
      const proofUrl = await client.uploadOptionalPhoto();
      return client.submit<PaymentCreate>({
        url: '/payments',
        body: { invoiceId, amount, method, proofUrl, transferDate, collectorId },
        isAcknowledgement: response => response.invoiceId === invoiceId,
      });
    },
    createFollowUp: (payload, { actionId, code }) => ({
      kind: 'unappliedPayment',
      payload: { ...payload, paymentKey: actionId, refusalCode: code as ActionErrorCode },
    }),
  },
  unappliedPayment: {
    tags: PAYMENT_TAGS,
    describe: payload => ({
      title: i18n.t('sync.actions.unappliedPayment'),
      subject: payload.subscriberName,
      content: describeAmount(payload),
    }),
    async send(payload, client) {
      const { invoiceId, subscriberId, amount, method, paymentKey, refusalCode } = payload;
      return client.submit<UnappliedPaymentCreate>({
        url: '/unapplied-payments',
        body: {
          invoiceId,
          subscriberId,
          amount,
          method,
          paymentKey,
          refusalCode,
          payerName: payload.subscriberName,
          transferDate: payload.transferDate,
          collectorId: payload.collectorId,
          proofUrl: await client.uploadOptionalPhoto(),
        },
        isAcknowledgement: response => Boolean(response.unappliedPayment ?? response.receipt),
      });
    },
  },
  visit: {
    tags: ['invoices'],
    describe: ({ subscriberName, outcome, note }) => ({
      title: i18n.t(`sync.actions.visit.${outcome}`),
      subject: subscriberName,
      content: note,
    }),
    send: ({ subscriberId, outcome, promisedDate, note }, client) =>
      client.submit<VisitCreate>({
        url: '/visits',
        body: { subscriberId, outcome, promisedDate, note },
        isAcknowledgement: response => response.subscriberId === subscriberId,
      }),
  },
  reminder: {
    tags: ['invoices'],
    describe: ({ subscriberName }) => ({
      title: i18n.t('sync.actions.reminder'),
      subject: subscriberName,
    }),
    send: ({ invoiceIds }, client) =>
      client.submit<ReminderCreate>({
        url: '/reminders',
        body: { invoiceIds },
        isAcknowledgement: response => typeof response.remindedAt === 'string',
      }),
  },
};
