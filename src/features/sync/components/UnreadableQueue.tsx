import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/services/store/hooks';
import { loadQueue, resetUnreadableQueue } from '@/services/sync/commit';
import { useAction } from '@/shared/hooks/useAction';
import { useConfirm } from '@/shared/overlay/ConfirmProvider';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';

export function UnreadableQueue() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const loading = useAction(() => dispatch(loadQueue()));

  function confirmReset() {
    confirm({
      icon: 'database-alert-outline',
      tone: 'danger',
      title: t('sync.queue.resetTitle'),
      message: t('sync.queue.resetMessage'),
      confirmLabel: t('sync.queue.resetConfirm'),
      onConfirm: () => dispatch(resetUnreadableQueue()),
    });
  }

  return (
    <EmptyState
      icon="database-alert-outline"
      tone="danger"
      title={t('sync.queue.unreadableTitle')}
      message={t('sync.queue.unreadableMessage')}
    >
      <Button
        icon="refresh"
        label={t('common.retry')}
        isLoading={loading.isRunning}
        onPress={loading.run}
      />
      <Button variant="dangerLink" label={t('sync.queue.reset')} onPress={confirmReset} />
    </EmptyState>
  );
}
