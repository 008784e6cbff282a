import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/shared/overlay/ConfirmProvider';
import { useToast } from '@/shared/overlay/ToastProvider';
import { IconButton } from '@/shared/ui/IconButton';

interface DeleteDayOffButtonProps {
  /** The holiday, or whose leave it is. */
  name: string;
  onDelete: () => Promise<unknown>;
}

export function DeleteDayOffButton({ name, onDelete }: DeleteDayOffButtonProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();

  function confirmDeletion() {
    confirm({
      icon: 'trash-can-outline',
      tone: 'danger',
      title: t('attendance.dayOff.deleteTitle', { name }),
      message: t('attendance.dayOff.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => onDelete().then(() => toast.showSuccess(t('attendance.dayOff.deleted'))),
    });
  }

  return (
    <IconButton
      icon="trash-can-outline"
      label={t('attendance.dayOff.delete', { name })}
      onPress={confirmDeletion}
    />
  );
}
