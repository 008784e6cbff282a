import { i18n } from '@/i18n';
import type { CompactInvoice } from '@/services/api';
import { compareText } from '@/shared/format/compareText';
import { formatDate, formatPeriod } from '@/shared/format/dates';
import { formatRupiah } from '@/shared/format/money';
import { joinDetails, preventLineBreaks } from '@/shared/format/text';

const DAY_MS = 24 * 60 * 60 * 1000;

export function isOutstanding({ status }: CompactInvoice): boolean {
  return status === 'unpaid' || status === 'partial';
}

export function getBalance(invoice: CompactInvoice): number {
  return isOutstanding(invoice) ? invoice.amount - invoice.paidTotal : 0;
}

export function getTotalBalance(invoices: CompactInvoice[]): number {
  return invoices.reduce((total, invoice) => total + getBalance(invoice), 0);
}

/** 0 unless the invoice is outstanding after its due date. */
export function getOverdueDays(invoice: CompactInvoice, today: string): number {
  if (!isOutstanding(invoice)) return 0;
  // Both dates parse as UTC midnight. A moment for each invoice is too slow for a collector's list.
  return Math.max((Date.parse(today) - Date.parse(invoice.dueDate)) / DAY_MS, 0);
}

export function sortOldestFirst<Invoice extends CompactInvoice>(invoices: Invoice[]): Invoice[] {
  return [...invoices].sort((first, second) => compareText(first.dueDate, second.dueDate));
}

/** `January 2027`, or `Installation · January 2027` for a one-off invoice. */
export function formatInvoiceTitle({ kind, period }: Pick<CompactInvoice, 'kind' | 'period'>) {
  return joinDetails(kind !== 'monthly' && i18n.t(`billing.kinds.${kind}`), formatPeriod(period));
}

/** `formatInvoiceTitle` within a longer line on the screen: the month stays with its year. */
export function formatInvoiceCaption(invoice: Pick<CompactInvoice, 'kind' | 'period'>) {
  const period = formatPeriod(invoice.period);
  return formatInvoiceTitle(invoice).replace(period, preventLineBreaks(period));
}

/** `33 days overdue`, or `Due 20 Jan`. */
export function formatDueStatus(invoice: CompactInvoice, today: string): string {
  const count = getOverdueDays(invoice, today);
  if (count > 0) return i18n.t('billing.invoice.overdue', { count });
  return i18n.t('billing.invoice.due', { date: formatDate(invoice.dueDate) });
}

/** `Rp50.000 left of Rp200.000`, or `Rp200.000 · Paid 8 Dec`. */
export function formatInvoiceProgress(
  invoice: CompactInvoice & { paidAt?: string | null },
  today: string,
) {
  const amount = formatRupiah(invoice.amount);
  if (invoice.status === 'partial') {
    return i18n.t('billing.invoice.leftOf', { balance: formatRupiah(getBalance(invoice)), amount });
  }
  if (invoice.status === 'unpaid') return joinDetails(amount, formatDueStatus(invoice, today));
  const { paidAt } = invoice;
  return joinDetails(
    amount,
    paidAt && i18n.t('billing.invoice.paidOn', { date: formatDate(paidAt) }),
  );
}
