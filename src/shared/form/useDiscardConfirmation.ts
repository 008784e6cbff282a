import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/shared/overlay/ConfirmProvider';

import type { FormStatus } from './useAppForm';

/** Returns a function that calls `leave`, after asking first if `form` has unsaved edits. */
export function useDiscardConfirmation(form: FormStatus): (leave: () => void) => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return leave => {
    if (!form.isDirty) return leave();
    confirm({
      icon: 'pencil-off-outline',
      tone: 'danger',
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      onConfirm: leave,
    });
  };
}
