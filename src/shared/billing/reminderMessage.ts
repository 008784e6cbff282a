import { i18n } from '@/i18n';
import type { BilledSubscriber, CompactInvoice, SettingsResponse } from '@/services/api';
import { formatDate, formatPeriod } from '@/shared/format/dates';
import { formatRupiah } from '@/shared/format/money';

import { getTotalBalance, sortOldestFirst } from './invoices';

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

/** `February 2027, March 2027 and earlier arrears`: the months, then each one-off kind once. */
function formatCharges(invoices: CompactInvoice[]): string {
  const months = invoices
    .filter(({ kind }) => kind === 'monthly')
    .map(({ period }) => formatPeriod(period));
  const oneOffCharges = invoices.flatMap(({ kind }) =>
    kind === 'monthly' ? [] : [i18n.t(`billing.reminder.charges.${kind}`)],
  );
  const charges = [...new Set([...months, ...oneOffCharges])];
  const last = charges.pop() ?? '';
  if (charges.length === 0) return last;
  return i18n.t('billing.reminder.chargeList', { leading: charges.join(', '), last });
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
    period: formatCharges(sortedInvoices),
    amount: formatRupiah(getTotalBalance(invoices)),
    dueDate: formatDate(sortedInvoices[0]?.dueDate),
    company: settings.companyName,
    bank: settings.bankDetails,
  });
}
