import { useOfflineData } from '@/services/offline/useOfflineData';
import { useAppDispatch } from '@/services/store/hooks';
import { enqueueAction } from '@/services/sync';
import { isOutstanding } from '@/shared/billing/invoices';
import { buildReminderMessage } from '@/shared/billing/reminderMessage';
import { buildWhatsAppUrl } from '@/shared/contact/links';
import { useOpenLink } from '@/shared/contact/useOpenLink';
import { useAction } from '@/shared/hooks/useAction';

import type { BillingAccount } from './useBillingAccount';

/** One WhatsApp message for all that `account` owes. `message` is null if none can be sent. */
export function useReminder(account: BillingAccount | undefined, onOpened?: () => void) {
  const dispatch = useAppDispatch();
  const openLink = useOpenLink();
  const settings = useOfflineData('companySettings').data;
  const subscriber = account?.subscriber;
  const invoices = account?.invoices.filter(isOutstanding) ?? [];
  const message =
    settings && subscriber?.phone && invoices.length > 0
      ? buildReminderMessage(settings, subscriber, invoices)
      : null;

  const { run: send, isRunning } = useAction(async () => {
    if (!subscriber || !message) return;
    if (!(await openLink(buildWhatsAppUrl(subscriber.phone, message)))) return;
    const payload = {
      subscriberId: subscriber.id,
      subscriberName: subscriber.name,
      invoiceIds: invoices.map(invoice => invoice.id),
    };
    await dispatch(enqueueAction({ kind: 'reminder', payload }));
    onOpened?.();
  });
  return { message, send, isRunning };
}
