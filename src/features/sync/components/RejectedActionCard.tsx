import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/services/store/hooks';
import { dismissAction, getActionError, type RejectedAction, retryAction } from '@/services/sync';
import { getActionDefinition } from '@/services/sync/actions';
import { getErrorMessage } from '@/shared/format/errors';
import { useConfirm } from '@/shared/overlay/ConfirmProvider';
import { useToast } from '@/shared/overlay/ToastProvider';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';

import { ActionSummary } from './ActionSummary';

interface RejectedActionCardProps {
  action: RejectedAction;
}

export function RejectedActionCard({ action }: RejectedActionCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const { replacedBy } = action;
  const isMoney = action.kind === 'payment' || action.kind === 'unappliedPayment';
  // The follow-up holds everything that this action did, so a dismissal loses nothing.
  const hasFollowUp = replacedBy?.relation === 'followUp';
  const dismiss = () => dispatch(dismissAction(action.id));

  function handleDismiss() {
    if (hasFollowUp) return void dismiss().catch(toast.showError);
    const { title } = getActionDefinition(action.kind).describe(action.payload);
    confirm({
      icon: 'trash-can-outline',
      tone: 'danger',
      title: t('sync.queue.discardTitle', { title }),
      message: t(isMoney ? 'sync.queue.discardMoneyMessage' : 'sync.queue.discardMessage'),
      confirmLabel: t('sync.queue.discard'),
      onConfirm: dismiss,
    });
  }

  return (
    <Card>
      <ActionSummary action={action} tone="danger" />
      <Banner tone="danger" message={getErrorMessage(getActionError(action))} />
      {replacedBy && (
        <Text variant="caption">{t(`sync.queue.replacedBy.${replacedBy.relation}`)}</Text>
      )}
      <Row>
        <Button
          grow
          compact
          variant="neutral"
          label={t(hasFollowUp ? 'sync.queue.acknowledge' : 'sync.queue.discard')}
          onPress={handleDismiss}
        />
        {!replacedBy && (
          <Button
            grow
            variant="secondary"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => dispatch(retryAction(action.id)).catch(toast.showError)}
          />
        )}
      </Row>
    </Card>
  );
}
