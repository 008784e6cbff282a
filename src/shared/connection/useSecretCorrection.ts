import { useTranslation } from 'react-i18next';

import { type MismatchSubscriber, useCorrectPppSecretMutation } from '@/services/api';
import { useConfirm } from '@/shared/overlay/ConfirmProvider';
import { useToast } from '@/shared/overlay/ToastProvider';

/** Returns a function that confirms, then sets the PPP secret to match the subscriber's status. */
export function useSecretCorrection() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const [correctSecret] = useCorrectPppSecretMutation();

  return ({ id, name, status }: MismatchSubscriber) => {
    const direction = status === 'active' ? 'unblock' : 'block';
    confirm({
      icon: direction === 'unblock' ? 'lan-connect' : 'lan-disconnect',
      tone: direction === 'unblock' ? 'success' : 'danger',
      title: t(`routers.correction.${direction}.title`, { name }),
      message: t(`routers.correction.${direction}.message`),
      confirmLabel: t(`routers.correction.${direction}.action`),
      async onConfirm() {
        await correctSecret({ subscriberId: id }).unwrap();
        toast.showSuccess(t(`routers.correction.${direction}.done`, { name }));
      },
    });
  };
}
