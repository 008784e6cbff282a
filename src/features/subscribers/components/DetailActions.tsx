import { useTranslation } from 'react-i18next';

import type { SubscriberResponse } from '@/services/api';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { ActionMenu } from '@/shared/overlay/ActionMenu';
import { IconButton } from '@/shared/ui/IconButton';

import { useSubscriberActions } from '../hooks/useSubscriberActions';

/** An administrator's buttons in the header of the detail screen. */
export function DetailActions({ subscriber }: { subscriber: SubscriberResponse }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actions = useSubscriberActions(subscriber);
  const isTerminated = subscriber.status === 'terminated';

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('SubscriberForm', { subscriberId: subscriber.id })}
      />
      <ActionMenu
        title={subscriber.name}
        actions={[
          isTerminated && {
            icon: 'account-reactivate-outline',
            tone: 'success',
            title: t('subscribers.reactivate.action'),
            subtitle: t('subscribers.reactivate.hint'),
            onPress: actions.confirmReactivation,
          },
          !isTerminated && {
            icon: 'account-cancel-outline',
            tone: 'warning',
            title: t('subscribers.terminate.action'),
            subtitle: t('subscribers.terminate.hint'),
            onPress: actions.confirmTermination,
          },
          {
            icon: 'trash-can-outline',
            tone: 'danger',
            title: t('subscribers.delete.action'),
            subtitle: t('subscribers.delete.hint'),
            onPress: actions.confirmDeletion,
          },
        ]}
      />
    </>
  );
}
