import { useTranslation } from 'react-i18next';

import type { SubscriberResponse } from '@/services/api';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useConfirm } from '@/shared/overlay/ConfirmProvider';

/**
 * Returns a function to call with the saved subscriber after a plan change. Its dialog outlives
 * the calling screen. It does nothing for a terminated subscriber, or one without a router login.
 */
export function useProfileChangeOffer() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();

  return ({ id, name, planName, routerId, pppUsername, status }: SubscriberResponse) => {
    if (!routerId || !pppUsername || status === 'terminated') return;
    confirm({
      icon: 'speedometer',
      title: t('routers.profile.offerTitle'),
      message: t('routers.profile.offerMessage', { name, planName }),
      confirmLabel: t('routers.profile.change'),
      cancelLabel: t('routers.profile.offerCancel'),
      onConfirm: () => navigation.navigate('PppProfileForm', { subscriberId: id }),
    });
  };
}
