import { useTranslation } from 'react-i18next';

import { type RouterResponse, useDeleteRouterMutation } from '@/services/api';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useConfirm } from '@/shared/overlay/ConfirmProvider';
import { useToast } from '@/shared/overlay/ToastProvider';
import { IconButton } from '@/shared/ui/IconButton';

export function DeleteRouterButton({ router }: { router: RouterResponse }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const [deleteRouter] = useDeleteRouterMutation();

  function confirmDeletion() {
    if (router.subscriberCount > 0) return toast.showError(t('errors.router_in_use'));
    confirm({
      icon: 'trash-can-outline',
      tone: 'danger',
      title: t('routers.form.deleteTitle', { name: router.name }),
      message: t('routers.form.deleteMessage'),
      confirmLabel: t('common.delete'),
      async onConfirm() {
        await deleteRouter({ routerId: router.id }).unwrap();
        toast.showSuccess(t('routers.form.deleted'));
        const previousRoute = navigation.getState().routes.at(-2);
        navigation.pop(previousRoute?.name === 'RouterDetail' ? 2 : 1);
      },
    });
  }

  return (
    <IconButton
      icon="trash-can-outline"
      label={t('routers.form.delete')}
      onPress={confirmDeletion}
    />
  );
}
