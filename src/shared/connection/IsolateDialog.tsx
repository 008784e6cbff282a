import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type IsolationReason, useIsolateSubscriberMutation } from '@/services/api';
import { ConfirmDialog } from '@/shared/overlay/ConfirmDialog';
import { useToast } from '@/shared/overlay/ToastProvider';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';

const REASONS: IsolationReason[] = ['unpaid', 'other'];

interface IsolateDialogProps {
  subscriber: { id: string; name: string; outstandingBalance?: number };
  onClose: () => void;
}

export function IsolateDialog({ subscriber, onClose }: IsolateDialogProps) {
  const { id, name, outstandingBalance } = subscriber;
  const { t } = useTranslation();
  const toast = useToast();
  const [isolateSubscriber] = useIsolateSubscriberMutation();
  const [reason, setReason] = useState<IsolationReason>(
    outstandingBalance === 0 ? 'other' : 'unpaid',
  );

  async function handleConfirm() {
    await isolateSubscriber({ subscriberId: id, body: { reason } }).unwrap();
    toast.showSuccess(t('routers.isolate.done', { name }));
  }

  return (
    <ConfirmDialog
      icon="lan-disconnect"
      tone="danger"
      title={t('routers.isolate.title', { name })}
      message={t(`routers.isolate.messages.${reason}`)}
      confirmLabel={t('routers.isolate.action')}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <SegmentedControl
        accessibilityLabel={t('common.reason')}
        options={REASONS.map(value => ({ value, label: t(`routers.isolate.reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
    </ConfirmDialog>
  );
}
