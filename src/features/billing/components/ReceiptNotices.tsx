import { useTranslation } from 'react-i18next';

import type { RestoreStatus } from '@/services/api';
import { formatInvoiceTitle } from '@/shared/billing/invoices';
import { formatDateTime } from '@/shared/format/dates';
import { getErrorMessage } from '@/shared/format/errors';
import { formatRupiah } from '@/shared/format/money';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Banner } from '@/shared/ui/Banner';

import type { ReceiptEntries } from '../describeReceipt';

const RESTORE_APPEARANCES = {
  pending: { icon: 'timer-sand', tone: 'warning' },
  done: { icon: 'access-point-network', tone: 'success' },
  cancelled: { icon: 'lan-disconnect', tone: 'info' },
} as const;

export function RestoreBanner({ status }: { status: RestoreStatus }) {
  const { t } = useTranslation();
  return (
    <Banner {...RESTORE_APPEARANCES[status]} message={t(`billing.receipt.restore.${status}`)} />
  );
}

/** What the user must know beyond the receipt. None of it is shared with the subscriber. */
export function ReceiptNotices({ entries }: { entries: ReceiptEntries }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [{ reversedAt, reversedByName, reversalReason }] = entries;
  const restoreStatus = entries.find(entry => entry.restoreStatus)?.restoreStatus;
  return (
    <>
      {entries.some(entry => entry.queueStatus === 'rejected') && (
        <Banner
          tone="danger"
          message={t('billing.receipt.rejected')}
          action={{ label: t('sync.banner.view'), onPress: () => navigation.navigate('SyncQueue') }}
        />
      )}
      {entries
        .filter(entry => entry.queueStatus === 'unapplied')
        .map(({ id, amount, invoiceKind: kind, period, refusal }) => (
          <Banner
            key={id}
            tone="danger"
            icon="cash-clock"
            message={t('billing.receipt.unapplied', {
              amount: formatRupiah(amount),
              invoice: formatInvoiceTitle({ kind, period }),
              reason: getErrorMessage(refusal),
            })}
          />
        ))}
      {entries.some(entry => entry.queueStatus === 'pending') && (
        <Banner tone="warning" icon="cloud-upload-outline" message={t('billing.receipt.pending')} />
      )}
      {reversedAt ? (
        <Banner
          tone="danger"
          icon="undo-variant"
          message={t('billing.payment.reversedBy', {
            name: reversedByName,
            date: formatDateTime(reversedAt),
            reason: reversalReason,
          })}
        />
      ) : (
        restoreStatus && <RestoreBanner status={restoreStatus} />
      )}
    </>
  );
}
