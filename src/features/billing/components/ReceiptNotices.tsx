import { useTranslation } from 'react-i18next';

import type { RestoreStatus } from '@/services/api';
import { formatDateTime } from '@/shared/format/dates';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Banner } from '@/shared/ui/Banner';

import { UnappliedNotice } from './UnappliedNotice';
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
        .map(entry => (
          <UnappliedNotice key={entry.id} entry={entry} />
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
