import moment from 'moment';

import { i18n } from '@/i18n';
import { formatInvoiceTitle } from '@/shared/billing/invoices';
import { formatRupiah } from '@/shared/format/money';
import { joinDetails } from '@/shared/format/text';

import type { ReceiptEntry } from './receipts';

/** The payments of one submission, which share their subscriber, method and time. */
export type ReceiptEntries = [ReceiptEntry, ...ReceiptEntry[]];

export interface ReceiptLine {
  label: string;
  value: string;
}

/** What the screen, the shared image and the shared text all show. */
export interface ReceiptDescription {
  kind: 'received' | 'provisional' | 'reversed';
  total: string;
  /** Null unless every payment counts on its invoice. */
  balance: { label: string; isPaidInFull: boolean } | null;
  sections: ReceiptLine[][];
}

function createLine(
  name: 'number' | 'period' | 'amount' | 'subscriber' | 'method' | 'date' | 'collectedBy',
  value: string,
): ReceiptLine {
  return { label: i18n.t(`billing.receipt.${name}`), value };
}

function describePayment(entry: ReceiptEntry): ReceiptLine[] {
  const { receiptNo, queueStatus = 'pending', invoiceKind: kind, period } = entry;
  return [
    createLine('number', receiptNo ?? i18n.t(`billing.receipt.noNumber.${queueStatus}`)),
    createLine('period', formatInvoiceTitle({ kind, period })),
  ];
}

function describeBalance(entries: ReceiptEntries): ReceiptDescription['balance'] {
  const isOffInvoice = ({ reversedAt, queueStatus = 'pending' }: ReceiptEntry) =>
    reversedAt !== null || queueStatus !== 'pending';
  if (entries.some(isOffInvoice)) return null;
  const balance = entries.reduce((total, entry) => total + entry.balanceAfter, 0);
  const label =
    balance === 0
      ? i18n.t('billing.receipt.paidInFull')
      : i18n.t('billing.receipt.balanceLeft', { amount: formatRupiah(balance) });
  return { label, isPaidInFull: balance === 0 };
}

function getKind(entries: ReceiptEntries): ReceiptDescription['kind'] {
  if (entries.some(entry => entry.reversedAt)) return 'reversed';
  return entries.some(entry => entry.queueStatus) ? 'provisional' : 'received';
}

export function describeReceipt(entries: ReceiptEntries): ReceiptDescription {
  const [first] = entries;
  const commonLines = [
    createLine('subscriber', joinDetails(first.subscriberName, first.subscriberNumber)),
    createLine('method', i18n.t(`billing.methods.${first.method}`)),
    createLine('date', moment(first.collectedAt).format('D MMM YYYY, HH:mm')),
    createLine('collectedBy', first.collectedByName),
  ];
  const paymentSections = entries.map(entry => [
    ...describePayment(entry),
    createLine('amount', formatRupiah(entry.amount)),
  ]);
  return {
    kind: getKind(entries),
    total: formatRupiah(entries.reduce((total, entry) => total + entry.amount, 0)),
    balance: describeBalance(entries),
    sections:
      entries.length === 1
        ? [[...describePayment(first), ...commonLines]]
        : [...paymentSections, commonLines],
  };
}

export function formatReceiptText(receipt: ReceiptDescription, signature: string): string {
  const heading = `${i18n.t(`billing.receipt.${receipt.kind}`)}: ${receipt.total}`;
  const sections = receipt.sections.map(lines =>
    lines.map(({ label, value }) => `${label}: ${value}`).join('\n'),
  );
  return [joinDetails(heading, receipt.balance?.label), ...sections, signature].join('\n\n');
}
