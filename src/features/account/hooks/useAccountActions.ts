import { useTranslation } from 'react-i18next';

import { useRevokeSessionsMutation, type UserDetail, useUpdateUserMutation } from '@/services/api';
import { useConfirm } from '@/shared/overlay/ConfirmProvider';
import { useToast } from '@/shared/overlay/ToastProvider';

import { describeReleasedWork } from '../assignedWork';

export function useAccountActions(user: UserDetail) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const [updateUser] = useUpdateUserMutation();
  const [revokeSessions] = useRevokeSessionsMutation();
  const { id: userId, displayName: name } = user;

  function confirmRevocation() {
    confirm({
      icon: 'cellphone-remove',
      tone: 'danger',
      title: t('account.staff.revokeTitle', { name }),
      message: t('account.staff.revokeMessage'),
      confirmLabel: t('account.staff.revokeConfirm'),
      async onConfirm() {
        await revokeSessions({ userId }).unwrap();
        toast.showSuccess(t('account.staff.revoked'));
      },
    });
  }

  function confirmDeactivation() {
    const releasedWork = describeReleasedWork(user);
    confirm({
      icon: 'account-off-outline',
      tone: 'danger',
      title: t('account.staff.deactivateTitle', { name }),
      message: releasedWork
        ? t('account.staff.deactivateWithWork', { releasedWork })
        : t('account.staff.deactivateMessage'),
      confirmLabel: t('account.staff.deactivate'),
      async onConfirm() {
        await updateUser({ userId, userUpdate: { active: false } }).unwrap();
        toast.showSuccess(t('account.staff.deactivated'));
      },
    });
  }

  function confirmReactivation() {
    confirm({
      icon: 'account-check-outline',
      title: t('account.staff.reactivateTitle', { name }),
      message: t('account.staff.reactivateMessage'),
      confirmLabel: t('account.staff.reactivate'),
      async onConfirm() {
        await updateUser({ userId, userUpdate: { active: true } }).unwrap();
        toast.showSuccess(t('account.staff.reactivated'));
      },
    });
  }

  return { confirmRevocation, confirmDeactivation, confirmReactivation };
}
