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
  const dismiss = () => dispatch(dismissAction(action.id));

  function handleDismiss() {
    // The follow-up holds everything that this action did, so nothing is lost.
    if (replacedBy?.relation === 'followUp') return void dismiss().catch(toast.showError);
    const { title } = getActionDefinition(action.kind).describe(action.payload);
    confirm({
      icon: 'trash-can-outline',
      tone: 'danger',
      title: t('sync.queue.dismissTitle', { title }),
      message: t(isMoney ? 'sync.queue.dismissMoneyMessage' : 'sync.queue.dismissMessage'),
      confirmLabel: t('sync.queue.dismiss'),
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
          label={t('sync.queue.dismiss')}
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
