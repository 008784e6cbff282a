import moment from 'moment';

import { i18n } from '@/i18n';
import type { CompactInvoice } from '@/services/api';
import { formatDate, formatPeriod, toLocalDate } from '@/shared/format/dates';
import { formatRupiah } from '@/shared/format/money';
import { joinDetails } from '@/shared/format/text';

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
export function getOverdueDays(invoice: CompactInvoice, today = toLocalDate()): number {
  return isOutstanding(invoice) ? Math.max(moment(today).diff(invoice.dueDate, 'days'), 0) : 0;
}

export function sortOldestFirst<Invoice extends CompactInvoice>(invoices: Invoice[]): Invoice[] {
  return [...invoices].sort((first, second) => first.dueDate.localeCompare(second.dueDate));
}

/** `January 2027`, or `Installation · January 2027` for a one-off invoice. */
export function formatInvoiceTitle({ kind, period }: Pick<CompactInvoice, 'kind' | 'period'>) {
  return joinDetails(kind !== 'monthly' && i18n.t(`billing.kinds.${kind}`), formatPeriod(period));
}

/** `33 days overdue`, or `Due 20 Jan`. */
export function formatDueStatus(invoice: CompactInvoice): string {
  const count = getOverdueDays(invoice);
  if (count > 0) return i18n.t('billing.invoice.overdue', { count });
  return i18n.t('billing.invoice.due', { date: formatDate(invoice.dueDate) });
}

/** `Rp50.000 left of Rp200.000`, or `Rp200.000 · Paid 8 Dec`. */
export function formatInvoiceProgress(invoice: CompactInvoice & { paidAt?: string | null }) {
  const amount = formatRupiah(invoice.amount);
  if (invoice.status === 'partial') {
    return i18n.t('billing.invoice.leftOf', { balance: formatRupiah(getBalance(invoice)), amount });
  }
  if (invoice.status === 'unpaid') return joinDetails(amount, formatDueStatus(invoice));
  const { paidAt } = invoice;
  return joinDetails(
    amount,
    paidAt && i18n.t('billing.invoice.paidOn', { date: formatDate(paidAt) }),
  );
}
