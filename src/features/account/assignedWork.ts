import { i18n } from '@/i18n';
import type { UserDetail } from '@/services/api';

/** Says what a deactivation or a role change would unassign. Empty if there is nothing. */
export function describeReleasedWork(user: UserDetail): string {
  const counts = [
    ['tickets', user.unfinishedTicketCount],
    ['subscribers', user.assignedSubscriberCount],
    ['invoices', user.outstandingInvoiceCount],
  ] as const;
  const parts = counts
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => i18n.t(`account.staff.work.${kind}`, { count }));
  const last = parts.pop();
  if (last === undefined) return '';
  const work =
    parts.length > 0 ? i18n.t('account.staff.workList', { others: parts.join(', '), last }) : last;
  return i18n.t('account.staff.workReleased', { work });
}
