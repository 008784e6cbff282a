import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/services/store/hooks';
import { getActionError, type PendingAction, stopAction } from '@/services/sync';
import { getErrorMessage } from '@/shared/format/errors';
import { useToast } from '@/shared/overlay/ToastProvider';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';

import { ActionSummary } from './ActionSummary';

interface PendingActionCardProps {
  action: PendingAction;
}

export function PendingActionCard({ action }: PendingActionCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const error = getActionError(action);
  return (
    <Card>
      <ActionSummary action={action} tone="warning" />
      {error && (
        <>
          <Banner tone="warning" message={getErrorMessage(error)} />
          <Text variant="caption">
            {t('sync.queue.failedAttempts', { count: action.attempts })}
          </Text>
          <Button
            compact
            variant="neutral"
            label={t('sync.queue.stop')}
            onPress={() => dispatch(stopAction(action.id)).catch(toast.showError)}
          />
        </>
      )}
    </Card>
  );
}
