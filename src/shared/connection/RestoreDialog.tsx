import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRestoreSubscriberMutation } from '@/services/api';
import { DateInput } from '@/shared/form/DateInput';
import { ConfirmDialog } from '@/shared/overlay/ConfirmDialog';
import { useToast } from '@/shared/overlay/ToastProvider';

interface RestoreDialogProps {
  subscriber: { id: string; name: string };
  onClose: () => void;
}

export function RestoreDialog({ subscriber: { id, name }, onClose }: RestoreDialogProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [restoreSubscriber] = useRestoreSubscriberMutation();
  const [deferredUntil, setDeferredUntil] = useState('');

  async function handleConfirm() {
    const body = { isolationDeferredUntil: deferredUntil || null };
    await restoreSubscriber({ subscriberId: id, body }).unwrap();
    toast.showSuccess(t('routers.restore.done', { name }));
  }

  return (
    <ConfirmDialog
      icon="lan-connect"
      tone="success"
      title={t('routers.restore.title', { name })}
      message={t('routers.restore.message')}
      confirmLabel={t('routers.restore.action')}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <DateInput
        isOptional
        label={t('routers.restore.promise')}
        placeholder={t('routers.restore.promisePlaceholder')}
        hint={t('routers.restore.promiseHint')}
        value={deferredUntil}
        onChange={setDeferredUntil}
        minimumDate={moment().startOf('day').toDate()}
        maximumDate={moment().add(1, 'year').startOf('day').toDate()}
      />
    </ConfirmDialog>
  );
}
