import { i18n } from '@/i18n';
import type { BilledSubscriber, CompactInvoice, SettingsResponse } from '@/services/api';
import { formatDate } from '@/shared/format/dates';
import { formatRupiah } from '@/shared/format/money';

import { formatInvoiceTitle, getTotalBalance, sortOldestFirst } from './invoices';

/** Written as `{name}` in a template. Their labels are under `billing.reminder.placeholders`. */
export const REMINDER_PLACEHOLDERS = [
  'name',
  'number',
  'period',
  'amount',
  'dueDate',
  'company',
  'bank',
] as const;

export type ReminderValues = Record<(typeof REMINDER_PLACEHOLDERS)[number], string>;

const PLACEHOLDER_PATTERN = new RegExp(`\\{(${REMINDER_PLACEHOLDERS.join('|')})\\}`, 'g');

/** In the app's current language. It applies while the company's `reminderTemplate` is empty. */
export function getDefaultReminderTemplate(): string {
  return i18n.t('billing.reminder.defaultTemplate');
}

/** Without bank details, a line that contains `{bank}` is omitted. Unknown placeholders stay. */
export function fillReminderTemplate(template: string, values: ReminderValues): string {
  return template
    .split('\n')
    .filter(line => values.bank !== '' || !line.includes('{bank}'))
    .join('\n')
    .replace(PLACEHOLDER_PATTERN, (_match, name: keyof ReminderValues) => values[name]);
}

/** One message for all of `invoices`: their total balance, and the earliest due date. */
export function buildReminderMessage(
  settings: Pick<SettingsResponse, 'companyName' | 'bankDetails' | 'reminderTemplate'>,
  subscriber: Pick<BilledSubscriber, 'name' | 'number'>,
  invoices: CompactInvoice[],
): string {
  const sortedInvoices = sortOldestFirst(invoices);
  return fillReminderTemplate(settings.reminderTemplate || getDefaultReminderTemplate(), {
    name: subscriber.name,
    number: subscriber.number,
    period: sortedInvoices.map(formatInvoiceTitle).join(', '),
    amount: formatRupiah(getTotalBalance(invoices)),
    dueDate: formatDate(sortedInvoices[0]?.dueDate),
    company: settings.companyName,
    bank: settings.bankDetails,
  });
}
